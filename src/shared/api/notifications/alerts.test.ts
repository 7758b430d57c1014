import { waitFor } from '@testing-library/react-native';
import { fakeSocket, killApp, setAppState, startTestStore, type TestApp } from '@testing';

import { api, type Notification } from '@/shared/api';
import { signOut } from '@/shared/redux/sessionLifecycle';

import { buildMessage } from '../chat/chat.fixtures';
import { threadShown } from '../chat/chatSlice';
import { cacheOrder, selectCachedOrder } from '../orders';
import { buildOrder } from '../orders.fixtures';
import { CATEGORIES, listCategoryTypes } from './categories';
import { buildNotification, stubNotifications } from './notifications.fixtures';
import { getNotificationText } from './wording';

async function fetchUnread({ store }: TestApp, notifications: Notification[]) {
  stubNotifications(notifications);
  const options = { forceRefetch: true, subscribe: false };
  await store.dispatch(api.endpoints.listUnreadNotifications.initiate(undefined, options));
}

function listTitles({ services }: TestApp) {
  return services.notifier.displayed.map(({ title }) => title);
}

test.each(CATEGORIES.flatMap(listCategoryTypes))('%s has a complete title and body', type => {
  const { title, body } = getNotificationText(buildNotification({ type }));

  expect(`${title} ${body}`).not.toMatch(/types\.|{{|undefined/);
});

test("the wording follows the recipient's role", () => {
  const bodies = (['customer', 'vendor'] as const).map(
    role => getNotificationText(buildNotification({ type: 'order_cancelled', role })).body,
  );

  expect(bodies).toEqual([
    'Anything you paid is back in your wallet.',
    'The customer was refunded. Open it to see why.',
  ]);
});

test("a vendor's new order alerts on a high-importance channel", async () => {
  const { services } = await startTestStore();

  await fakeSocket.emitToApp('notification:new', buildNotification({ type: 'order_received' }));

  expect(services.notifier.displayed).toMatchObject([
    { title: 'New order 4F7K2', channel: { id: 'newOrders', importance: 'high' } },
  ]);
});

test("a message's alert shows its sender and text", async () => {
  const { services } = await startTestStore();

  await fakeSocket.emitToApp('message:new', buildMessage(1, { text: 'At the gate' }));
  await fakeSocket.emitToApp('notification:new', buildNotification({ type: 'message_received' }));

  expect(services.notifier.displayed).toMatchObject([
    { title: 'Mutale B. · Order 4F7K2', body: 'At the gate' },
  ]);
});

test.each([
  ['order-1', []],
  ['order-2', ['New message']],
])('with the chat of %s on screen, a message in order-1 shows %j', async (orderId, expected) => {
  const app = await startTestStore();
  app.store.dispatch(threadShown(orderId));

  await fakeSocket.emitToApp('notification:new', buildNotification({ type: 'message_received' }));

  expect(listTitles(app)).toEqual(expected);
});

test('a notification missed while disconnected alerts on reconnection in the background', async () => {
  const app = await startTestStore();
  await fetchUnread(app, []);
  await setAppState('background');
  app.services.connectivity.setConnected(false);
  stubNotifications([buildNotification()]);

  app.services.connectivity.setConnected(true);

  await waitFor(() => expect(listTitles(app)).toEqual(['Your order is on its way']));
});

test('a notification does not alert again after a restart', async () => {
  const app = await startTestStore();
  await fetchUnread(app, []);
  await fakeSocket.emitToApp('notification:new', buildNotification());
  const restartedApp = await startTestStore({ services: await killApp(app) });

  await fetchUnread(restartedApp, [buildNotification()]);

  expect(listTitles(restartedApp)).toEqual([]);
});

test.each([{ isMuted: true }, { createdAt: '2026-01-01T08:00:00Z' }])(
  'a missed notification with %j does not alert',
  async overrides => {
    const app = await startTestStore();
    await fetchUnread(app, []);

    await fetchUnread(app, [buildNotification(overrides)]);

    expect(listTitles(app)).toEqual([]);
  },
);

test('notifications from before sign-in do not alert', async () => {
  const app = await startTestStore();

  await fetchUnread(app, [buildNotification()]);

  expect(listTitles(app)).toEqual([]);
});

test('a job that was lost while disconnected leaves the cache', async () => {
  const app = await startTestStore();
  app.store.dispatch(cacheOrder(buildOrder()));

  await fetchUnread(app, [buildNotification({ type: 'job_removed' })]);

  expect(selectCachedOrder(app.store.getState(), 'order-1')).toBeUndefined();
});

test('sign-out removes the displayed alerts', async () => {
  const app = await startTestStore();
  await fakeSocket.emitToApp('notification:new', buildNotification());

  await app.store.dispatch(signOut());

  expect(listTitles(app)).toEqual([]);
});
