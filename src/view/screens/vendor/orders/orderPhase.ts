import type { VendorOrder } from '@/shared/api';

/** An order's status, with `ready` and `picked_up` divided by who moves the goods. */
export type OrderPhase =
  | 'placed'
  | 'accepted'
  | 'preparing'
  | 'ready'
  | 'findingCourier'
  | 'courierComing'
  | 'delivering'
  | 'withCourier'
  | 'delivered'
  | 'undelivered';

export function getOrderPhase({ status, allowedActions, offeredAt }: VendorOrder): OrderPhase {
  switch (status) {
    case 'placed':
    case 'accepted':
    case 'preparing':
    case 'delivered':
      return status;
    case 'ready':
      if (allowedActions.includes('offer_to_couriers')) {
        return 'ready';
      }
      return offeredAt ? 'findingCourier' : 'courierComing';
    case 'picked_up':
      return allowedActions.includes('deliver') ? 'delivering' : 'withCourier';
    default:
      return 'undelivered';
  }
}
