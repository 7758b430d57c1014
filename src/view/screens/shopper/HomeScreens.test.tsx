import { screen, waitFor } from '@testing-library/react-native';
import {
  createErrorResponse,
  createFakeServices,
  fakeApi,
  fakeSocket,
  killApp,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
  setConnected,
} from '@testing';

import { buildOrder } from '@/shared/api/orders.fixtures';
import {
  buildOffer,
  buildPresence,
  expirePresence,
  SHOPPER,
  stubOffers,
  stubPresenceApi,
  stubWorkSummary,
  WITH_JOB,
} from '@/shared/api/presence.fixtures';

import { CourierHomeScreen, ShopperHomeScreen } from './HomeScreens';

const ACCEPT_ROUTE = 'POST /orders/:id/accept-request';

function renderHome() {
  return renderScreen(ShopperHomeScreen, { user: SHOPPER });
}

beforeEach(() => {
  stubPresenceApi();
  stubOffers([buildOffer()]);
});

test('shows each offer’s payout and cap', async () => {
  await renderHome();

  expect(await screen.findByTestId('offer-order-1')).toHaveTextContent(/K36.*Spend up to K400/);
});

test('shows today’s totals', async () => {
  await renderHome();

  expect(await screen.findByLabelText('Earned today: K112')).toBeOnTheScreen();
  expect(screen.getByLabelText('Jobs today: 3')).toBeOnTheScreen();
});

test('shows the age of the last position that the server received', async () => {
  stubPresenceApi({ updatedAt: new Date(Date.now() - 245_000).toISOString() });
  fakeApi.stub('PUT /presence/position', createErrorResponse(500, 'internal_server_error'));

  await renderHome();

  expect(await screen.findByText('Weak signal. Located 4 min ago')).toBeOnTheScreen();
});

test('promises no alert for new requests without a connection', async () => {
  stubOffers([]);
  const { services } = await renderHome();
  await screen.findByText(/put your phone away/);

  await setConnected(services, false);

  expect(screen.getByText('New jobs can’t reach you')).toBeOnTheScreen();
});

test('does not claim to be online without a connection', async () => {
  const { services } = await renderHome();
  await screen.findByText('You’re online');

  await setConnected(services, false);

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  expect(screen.queryByText('You’re online')).toBeNull();
});

test('does not claim to share the position for a job without the permission', async () => {
  stubWorkSummary(WITH_JOB);
  const services = createFakeServices();
  services.location.setPermission('blocked');

  await renderScreen(ShopperHomeScreen, { user: SHOPPER, services });

  await screen.findByText('Location is blocked');
  expect(await screen.findByText('You won’t get requests')).toBeOnTheScreen();
});

test('opens the job after accepting', async () => {
  fakeApi.stub(ACCEPT_ROUTE, buildOrder());
  const { navigationActions } = await renderHome();

  await pressButton(/^Accept/);

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      { payload: { name: 'ActiveJob', params: { orderId: 'order-1' } } },
    ]),
  );
});

test('explains a lost race and removes the offer', async () => {
  fakeApi.stub(ACCEPT_ROUTE, () => {
    stubOffers([]);
    return createErrorResponse(409, 'offer_unavailable');
  });
  await renderHome();

  await pressButton(/^Accept/);

  expect(await screen.findByText(/^Just missed it/)).toBeOnTheScreen();
  expect(await screen.findByText('No requests right now')).toBeOnTheScreen();
});

test('clears the message of a failed attempt when the next one succeeds', async () => {
  fakeApi.stub(ACCEPT_ROUTE, createErrorResponse(409, 'job_in_progress'));
  await renderHome();
  await pressButton(/^Accept/);
  await screen.findByText(/^Finish your current job/);

  fakeApi.stub(ACCEPT_ROUTE, buildOrder());
  await pressButton(/^Accept/);

  await waitFor(() => expect(screen.queryByText(/^Finish your current job/)).toBeNull(), {
    timeout: 3000,
  });
});

