import { screen, waitFor } from '@testing-library/react-native';

import type { Order } from '@/shared/api';
import { selectCachedOrder } from '@/shared/api/orders';
import { buildCapRaise, buildOrder, buildOrderItem } from '@/shared/api/orders.fixtures';
import { createErrorResponse, fakeApi, pressButton, renderScreen } from '@testing';

import { OrderListScreen } from './OrderListScreen';

const DELIVERED_ORDER = buildOrder({
  id: 'order-2',
  status: 'delivered',
  closedAt: '2026-03-04T09:00:00Z',
});

function renderList(openOrders: Order[], closedOrders: Order[] = []) {
  fakeApi.stub('GET /orders', ({ query }) => ({
    items: query.isOpen === 'true' ? openOrders : closedOrders,
    nextCursor: null,
  }));
  return renderScreen(OrderListScreen);
}

test('lists open orders before closed ones', async () => {
  await renderList([buildOrder()], [DELIVERED_ORDER]);
  await screen.findByText('Past orders');

  const statuses = screen.getAllByText(/^(Delivered|Finding a shopper)$/);

  expect(statuses.map(text => text.props.children)).toEqual(['Finding a shopper', 'Delivered']);
});

test('shows an order once while it is in both responses', async () => {
  await renderList([buildOrder({ id: DELIVERED_ORDER.id })], [DELIVERED_ORDER]);

  await screen.findByText('Delivered');

  expect(screen.queryByText('In progress')).toBeNull();
});

test("dates an order by the server's clock", async () => {
  const order = buildOrder({ createdAt: '2026-03-04T08:00:00Z' });
  fakeApi.clockOffsetMs = Date.parse(order.createdAt) - Date.now();

  await renderList([order]);

  expect(await screen.findByText(/Today, 10:00/)).toBeOnTheScreen();
});

test('opens the payment of an unpaid draft', async () => {
  const { navigationActions } = await renderList([buildOrder({ status: 'draft' })]);

  await pressButton('Pay now');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Payment', params: { orderId: 'order-1' } } },
  ]);
});

test('repeats a closed request', async () => {
  const { navigationActions } = await renderList([], [DELIVERED_ORDER]);

  await pressButton('Order again');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'NewRequest', params: { repeatOrderId: DELIVERED_ORDER.id } } },
  ]);
});

test('shows the unread message count', async () => {
  fakeApi.stub('GET /chat/unread', {
    items: [{ orderId: 'order-1', role: 'customer', unreadCount: 2 }],
  });

  await renderList([buildOrder()]);

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
});

test.each<[string, Partial<Order>]>([
  ['substitute', { items: [buildOrderItem({ status: 'substitute_proposed' })] }],
  ['cap raise', { capRaises: [buildCapRaise()] }],
])('flags an order with an unanswered %s', async (_name, overrides) => {
  const order = buildOrder({ status: 'shopping', ...overrides });
  fakeApi.stub('GET /orders/:id', order);

  await renderList([order]);

  expect(await screen.findByText('Answer needed')).toBeOnTheScreen();
});

test('caches the delivery code of an active order', async () => {
  fakeApi.stub('GET /orders/:id', buildOrder({ deliveryCode: '4827' }));

  const { store } = await renderList([buildOrder()]);

  await waitFor(() =>
    expect(selectCachedOrder(store.getState(), 'order-1')?.deliveryCode).toBe('4827'),
  );
});

test('does not look empty when the open orders fail to load', async () => {
  fakeApi.stub('GET /orders', ({ query }) =>
    query.isOpen === 'true'
      ? createErrorResponse(500, 'internal_server_error')
      : { items: [], nextCursor: null },
  );

  await renderScreen(OrderListScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No orders yet')).toBeNull();
});
