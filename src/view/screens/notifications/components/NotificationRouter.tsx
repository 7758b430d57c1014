import { useEffect, useEffectEvent } from 'react';

import { useCurrentUser } from '@/hooks/useSession';
import { useDeviceServices, type NotificationData } from '@/services';
import { parseAlertData } from '@/shared/api/notifications/alerts';

import { useOpenNotification } from '../hooks/useOpenNotification';

/** Opens the screen of a pressed alert, including the alert that launched the app. */
export function NotificationRouter(): null {
  const { notifier } = useDeviceServices();
  const userId = useCurrentUser()?.id;
  const openNotification = useOpenNotification();

  const handlePress = useEffectEvent((data: NotificationData | null) => {
    const notification = data && parseAlertData(data, userId);
    if (notification) {
      openNotification(notification);
    }
  });

  useEffect(() => {
    notifier.getInitialNotification().then(data => handlePress(data));
    return notifier.subscribeToPress(data => handlePress(data));
  }, [notifier]);

  return null;
}
