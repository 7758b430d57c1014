import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Order } from '@/shared/api';
import {
  buildCapRaise,
  buildOrder,
  buildOrderItem,
  buildPublicUser,
} from '@/shared/api/orders.fixtures';
import {
  createErrorResponse,
  createFakeServices,
  fakeApi,
  fakeSocket,
  killApp,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
} from '@testing';

import { OrderTrackingScreen } from './OrderTrackingScreen';
import { getTimestamp, PARAMS, renderOrder } from './tracking.fixtures';

const DELIVERING_ORDER = buildOrder({
  status: 'delivering',
  shopper: buildPublicUser(),
  deliveryCode: '4827',
  allowedActions: ['reissue_delivery_code', 'set_call_permission'],
  position: { lat: -15.408, lng: 28.3087, recordedAt: getTimestamp(-600) },
});
const PROPOSED_ITEM = buildOrderItem({
  status: 'substitute_proposed',
  substituteName: '500 g chisense',
  priceNgwee: 17_000,
  substituteProposedAt: getTimestamp(0),
  substituteDeadlineAt: getTimestamp(600),
});
const SHOPPING_ORDER = buildOrder({
  status: 'shopping',
  shopper: buildPublicUser(),
  items: [PROPOSED_ITEM],
  capRaises: [buildCapRaise()],
  allowedActions: ['answer_substitute', 'pay_cap_raise', 'decline_cap_raise'],
});
async function emitPosition(lat: number, ageSeconds: number) {
  const position = { ...PARAMS, lat, lng: 28.3087, recordedAt: getTimestamp(-ageSeconds) };
  await act(async () => fakeSocket.emitToApp('location:update', position));
}

test('marks an old position as stale', async () => {
  await renderOrder(DELIVERING_ORDER);

  expect(await screen.findByText(/^Last seen 3.0 km away · \d+ min ago/)).toBeOnTheScreen();
});

test('moves the marker to the newest position and ignores a late one', async () => {
  await renderOrder(DELIVERING_ORDER);
  await screen.findByText('Mutale is on the way');

  await emitPosition(-15.427, 0);
  await emitPosition(-15.41, 30);

  expect(screen.getByTestId('map-marker-agent')).toHaveAccessibilityValue({
    text: '-15.427,28.3087',
  });
  expect(screen.getByText(/^0.9 km away · updated/)).toBeOnTheScreen();
});

test('shows the distance in a build without a map', async () => {
  const services = createFakeServices();
  services.map.isAvailable = false;

  await renderOrder(DELIVERING_ORDER, services);

  expect(await screen.findByText(/3.0 km away/)).toBeOnTheScreen();
  expect(screen.queryByTestId('marker-map')).toBeNull();
});

test('shows the delivery code after a restart without a connection', async () => {
  const app = await renderOrder(DELIVERING_ORDER);
  await screen.findByText('Mutale is on the way');
  const services = await killApp(app);
  fakeApi.stub('GET /orders/:id', NETWORK_FAILURE);

  await renderScreen(OrderTrackingScreen, { params: PARAMS, services });

  expect(await screen.findByLabelText('Delivery code: 4 8 2 7')).toBeOnTheScreen();
});

test('explains a handover to a courier', async () => {
  const courier = buildPublicUser({ id: 'courier-1', name: 'Joseph T.' });

  await renderOrder({ ...DELIVERING_ORDER, status: 'handed_over', courier });

  expect(await screen.findByText('Mutale handed your order to a courier.')).toBeOnTheScreen();
});

test('says that the payment of a draft failed', async () => {
  const payment = { status: 'failed' } as Order['payment'];

  await renderOrder(buildOrder({ status: 'draft', paidAt: null, payment }));

  expect(await screen.findByText(/Your payment didn’t go through/)).toBeOnTheScreen();
});

