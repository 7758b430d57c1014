import type { Order } from '@/shared/api';

interface VendorEarning {
  /** Zero unless the vendor delivers the order. */
  deliveryNgwee: number;
  /** What dispute refunds have taken back. */
  deductedNgwee: number;
  totalNgwee: number;
}

export function calculateVendorEarning(order: Order): VendorEarning {
  const isOwnDelivery =
    order.courier === null && order.events.some(({ action }) => action === 'start_delivery');
  const deliveryNgwee = isOwnDelivery ? (order.deliveryEarningNgwee ?? 0) : 0;
  const deductedNgwee = order.walletEntries.reduce((sum, entry) => sum + entry.deductedNgwee, 0);
  const totalNgwee = (order.earningNgwee ?? 0) + deliveryNgwee - deductedNgwee;
  return { deliveryNgwee, deductedNgwee, totalNgwee };
}
