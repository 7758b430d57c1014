import type { ReactNode } from 'react';

import { Badge, type Tone } from '@/design-system';
import type { OrderStatus } from '@/shared/api/orders';

import { getOrderStatusLabel } from './orderWording';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'warning',
  posted: 'warning',
  placed: 'warning',
  accepted: 'info',
  shopping: 'info',
  preparing: 'info',
  receipt_uploaded: 'teal',
  ready: 'teal',
  delivering: 'purple',
  handed_over: 'purple',
  picked_up: 'purple',
  delivered: 'success',
  rejected: 'danger',
  failed: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactNode {
  return <Badge label={getOrderStatusLabel(status)} tone={STATUS_TONES[status]} />;
}
