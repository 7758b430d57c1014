import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/design-system';
import { useOrderUnreadCount } from '@/hooks/useUnreadMessages';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface ChatButtonProps extends Pick<IconButtonProps, 'variant' | 'size' | 'round'> {
  orderId: string;
}

/** Opens an order's chat, and shows its unread count. */
export function ChatButton({ orderId, ...buttonProps }: ChatButtonProps): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const unreadCount = useOrderUnreadCount(orderId);

  return (
    <IconButton
      icon={MessageCircle}
      label={t('title')}
      count={unreadCount}
      onPress={() => navigation.navigate('Chat', { orderId })}
      {...buttonProps}
    />
  );
}
