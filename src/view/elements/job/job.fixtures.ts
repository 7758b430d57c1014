import { act } from '@testing-library/react-native';
import { buildUser, fakeApi, fakeSocket, renderScreen } from '@testing';

import type { Order, Receipt } from '@/shared/api';
import { buildOrder, buildOrderItem, buildPublicUser } from '@/shared/api/orders.fixtures';

export const TOMATOES = buildOrderItem({ id: 'item-1', name: '2 heaps of tomatoes' });
export const KAPENTA = buildOrderItem({ id: 'item-2', name: '500 g kapenta' });

export const RECEIPT: Receipt = {
  id: 'receipt-1',
  amountNgwee: 21_000,
  isDeclared: false,
  imageUrl: '/orders/order-1/photos/media-1',
  createdAt: '2026-03-04T08:30:00Z',
};

/** A market request with a K400 cap and two unmarked items, as its shopper sees it. */
export const SHOPPING_ORDER = buildOrder({
  status: 'shopping',
  parties: ['shopper'],
  allowedActions: ['mark_item', 'request_cap_raise', 'add_receipt', 'abandon_job'],
  shopper: buildPublicUser(),
  earningNgwee: 3600,
  items: [TOMATOES, KAPENTA],
});

/** Both items are found, for K210 in total. */
export const MARKED_ORDER: Order = {
  ...SHOPPING_ORDER,
  items: [
    { ...TOMATOES, status: 'found', priceNgwee: 4000 },
    { ...KAPENTA, status: 'found', priceNgwee: 17_000 },
  ],
};

export const PACKED_ORDER: Order = {
  ...MARKED_ORDER,
  status: 'receipt_uploaded',
  allowedActions: [
    ...MARKED_ORDER.allowedActions,
    'start_delivery',
    'offer_to_couriers',
    'hand_over',
  ],
  receipts: [RECEIPT],
  subtotalNgwee: RECEIPT.amountNgwee,
};

export const DELIVERING_ORDER: Order = {
  ...PACKED_ORDER,
  status: 'delivering',
  parties: ['delivery_agent', 'shopper'],
  allowedActions: ['deliver', 'abandon_job'],
};

type RenderArguments = Parameters<typeof renderScreen>;
type RenderedScreen = Awaited<ReturnType<typeof renderScreen>>;

/** Renders a job screen for `order`, which `GET /orders/:id` returns. */
export async function renderJobScreen(
  Screen: RenderArguments[0],
  order: Order,
  { params, ...options }: RenderArguments[1] = {},
): Promise<RenderedScreen> {
  fakeApi.stub('GET /orders/:id', order);
  fakeApi.stub('POST /media', { id: 'media-2', url: '/media/media-2' });
  return renderScreen(Screen, {
    user: buildUser({ id: 'shopper-1', lastRole: 'shopper' }),
    params: { orderId: order.id, ...params },
    ...options,
  });
}

/** Changes the order on the server and announces it over the socket. */
export function publishOrder(order: Order): Promise<void> {
  fakeApi.stub('GET /orders/:id', order);
  return act(async () => fakeSocket.emitToApp('order:updated', { orderId: order.id }));
}
