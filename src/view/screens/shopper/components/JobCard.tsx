import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design-system';
import { useOrderUnreadCount } from '@/hooks/useUnreadMessages';
import type { OrderSummary } from '@/shared/api';
import type { OrderStatus } from '@/shared/api/orders';
import type { WorkRole } from '@/shared/api/presence';
import { OrderCard } from '@/view/elements';

import { useOpenJob } from '../hooks/useOpenJob';

/** A request's statuses describe the shopper's work. These are their equivalents for its courier. */
const COURIER_STATUSES: Partial<Record<OrderStatus, OrderStatus>> = {
  receipt_uploaded: 'ready',
  handed_over: 'picked_up',
};

interface JobCardProps {
  role: WorkRole;
  order: OrderSummary;
  children?: ReactNode;
}

export function JobCard({ role, order, children }: JobCardProps): ReactNode {
  const { t } = useTranslation('shopper');
  const openJob = useOpenJob(role);
  const unreadCount = useOrderUnreadCount(order.id);
  const status = (role === 'courier' && COURIER_STATUSES[order.status]) || order.status;
  const isWithSupport = order.abandonedAt !== null && order.closedAt === null;

  return (
    <OrderCard
      order={{ ...order, status }}
      amount="earning"
      badge={
        unreadCount > 0 ? (
          <Badge tone="danger" icon={MessageCircle} label={t('jobs.unread', { unreadCount })} />
        ) : (
          isWithSupport && <Badge tone="warning" label={t('jobs.withSupport')} />
        )
      }
      onPress={() => openJob(order.id)}
    >
      {children}
    </OrderCard>
  );
}
