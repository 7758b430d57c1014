import { waitFor } from '@testing-library/react-native';
import {
  buildUser,
  createFakeServices,
  fakeApi,
  fakeSocket,
  killApp,
  NETWORK_FAILURE,
  setAppState,
  startTestStore,
  type FakeServices,
} from '@testing';

import {
  discardQueuedOptOuts,
  goOfflineAction,
  withdrawConsentAction,
} from '@/shared/api/presence';
import {
  buildPresence,
  expirePresence,
  SHOPPER,
  stubPresenceApi,
  stubWorkSummary,
  WITH_JOB,
} from '@/shared/api/presence.fixtures';
import { selectOutboxEntries } from '@/shared/outbox';
import type { AppThunk } from '@/shared/redux';
import { signOut } from '@/shared/redux/sessionLifecycle';

const POSITION_ROUTE = 'PUT /presence/position';

function waitForTracking({ foregroundService, location }: FakeServices, isExpected: boolean) {
  return waitFor(() => {
    expect(foregroundService.runningTasks.has('locationSharing')).toBe(isExpected);
    expect(location.watcherCount).toBe(isExpected ? 1 : 0);
  });
}

function waitForRequestCount(route: string, expectedCount: number) {
  return waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(expectedCount));
}

/** No React tree is mounted, as after the app has been swiped away. */
async function startTracking() {
  const app = await startTestStore({ user: SHOPPER });
  await waitForTracking(app.services, true);
  await waitFor(() => expect(app.store.getState().location.sharedPosition).not.toBeNull());
  return app;
}

beforeEach(() => stubPresenceApi());

test('sends every fix while stationary and in the background', async () => {
  const { services } = await startTracking();
  await setAppState('background');

  services.location.emitPosition();
  services.location.emitPosition();

  await waitForRequestCount(POSITION_ROUTE, 3);
  expect(fakeApi.getRequests(POSITION_ROUTE)[2]?.body).toMatchObject(services.location.coordinates);
});

test('stamps a position with the server time when the phone clock is a day behind', async () => {
  fakeApi.clockOffsetMs = 86_400_000;

  await startTracking();

  const recordedAt = Date.parse(String(fakeApi.getRequests(POSITION_ROUTE)[0]?.body.recordedAt));
  expect(Math.abs(recordedAt - Date.now() - fakeApi.clockOffsetMs)).toBeLessThan(60_000);
});

test('keeps tracking after a failed update, and does not queue it', async () => {
  const { services, store } = await startTracking();
  fakeApi.stub(POSITION_ROUTE, NETWORK_FAILURE);

  services.location.emitPosition();

  await waitForRequestCount(POSITION_ROUTE, 2);
  await waitForTracking(services, true);
  expect(selectOutboxEntries(store.getState())).toEqual([]);
});

test('resumes after a restart without a connection and without a prompt', async () => {
  const services = await killApp(await startTracking());
  services.connectivity.setConnected(false);

  await startTestStore({ services });

  await waitForTracking(services, true);
  expect(services.location.permissionRequestCount).toBe(0);
});

test.each(['denied', 'approximate'] as const)(
  'goes offline at a start with the permission %s',
  async permission => {
    const services = createFakeServices();
    services.location.setPermission(permission);

    await startTestStore({ user: SHOPPER, services });

    await waitForRequestCount('DELETE /presence', 1);
    await waitForTracking(services, false);
    expect(fakeApi.getRequests(POSITION_ROUTE)).toEqual([]);
  },
);

test('starts tracking a job when the permission is granted in the settings', async () => {
  stubWorkSummary(WITH_JOB);
  const services = createFakeServices();
  services.location.setPermission('blocked');
  await startTestStore({ user: SHOPPER, services });
  await waitForRequestCount('DELETE /presence', 1);

  await setAppState('background');
  services.location.setPermission('granted');
  await setAppState('active');

  await waitForTracking(services, true);
});

test('requests nothing for a user who has not consented', async () => {
  const { services } = await startTestStore({ user: buildUser() });

  await waitFor(() => expect(fakeApi.getRequests('GET /me')).not.toEqual([]));

  expect(fakeApi.getRequests('GET /presence')).toEqual([]);
  expect(services.location.watcherCount).toBe(0);
});

test('stops at once on going offline without a connection, and tells the server later', async () => {
  const { services, store } = await startTracking();
  services.connectivity.setConnected(false);

  await store.dispatch(goOfflineAction.enqueue(null));
  await waitForTracking(services, false);
  services.connectivity.setConnected(true);

  await waitForRequestCount('DELETE /presence', 1);
});

test('resumes when a queued request to go offline is discarded', async () => {
  const { services, store } = await startTracking();
  services.connectivity.setConnected(false);
  await store.dispatch(goOfflineAction.enqueue(null));
  await waitForTracking(services, false);

  store.dispatch(discardQueuedOptOuts());

  await waitForTracking(services, true);
});

test('continues while offline with a job, and stops when the job ends', async () => {
  stubWorkSummary(WITH_JOB);
  const { services, store } = await startTracking();

  await store.dispatch(goOfflineAction.enqueue(null));
  await waitForRequestCount('DELETE /presence', 1);
  expect(services.foregroundService.runningTasks.get('locationSharing')?.title).toBe(
    'Job in progress',
  );

  stubWorkSummary();
  await fakeSocket.emitToApp('order:updated', { orderId: 'job-1' });
  await waitForTracking(services, false);
});

test('starts when a vendor sets off with an order', async () => {
  stubPresenceApi({ online: false, role: null });
  const { services } = await startTestStore({ user: { ...SHOPPER, lastRole: 'vendor' } });
  await waitFor(() => expect(fakeApi.getRequests('GET /work-summary')).not.toEqual([]));

  stubWorkSummary({ hasTrackedOrder: true });
  await fakeSocket.emitToApp('order:updated', { orderId: 'order-1' });

  await waitForTracking(services, true);
});

test('stops when the server sets the shopper offline', async () => {
  const { services } = await startTracking();

  await expirePresence();

  await waitForTracking(services, false);
});

test('stops when a position is no longer needed, although the event was missed', async () => {
  const { services } = await startTracking();
  await waitForRequestCount('GET /presence', 2);
  fakeApi.stub(POSITION_ROUTE, { isTrackingNeeded: false });
  fakeApi.stub('GET /presence', buildPresence({ online: false }));

  services.location.emitPosition();

  await waitForTracking(services, false);
});

test.each([
  ['sign-out', signOut],
  ['withdrawal of consent', () => withdrawConsentAction.enqueue(null)],
])('stops during a job at %s', async (_name, createThunk: () => AppThunk<unknown>) => {
  stubWorkSummary(WITH_JOB);
  const { services, store } = await startTracking();

  await store.dispatch(createThunk());

  await waitForTracking(services, false);
});

test('shows a notification for as long as the GPS is off', async () => {
  const { services } = await startTracking();

  services.location.setGpsEnabled(false);
  expect(services.notifier.displayed).toMatchObject([{ title: 'Your phone’s location is off' }]);

  services.location.setGpsEnabled(true);
  expect(services.notifier.displayed).toEqual([]);
});