test('replaces a locked delivery code', async () => {
  fakeApi.stub('POST /orders/:id/delivery-code', {
    ...DELIVERING_ORDER,
    deliveryCode: '9051',
    revision: 2,
  });
  await renderOrder({ ...DELIVERING_ORDER, isDeliveryCodeLocked: true });
  await screen.findByText('Your delivery code is locked');

  await pressButton('Get a new code');

  expect(await screen.findByLabelText('Delivery code: 9 0 5 1')).toBeOnTheScreen();
});

test('shows a queued call permission as waiting', async () => {
  fakeApi.stub('PUT /orders/:id/call-permission', NETWORK_FAILURE);
  await renderOrder(DELIVERING_ORDER);

  await fireEventAsync.press(await screen.findByRole('switch', { checked: false }));

  expect(await screen.findByText('Your change is waiting to be sent')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('shows what the found items cost against the cap', async () => {
  const foundItem = buildOrderItem({ id: 'item-2', status: 'found', priceNgwee: 4000 });

  await renderOrder({ ...SHOPPING_ORDER, items: [PROPOSED_ITEM, foundItem] });

  expect(await screen.findByText('K40 of your K400 cap so far.')).toBeOnTheScreen();
});

test('approves the proposal that is on screen', async () => {
  const route = 'POST /orders/:id/items/:itemId/substitute/answer';
  const items = [{ ...PROPOSED_ITEM, status: 'substituted' }];
  fakeApi.stub(route, { ...SHOPPING_ORDER, items, revision: 2 });
  await renderOrder(SHOPPING_ORDER);

  await pressButton('Approve');

  expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
  expect(fakeApi.getRequests(route)[0]?.body).toEqual({
    isApproved: true,
    proposedAt: PROPOSED_ITEM.substituteProposedAt,
  });
});

test('shows why an answer to a substitute was refused', async () => {
  fakeApi.stub(
    'POST /orders/:id/items/:itemId/substitute/answer',
    createErrorResponse(409, 'substitute_changed'),
  );
  await renderOrder(SHOPPING_ORDER);

  await pressButton('No, skip it');

  expect(await screen.findByText(/This substitute was already/)).toBeOnTheScreen();
});

test('opens the payment of a cap raise', async () => {
  const { navigationActions } = await renderOrder(SHOPPING_ORDER);

  await pressButton('Pay K60');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Payment', params: { ...PARAMS, capRaiseId: 'cap-raise-1' } } },
  ]);
});

describe('a declared receipt', () => {
  const receipt = {
    id: 'receipt-1',
    imageUrl: '/photo',
    amountNgwee: 34_500,
    isDeclared: true,
    createdAt: getTimestamp(0),
  };

  test('is labelled as declared', async () => {
    await renderOrder({ ...DELIVERING_ORDER, receipts: [receipt] });

    expect(await screen.findByText(/Declared by the shopper/)).toBeOnTheScreen();
  });

  test('opens its photo', async () => {
    const { navigationActions } = await renderOrder({ ...DELIVERING_ORDER, receipts: [receipt] });

    await pressButton(/Receipt: K345/);

    expect(navigationActions).toMatchObject([
      { payload: { name: 'PhotoViewer', params: { url: '/photo' } } },
    ]);
  });
});

test('explains why a started request cannot be cancelled', async () => {
  await renderOrder(SHOPPING_ORDER);

  expect(await screen.findByText(/Shopping has started/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

test('removes the marker when the agent abandons the delivery', async () => {
  await renderOrder(DELIVERING_ORDER);
  await screen.findByText('Mutale is on the way');
  await emitPosition(-15.427, 0);
  fakeApi.stub('GET /orders/:id', {
    ...DELIVERING_ORDER,
    revision: 2,
    position: null,
    abandonedAt: getTimestamp(0),
  });

  await act(async () => fakeSocket.emitToApp('order:updated', PARAMS));

  await waitFor(() => expect(screen.queryByTestId('map-marker-agent')).toBeNull());
  expect(screen.getByText('Your order is held up')).toBeOnTheScreen();
});