test('keeps the offer when accepting gets no response', async () => {
  fakeApi.stub(ACCEPT_ROUTE, NETWORK_FAILURE);
  await renderHome();

  await pressButton(/^Accept/);

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByTestId('offer-order-1')).toBeOnTheScreen();
});

test('resumes the active job after a restart without a connection', async () => {
  stubWorkSummary(WITH_JOB);
  const app = await renderHome();
  await screen.findByRole('button', { name: 'Continue job' });
  const services = await killApp(app);
  services.connectivity.setConnected(false);

  const { navigationActions } = await renderScreen(ShopperHomeScreen, { services });
  await pressButton('Continue job');

  expect(navigationActions).toMatchObject([{ payload: { params: { orderId: 'job-1' } } }]);
});

test('explains being set offline, and links to the battery help', async () => {
  const { navigationActions } = await renderHome();
  await screen.findByText('You’re online');

  await expirePresence();
  await pressButton('Stop this happening');

  expect(screen.getByText(/sent no location for 10 minutes/)).toBeOnTheScreen();
  expect(navigationActions).toMatchObject([{ payload: { name: 'BatteryHelp' } }]);
});

test('shows the application until the shopper is approved', async () => {
  stubWorkSummary({ shopper: null });
  fakeApi.stub('GET /verification', { shopper: null });
  await renderHome();
  await screen.findByRole('button', { name: 'Apply now' });
  expect(screen.queryByRole('switch')).toBeNull();

  stubWorkSummary();
  await fakeSocket.emitToApp('account:updated', SHOPPER);

  expect(await screen.findByRole('switch', { name: 'Online' })).toBeOnTheScreen();
});

describe('courier', () => {
  beforeEach(() => stubPresenceApi({ role: 'courier', courierCode: '048213' }));

  test('sees the new code after each use', async () => {
    await renderScreen(CourierHomeScreen, { user: SHOPPER });
    await screen.findByLabelText('Your courier code: 0 4 8 2 1 3');
    fakeApi.stub('GET /presence', NETWORK_FAILURE);

    await fakeSocket.emitToApp(
      'presence:changed',
      buildPresence({ role: 'courier', courierCode: '771905' }),
    );

    expect(await screen.findByLabelText('Your courier code: 7 7 1 9 0 5')).toBeOnTheScreen();
  });

  test('is told when they are still online as a shopper', async () => {
    stubPresenceApi({ role: 'shopper' });

    await renderScreen(CourierHomeScreen, { user: SHOPPER });

    expect(await screen.findByText('Still online as a shopper')).toBeOnTheScreen();
  });

  test.each([
    ['receipt_uploaded', 'Ready'],
    ['handed_over', 'On the way'],
  ] as const)('sees a request with status %s as "%s"', async (status, expectedLabel) => {
    stubWorkSummary({ activeJob: { role: 'courier', order: buildOrder({ status }) } });

    await renderScreen(CourierHomeScreen, { user: SHOPPER });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  test('sees both legs of a delivery', async () => {
    stubOffers([buildOffer({ role: 'courier', orderType: 'catalogue', tripDistanceMeters: 3400 })]);
    await renderScreen(CourierHomeScreen, { user: SHOPPER });

    expect(await screen.findByTestId('offer-order-1')).toHaveTextContent(
      /Collect 1.2 km away.*Then 3.4 km to Kabwata/,
    );
  });

  test('opens the delivery after accepting', async () => {
    stubOffers([buildOffer({ role: 'courier' })]);
    fakeApi.stub('POST /orders/:id/accept-delivery', buildOrder());
    const { navigationActions } = await renderScreen(CourierHomeScreen, { user: SHOPPER });

    await pressButton(/^Accept/);

    await waitFor(() =>
      expect(navigationActions).toMatchObject([{ payload: { name: 'CourierJob' } }]),
    );
  });
});
