import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, IconTile, useIsCompactLayout } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { ORDER_ROUTE_BY_ROLE } from '@/navigation/orderRoutes';
import type { Order } from '@/shared/api';
import { getFirstName, StackHeader, UserAvatar } from '@/view/elements';

import { useTypingUserId } from '../hooks/useTypingUserId';
import { getOwnRole, listRecipients } from '../participants';

const AVATAR_SIZE = 44;

interface ChatHeaderProps {
  orderId: string;
  order: Order | undefined;
}

export const ChatHeader = memo(({ orderId, order }: ChatHeaderProps): ReactNode => {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const typingUserId = useTypingUserId(orderId);
  if (order === undefined) {
    return <StackHeader title={t('title')} />;
  }

  const recipients = listRecipients(order);
  const [recipient] = recipients;
  const typingUser = recipients.find(({ id }) => id === typingUserId);
  const reference = t('orderReference', { reference: order.reference });
  const orderButton = (
    <IconButton
      icon={ReceiptText}
      label={t('viewOrder')}
      onPress={() => navigation.popTo(ORDER_ROUTE_BY_ROLE[getOwnRole(order)], { orderId })}
    />
  );

  if (recipient === undefined || recipients.length > 1) {
    return (
      <StackHeader
        leading={!isCompact && <IconTile icon={UsersRound} size={AVATAR_SIZE} round />}
        title={recipients.map(getFirstName).join(', ') || t('title')}
        subtitle={typingUser ? t('userTyping', { name: getFirstName(typingUser) }) : reference}
        trailing={orderButton}
      />
    );
  }

  const roleLabel =
    (recipient.role === 'vendor' && order.store?.name) || t(`yourParty.${recipient.role}`);
  const rating = recipient.ratingAvg?.toFixed(1);
  const summary = rating ? t('ratedParty', { party: roleLabel, rating }) : roleLabel;
  return (
    <StackHeader
      leading={!isCompact && <UserAvatar user={recipient} size={AVATAR_SIZE} />}
      title={recipient.name}
      subtitle={typingUser ? t('typing') : summary}
      trailing={orderButton}
    />
  );
});
