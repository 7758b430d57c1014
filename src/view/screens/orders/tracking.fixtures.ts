import type { Order } from '@/shared/api';
import { fakeApi, renderScreen, type FakeServices } from '@testing';

import { OrderTrackingScreen } from './OrderTrackingScreen';

export const PARAMS = { orderId: 'order-1' };

export function getTimestamp(offsetSeconds: number): string {
  return new Date(Date.now() + offsetSeconds * 1000).toISOString();
}

export function renderOrder(
  order: Order,
  services?: FakeServices,
): ReturnType<typeof renderScreen> {
  fakeApi.stub('GET /orders/:id', order);
  return renderScreen(OrderTrackingScreen, { params: PARAMS, services });
}
