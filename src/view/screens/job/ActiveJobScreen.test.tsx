import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createErrorResponse,
  fakeApi,
  fakeSocket,
  fillField,
  pressButton,
  setConnected,
} from '@testing';

import type { Order } from '@/shared/api';
import { selectCachedOrder } from '@/shared/api/orders';
import {
  DELIVERING_ORDER,
  publishOrder,
  renderJobScreen,
  SHOPPING_ORDER,
} from '@/view/elements/job/job.fixtures';

import { ActiveJobScreen } from './ActiveJobScreen';

const ACCEPTED_ORDER: Order = {
  ...SHOPPING_ORDER,
  status: 'accepted',
  allowedActions: ['start_shopping', 'release_job'],
  destination: null,
};

test('starting to shop needs a connection', async () => {
  const app = await renderJobScreen(ActiveJobScreen, ACCEPTED_ORDER);
  await screen.findByText('Start shopping');
  await setConnected(app.services, false);

  await pressButton('Start shopping');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(app.store.getState().outbox.entries).toEqual([]);
});

test('a release sends its reason, and leaves the screen with a confirmation', async () => {
  fakeApi.stub('POST /orders/:id/release', null);
  const { navigationActions } = await renderJobScreen(ActiveJobScreen, ACCEPTED_ORDER);

  await pressButton(/Release this job/);
  await fillField('In your own words', 'Flat tyre');
  await pressButton('Release job');

  await waitFor(() =>
    expect(fakeApi.getRequestBodies('POST /orders/:id/release')).toEqual([{ reason: 'Flat tyre' }]),
  );
  expect(navigationActions).toMatchObject([{ type: 'POP_TO_TOP' }]);
  expect(screen.getByText(/^Job released/)).toBeOnTheScreen();
});

test('a release that is queued offline can be undone', async () => {
  const app = await renderJobScreen(ActiveJobScreen, ACCEPTED_ORDER);
  await pressButton(/Release this job/);
  await setConnected(app.services, false);
  await fillField('In your own words', 'Flat tyre');
  await pressButton('Release job');
  expect(screen.getByRole('button', { name: 'Start shopping' })).toBeDisabled();

  await pressButton('Don’t send');

  expect(screen.getByRole('button', { name: 'Start shopping' })).toBeEnabled();
});

test('a cancellation replaces the job with its reason', async () => {
  await renderJobScreen(ActiveJobScreen, ACCEPTED_ORDER);
  await screen.findByText('Start shopping');

  await publishOrder({
    ...ACCEPTED_ORDER,
    status: 'cancelled',
    closedAt: '2026-03-04T08:10:00Z',
    closeReason: 'customer_cancelled',
  });

  expect(await screen.findByText(/Chanda cancelled before shopping started/)).toBeOnTheScreen();
  expect(screen.queryByText('Start shopping')).toBeNull();
});

test('a job that closed without a wallet entry says that it paid nothing', async () => {
  await renderJobScreen(ActiveJobScreen, {
    ...DELIVERING_ORDER,
    status: 'failed',
    closedAt: '2026-03-04T09:10:00Z',
    closeReason: 'closed_by_admin',
  });

  expect(await screen.findByText('Nothing went to your wallet for this job.')).toBeOnTheScreen();
});

test('"Find another job" opens the Requests tab', async () => {
  const order: Order = { ...DELIVERING_ORDER, status: 'handed_over' };
  const { navigationActions } = await renderJobScreen(ActiveJobScreen, order);

  await pressButton('Find another job');

  expect(navigationActions).toMatchObject([{ payload: { params: { screen: 'ShopperHome' } } }]);
});

test.each(['order:removed', 'order:updated'] as const)(
  'a lost job leaves the screen and the cache after %s',
  async eventName => {
    const { store } = await renderJobScreen(ActiveJobScreen, ACCEPTED_ORDER);
    await screen.findByText('Start shopping');

    fakeApi.stub('GET /orders/:id', createErrorResponse(404, 'order_not_found'));
    await act(async () => fakeSocket.emitToApp(eventName, { orderId: 'order-1' }));

    await waitFor(() => {
      expect(screen.getByText('This job is no longer yours')).toBeOnTheScreen();
      expect(selectCachedOrder(store.getState(), 'order-1')).toBeUndefined();
    });
  },
);

test('abandoning a delivery returns to the top, which says that support was told', async () => {
  fakeApi.stub('POST /orders/:id/abandon', {
    ...DELIVERING_ORDER,
    revision: 2,
    abandonedAt: '2026-03-04T09:00:00Z',
  });
  await renderJobScreen(ActiveJobScreen, DELIVERING_ORDER);

  await pressButton(/I can’t complete this/);
  await fillField('In your own words', 'The gate is locked');
  const scrolledContent = screen.getByText('Shopping list');
  await pressButton('Tell support');

  expect(await screen.findByText('Support has been told')).toBeOnTheScreen();
  expect(scrolledContent).not.toBeOnTheScreen();
});

test('the delivery pin opens in the maps app', async () => {
  const { services } = await renderJobScreen(ActiveJobScreen, DELIVERING_ORDER);

  await pressButton('Open in Maps');

  expect(services.appLauncher.history).toEqual(['geo:-15.435,28.3087']);
});

test('a phone without a maps app says so', async () => {
  const { services } = await renderJobScreen(ActiveJobScreen, DELIVERING_ORDER);
  jest.spyOn(services.appLauncher, 'openMapsApp').mockRejectedValue(new Error('No activity found'));

  await pressButton('Open in Maps');

  expect(await screen.findByText(/No maps app was found/)).toBeOnTheScreen();
});

test('the customer can be called only after allowing it', async () => {
  const { services } = await renderJobScreen(ActiveJobScreen, DELIVERING_ORDER);
  await screen.findByText(/Keeps their number private/);
  expect(screen.queryByRole('button', { name: 'Call Chanda' })).toBeNull();

  await publishOrder({ ...DELIVERING_ORDER, customerPhone: '+260971234567' });
  await pressButton('Call Chanda');

  expect(services.appLauncher.history).toEqual(['tel:+260971234567']);
});
