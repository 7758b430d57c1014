import { waitFor } from '@testing-library/react-native';
import {
  createDeferred,
  fakeApi,
  fakeSocket,
  setAppState,
  startTestStore,
  type TestApp,
} from '@testing';

import { openScreen } from '@/navigation/openScreen';
import { api } from '@/shared/api';
import { positionShared } from '@/shared/location/locationSlice';

import { waitForRunningQueries } from './core/cache';
import {
  buildOffer,
  expirePresence,
  SHOPPER,
  stubOffers,
  stubPresenceApi,
} from './presence.fixtures';

jest.mock('@/navigation/openScreen');

const FEED_ROUTE = 'GET /offers';
/** One request at the start, and one after the socket connects. */
const INITIAL_REQUEST_COUNT = 2;

async function startOnline() {
  const app = await startTestStore({ user: SHOPPER });
  await waitFor(() => expect(countRefetches()).toBe(0));
  await app.store.dispatch(waitForRunningQueries());
  return app;
}

function countRefetches() {
  return fakeApi.getRequests(FEED_ROUTE).length - INITIAL_REQUEST_COUNT;
}

function listCachedOrderIds({ store }: TestApp) {
  const { data } = api.endpoints.listOffers.select({ role: 'shopper' })(store.getState());
  return data?.items.map(offer => offer.orderId);
}

beforeEach(() => {
  stubPresenceApi();
  stubOffers([buildOffer({ orderId: 'listed', distanceMeters: 3000 })]);
});

describe('feed', () => {
  test('inserts a pushed offer by distance, once, without a request', async () => {
    const app = await startOnline();

    await fakeSocket.emitToApp('offer:new', buildOffer());
    await fakeSocket.emitToApp('offer:new', buildOffer());

    expect(listCachedOrderIds(app)).toEqual(['order-1', 'listed']);
    expect(countRefetches()).toBe(0);
  });

  test('drops a removed offer without a request', async () => {
    const app = await startOnline();

    await fakeSocket.emitToApp('offer:removed', { orderId: 'listed' });

    expect(listCachedOrderIds(app)).toEqual([]);
    expect(countRefetches()).toBe(0);
  });

  test('keeps events that arrive during a slower request', async () => {
    const app = await startOnline();
    const response = createDeferred();
    fakeApi.stub(FEED_ROUTE, response.promise);
    app.store.dispatch(api.util.invalidateTags(['Offer']));
    await fakeSocket.emitToApp('offer:new', buildOffer());
    await fakeSocket.emitToApp('offer:removed', { orderId: 'listed' });

    response.resolve({ items: [buildOffer({ orderId: 'listed' })] });
    await app.store.dispatch(waitForRunningQueries());

    await waitFor(() => expect(listCachedOrderIds(app)).toEqual(['order-1']));
  });

  test('is fetched again when a truncated feed runs low', async () => {
    stubOffers([buildOffer({ orderId: 'listed' })], true);
    const app = await startOnline();
    stubOffers([buildOffer({ orderId: 'farther' })]);

    await fakeSocket.emitToApp('offer:removed', { orderId: 'listed' });

    await waitFor(() => expect(listCachedOrderIds(app)).toEqual(['farther']));
  });

  test.each([
    { meters: 600, minutes: 5, appState: 'active', expectedCount: 1 },
    { meters: 400, minutes: 60, appState: 'active', expectedCount: 0 },
    { meters: 600, minutes: 4, appState: 'active', expectedCount: 0 },
    { meters: 600, minutes: 5, appState: 'background', expectedCount: 0 },
  ] as const)(
    'is fetched $expectedCount times after $meters m in $minutes minutes while $appState',
    async ({ meters, minutes, appState, expectedCount }) => {
      const { store } = await startOnline();
      await setAppState(appState);

      store.dispatch(positionShared({ lat: 0, lng: 0, sharedAt: 0 }));
      store.dispatch(positionShared({ lat: meters / 111_195, lng: 0, sharedAt: minutes * 60_000 }));
      await store.dispatch(waitForRunningQueries());

      expect(countRefetches()).toBe(expectedCount);
    },
  );

  test('is erased on going offline', async () => {
    const app = await startOnline();

    await expirePresence();

    expect(listCachedOrderIds(app)).toBeUndefined();
  });
});

describe('notification', () => {
  async function startWithAlert() {
    const { services } = await startOnline();
    await fakeSocket.emitToApp('offer:new', buildOffer());
    return services.notifier;
  }

  test('names the payout, on a high-importance channel', async () => {
    expect((await startWithAlert()).displayed).toMatchObject([
      {
        title: 'New request: earn K36',
        body: 'Market · 5 items · 1.2 km away',
        channel: { importance: 'high' },
      },
    ]);
  });

  test('opens the home of the offer’s role', async () => {
    (await startWithAlert()).pressNotification('offer:order-1');

    expect(openScreen).toHaveBeenLastCalledWith({ name: 'ShopperHome', role: 'shopper' });
  });

  test('is cancelled with its offer, and not repeated when that re-enters the range', async () => {
    const notifier = await startWithAlert();

    await fakeSocket.emitToApp('offer:removed', { orderId: 'order-1' });
    await fakeSocket.emitToApp('offer:new', buildOffer());

    expect(notifier.displayed).toEqual([]);
  });

  test('is repeated when the order is offered again', async () => {
    const notifier = await startWithAlert();

    await fakeSocket.emitToApp('offer:removed', { orderId: 'order-1' });
    await fakeSocket.emitToApp('offer:new', buildOffer({ offeredAt: '2026-03-04T08:10:00Z' }));

    expect(notifier.displayed).toHaveLength(1);
  });

  test('is cancelled on going offline', async () => {
    const notifier = await startWithAlert();

    await expirePresence();

    expect(notifier.displayed).toEqual([]);
  });

  test('announces an offer that was missed without a connection in the background', async () => {
    const { services } = await startOnline();
    await setAppState('background');
    services.connectivity.setConnected(false);
    stubOffers([buildOffer({ orderId: 'listed' }), buildOffer({ orderId: 'missed' })]);

    services.connectivity.setConnected(true);

    await waitFor(() =>
      expect(services.notifier.displayed).toMatchObject([{ id: 'offer:missed' }]),
    );
  });
});
