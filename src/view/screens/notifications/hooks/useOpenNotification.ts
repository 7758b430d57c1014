import { useCallback } from 'react';

import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation';
import { useDeviceServices } from '@/services';
import type { Notification } from '@/shared/api';
import { markNotificationsReadAction } from '@/shared/api/notifications/actions';
import { getAlertId } from '@/shared/api/notifications/alerts';
import { useAppDispatch } from '@/shared/redux';

import { getNotificationTarget } from '../targets';

/** Returns a function that marks a notification read and opens its screen. */
export function useOpenNotification(): (notification: Notification) => void {
  const dispatch = useAppDispatch();
  const { notifier } = useDeviceServices();
  const userId = useCurrentUser()?.id ?? '';

  return useCallback(
    notification => {
      if (!notification.read) {
        dispatch(markNotificationsReadAction.enqueue([notification.id]));
        notifier.cancelNotification(getAlertId(notification));
      }
      openScreen(getNotificationTarget(notification, userId));
    },
    [dispatch, notifier, userId],
  );
}
