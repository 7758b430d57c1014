import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design-system';
import { useOrderUnreadCount } from '@/hooks/useUnreadMessages';
import { useGetOrderQuery, type Order, type OrderSummary } from '@/shared/api';
import { isBeingShopped } from '@/shared/api/orders';

function needsAnswer({ items, capRaises }: Order): boolean {
  return (
    items.some(({ status }) => status === 'substitute_proposed') ||
    capRaises.some(({ status }) => status === 'open')
  );
}

/** Tells the customer that `order` has an unanswered proposal, or else unread messages. */
export function OrderAttentionBadge({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation('orders');
  const count = useOrderUnreadCount(order.id);
  const { currentData: details } = useGetOrderQuery(
    { orderId: order.id },
    { skip: !isBeingShopped(order) },
  );

  if (details && needsAnswer(details)) {
    return <Badge label={t('list.needsAnswer')} icon={CircleAlert} tone="gold" />;
  }
  return (
    count > 0 && <Badge label={t('list.unread', { count })} icon={MessageCircle} tone="danger" />
  );
}
