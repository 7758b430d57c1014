import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design-system';
import { useOrderUnreadCount } from '@/hooks/useUnreadMessages';
import type { OrderSummary } from '@/shared/api';
import type { WorkRole } from '@/shared/api/presence';
import { OrderCard } from '@/view/elements';

import { useOpenJob } from '../hooks/useOpenJob';

interface JobCardProps {
  role: WorkRole;
  order: OrderSummary;
  children?: ReactNode;
}

export function JobCard({ role, order, children }: JobCardProps): ReactNode {
  const { t } = useTranslation('shopper');
  const openJob = useOpenJob(role);
  const unreadCount = useOrderUnreadCount(order.id);

  return (
    <OrderCard
      order={order}
      amount="earning"
      badge={
        unreadCount > 0 && (
          <Badge tone="danger" icon={MessageCircle} label={t('jobs.unread', { unreadCount })} />
        )
      }
      onPress={() => openJob(order.id)}
    >
      {children}
    </OrderCard>
  );
}
