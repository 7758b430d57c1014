import type { IllustrationName } from '@/design-system';
import type { OrderStage } from '@/shared/api/vendorOrders';

export const STAGE_ILLUSTRATIONS: Record<OrderStage, IllustrationName> = {
  new: 'bell',
  preparing: 'basket',
  ready: 'scooter',
  done: 'receipt',
};
