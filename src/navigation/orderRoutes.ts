import type { Role } from '@/shared/redux/sessionSlice';

/** The screen on which each role follows an order. */
export const ORDER_ROUTE_BY_ROLE = {
  customer: 'OrderTracking',
  promoter: 'OrderTracking',
  vendor: 'VendorOrderDetail',
  shopper: 'ActiveJob',
  courier: 'CourierJob',
} as const satisfies Record<Role, string>;
