import { fakeApi, fakeSocket, pressButton, renderScreen, setConnected } from '@testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Order } from '@/shared/api';
import { buildPublicUser } from '@/shared/api/orders.fixtures';
import { buildEntry } from '@/view/screens/wallet/wallet.fixtures';

import { buildVendorOrder, buildVendorStore, stubOwnStore, VENDOR_USER } from '../vendor.fixtures';
import { VendorOrderDetailScreen } from '../VendorOrderDetailScreen';
import { VendorOrdersScreen } from '../VendorOrdersScreen';

function stubNewOrders(items: Order[]) {
  fakeApi.stub('GET /vendor/orders', { items, nextCursor: null });
  fakeApi.stub('GET /vendor/order-counts', { new: items.length, preparing: 0, ready: 0 });
}

async function renderDetail(overrides?: Partial<Order>) {
  const order = buildVendorOrder(overrides);
  fakeApi.stub('GET /orders/:id', order);
  const app = await renderScreen(VendorOrderDetailScreen, {
    user: VENDOR_USER,
    params: { orderId: order.id },
  });
  await screen.findByText('Tomatoes');
  return app;
}

test('a new order arrives with its count, its earning and its deadline', async () => {
  stubOwnStore();
  stubNewOrders([]);
  await renderScreen(VendorOrdersScreen, { user: VENDOR_USER });
  await screen.findByText('No new orders');
  stubNewOrders([
    buildVendorOrder({ deadlineAt: new Date(Date.now() + 55.5 * 60_000).toISOString() }),
  ]);

  await act(async () => fakeSocket.emitToApp('order:updated', { orderId: 'order-1' }));

  expect(await screen.findByText('Answer within 56 minutes')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'New 1' })).toBeOnTheScreen();
  expect(screen.getByText('K90')).toBeOnTheScreen();
});

test('shows the commission before the order is accepted', async () => {
  await renderDetail();

  expect(screen.getByText('\u2212K10')).toBeOnTheScreen();
});

test('rejecting needs a reason', async () => {
  await renderDetail();
  await pressButton('Reject');

  await pressButton('Reject and refund');

  expect(screen.getByText('Choose a reason or write your own.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /orders/:id/reject')).toEqual([]);
});

test('accepting is not queued without a connection', async () => {
  const { services, store } = await renderDetail();
  await setConnected(services, false);

  await pressButton('Accept');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(store.getState().outbox.entries).toEqual([]);
});

test('preparation steps are queued in order without a connection', async () => {
  const { services, store } = await renderDetail({
    status: 'accepted',
    allowedActions: ['start_preparing'],
  });
  await setConnected(services, false);

  await pressButton('Start preparing');
  await pressButton('Mark as ready');

  expect(store.getState().outbox.entries).toMatchObject([
    { type: 'vendor/startPreparing' },
    { type: 'vendor/markReady' },
  ]);
  expect(screen.getByRole('button', { name: 'Mark as ready' })).toBeDisabled();
});

test('taking a delivery back from its courier asks first', async () => {
  await renderDetail({
    status: 'ready',
    courier: buildPublicUser({ name: 'Joseph T.' }),
    allowedActions: ['withdraw_courier_offer', 'hand_over'],
  });
  const allowedActions: Order['allowedActions'] = [
    'offer_to_couriers',
    'start_delivery',
    'hand_over',
  ];
  fakeApi.stub(
    'DELETE /orders/:id/courier-offer',
    buildVendorOrder({ status: 'ready', revision: 2, allowedActions }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Take the offer back' }));
  await pressButton('Take it back');

  expect(await screen.findByRole('button', { name: 'Deliver it myself' })).toBeOnTheScreen();
});

test('marking an order as ready names the next step', async () => {
  const { services } = await renderDetail({ status: 'preparing', allowedActions: ['mark_ready'] });
  await setConnected(services, false);

  await pressButton('Mark as ready');

  expect(await screen.findByText(/Next, arrange its delivery/)).toBeOnTheScreen();
});

test.each([
  [{ status: 'pending' }, /withdraw it from .*10:52/],
  [{ status: 'pending', isHeld: true }, /on hold/],
  [{ status: 'available' }, /has been paid into your wallet/],
] as const)('a delivered order describes a credit with %j', async (overrides, expected) => {
  await renderDetail({
    status: 'delivered',
    allowedActions: [],
    walletEntries: [buildEntry(overrides)],
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a dispute's deduction reduces the earning in the headline and the bill", async () => {
  await renderDetail({
    status: 'delivered',
    allowedActions: [],
    walletEntries: [buildEntry({ deductedNgwee: 2000 })],
  });

  expect(screen.getAllByText('K70')).toHaveLength(2);
});

test('the list says when a closed store opens', async () => {
  const opensAt = new Date(Date.now() + 3_600_000).toISOString();
  stubOwnStore(buildVendorStore({ openingStatus: { isOpen: false, opensAt, closesAt: null } }));
  stubNewOrders([]);

  await renderScreen(VendorOrdersScreen, { user: VENDOR_USER });

  expect(await screen.findByText(/^Closed until/)).toBeOnTheScreen();
});

test('an offer that no courier has accepted can be handed to any courier', async () => {
  const { navigationActions } = await renderDetail({
    status: 'ready',
    offeredAt: '2026-03-04T08:00:00Z',
    allowedActions: ['withdraw_courier_offer', 'hand_over'],
  });

  await pressButton('A courier is here');

  expect(navigationActions).toMatchObject([{ payload: { name: 'Handover' } }]);
});
