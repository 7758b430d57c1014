import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useUnreadNotifications } from '../hooks/useUnreadNotifications';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const { unreadCount } = useUnreadNotifications();

  return (
    <IconButton
      icon={Bell}
      label={t('title')}
      count={unreadCount}
      onPress={() => navigation.navigate('NotificationList')}
    />
  );
}
