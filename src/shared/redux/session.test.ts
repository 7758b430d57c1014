import { waitFor } from '@testing-library/react-native';

import { api } from '@/shared/api';
import { waitForRunningQueries } from '@/shared/api/core/cache';
import { notesApi } from '@/shared/api/core/notes.fixtures';
import { RECEIPT_PHOTO, saveNoteAction } from '@/shared/outbox/saveNote.fixtures';
import {
  buildUser,
  createDeferred,
  createErrorResponse,
  createFakeServices,
  fakeApi,
  fakeSocket,
  killApp,
  startTestStore,
  TEST_TOKEN,
  type TestApp,
} from '@testing';

import { cartDraftChanged } from './cartSlice';
import { paymentAwaited } from './pendingPaymentSlice';
import { themeSelected } from './preferencesSlice';
import { requestFormChanged } from './requestDraftSlice';
import { signOut } from './sessionLifecycle';
import type { User } from './sessionSlice';

const SECOND_USER = buildUser({ id: 'user-2', name: 'Mutale Banda', phone: '+260961000002' });
const fetchNote = notesApi.endpoints.getNote.initiate({ noteId: 'a' });
const enqueueSecret = saveNoteAction.enqueue({ noteId: 'a', text: 'secret' }, [RECEIPT_PHOTO]);

async function signIn({ store }: TestApp, user: User) {
  fakeApi.stub('POST /auth/verify', { token: 'second-token', user });
  const body = { phone: user.phone, code: '123456' };
  await store.dispatch(api.endpoints.verifyCode.initiate({ body }));
  await waitFor(() => expect(store.getState().session.user).toEqual(user));
}

async function expireSession({ store }: TestApp) {
  fakeApi.stub('GET /notes/b', createErrorResponse(401, 'unauthorized'));
  await store.dispatch(notesApi.endpoints.getNote.initiate({ noteId: 'b' }));
}

/** Kills the app, and returns its state, its storage and its keychain as text. */
async function serializeDevice(app: TestApp) {
  const { storage, secureStore } = await killApp(app);
  return JSON.stringify([app.store.getState(), ...storage.entries, ...secureStore.entries]);
}

/** Sends an entry through the first user's queue key, and returns every text sent so far. */
async function sendOwnNote({ store }: TestApp) {
  await store.dispatch(saveNoteAction.enqueue({ noteId: 'a', text: 'own' }));
  await waitFor(() => expect(store.getState().outbox.entries).toEqual([]));
  return fakeApi.getRequests('PUT /notes/:id').map(({ body }) => body.text);
}

beforeEach(() => fakeApi.stub('PUT /notes/:id', {}));

test('a session and its cache survive a restart with no network', async () => {
  fakeApi.stub('GET /notes/a', { text: 'Tomatoes' });
  const app = await startTestStore({ user: null });
  await signIn(app, SECOND_USER);
  await app.store.dispatch(fetchNote);
  app.services.connectivity.setConnected(false);

  const { store } = await startTestStore({ services: await killApp(app) });

  expect(store.getState().session).toMatchObject({ token: 'second-token', user: SECOND_USER });
  expect(JSON.stringify(store.getState().api)).toContain('Tomatoes');
});

test('a token whose stored user is unreadable is restored from the API', async () => {
  fakeApi.stub('GET /me', SECOND_USER);
  const services = createFakeServices();
  await services.tokenStore.setToken('second-token');

  const { store } = await startTestStore({ services });

  expect(store.getState().session.user).toEqual(SECOND_USER);
});

test('account:updated is not undone by a slower response for the user', async () => {
  const response = createDeferred();
  fakeApi.stub('GET /me', response.promise);
  const { store } = await startTestStore();
  await waitFor(() => expect(fakeApi.getRequests('GET /me')).toHaveLength(1));

  await fakeSocket.emitToApp('account:updated', buildUser({ verified: true }));
  response.resolve(buildUser({ verified: false }));
  await store.dispatch(waitForRunningQueries());

  expect(store.getState().session.user?.verified).toBe(true);
});

test('sign-out revokes the token', async () => {
  const { store } = await startTestStore();

  await store.dispatch(signOut());

  const [request] = fakeApi.getRequests('POST /auth/sign-out');
  expect(request?.headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

test('sign-out empties the image cache', async () => {
  const { store, services } = await startTestStore();

  await store.dispatch(signOut());

  expect(services.imageTransport.cacheClearCount).toBe(1);
});

test('the theme outlives a sign-out', async () => {
  const app = await startTestStore();
  app.store.dispatch(themeSelected('dark'));

  await app.store.dispatch(signOut());

  const { store } = await startTestStore({ user: null, services: await killApp(app) });
  expect(store.getState()).toMatchObject({
    session: { user: null },
    preferences: { theme: 'dark' },
  });
});

test('the outbox of a deleted account is erased when its session ends', async () => {
  const user = buildUser({ deletionRequestedAt: '2026-03-04T08:52:00Z' });
  fakeApi.stub('GET /me', user);
  fakeApi.stub('POST /media', createErrorResponse(401, 'unauthorized'));
  const { store } = await startTestStore({ user });

  await store.dispatch(enqueueSecret);

  await waitFor(() => expect(store.getState().session.user).toBeNull());
  expect(store.getState().outbox.entries).toEqual([]);
});

describe.each(['POST /media', 'PUT /notes/:id'])('an outbox that got a 401 from %s', route => {
  let app: TestApp;
  let refusedSaveCount: number;

  const sendNoteAfterExpiry = async () => (await sendOwnNote(app)).slice(refusedSaveCount);

  beforeEach(async () => {
    fakeApi.stub('POST /media', { id: 'media-1' });
    fakeApi.stub(route, createErrorResponse(401, 'unauthorized'));
    app = await startTestStore();
    await app.store.dispatch(enqueueSecret);
    await waitFor(() => expect(app.store.getState().outbox.entries[0]?.failureCount).toBe(1));
    fakeApi.stub(route, { id: 'resource-1' });
    refusedSaveCount = fakeApi.getRequests('PUT /notes/:id').length;
  });

  test('is sent when the same user signs in', async () => {
    await signIn(app, buildUser());

    expect(await sendNoteAfterExpiry()).toEqual(['secret', 'own']);
  });

  test('survives a restart with its photos', async () => {
    app = await startTestStore({ user: null, services: await killApp(app) });
    expect(app.services.fileStore.savedUris.size).toBe(1);

    await signIn(app, buildUser());

    expect(await sendNoteAfterExpiry()).toEqual(['secret', 'own']);
  });

  test('is erased when another user signs in', async () => {
    await signIn(app, SECOND_USER);

    expect(await sendNoteAfterExpiry()).toEqual(['own']);
    expect(app.services.fileStore.savedUris.size).toBe(0);
    expect(await serializeDevice(app)).not.toMatch(/secret|user-1/);
  });
});

describe.each([
  ['without a restart', async (app: TestApp) => app],
  [
    'and the app restarts',
    async (app: TestApp) => startTestStore({ user: null, services: await killApp(app) }),
  ],
])('when the session expires %s', (_scenario, continueApp) => {
  let app: TestApp;

  beforeEach(async () => {
    fakeApi.stub('GET /notes/a', { text: 'Tomatoes' });
    app = await startTestStore();
    await app.store.dispatch(fetchNote);
    app.store.dispatch(cartDraftChanged('secret-order'));
    app.store.dispatch(paymentAwaited({ orderId: 'secret-order' }));
    app.store.dispatch(requestFormChanged({ itemList: 'secret list' }));
    await app.services.secureStore.setItem('draft', 'secret application');
    await app.services.fileStore.saveImage(RECEIPT_PHOTO.image);

    await expireSession(app);
    app = await continueApp(app);
  });

  test('the token, the user and the cached responses are erased', async () => {
    expect(await app.services.tokenStore.getToken()).toBeNull();
    expect(await serializeDevice(app)).not.toMatch(/Chanda|Tomatoes/);
  });

  test('the same user signs in to their drafts', async () => {
    await signIn(app, buildUser());

    expect(app.store.getState()).toMatchObject({
      cart: { draftOrderId: 'secret-order' },
      pendingPayment: { target: { orderId: 'secret-order' } },
      requestDraft: { form: { itemList: 'secret list' } },
    });
    expect(await app.services.secureStore.getItem('draft')).toBe('secret application');
    expect(app.services.fileStore.savedUris.size).toBe(1);
  });

  test("another user's sign-in erases the drafts", async () => {
    await signIn(app, SECOND_USER);

    expect(await serializeDevice(app)).not.toMatch(/secret|user-1/);
    expect(app.services.fileStore.savedUris.size).toBe(0);
  });
});

test.each([
  ['queued if the session expires', expireSession, 1],
  ['dropped if the user signs out', ({ store }: TestApp) => store.dispatch(signOut()), 0],
])('an action whose photo is being resized is %s', async (_outcome, endSession, entryCount) => {
  const app = await startTestStore();
  app.services.imageResizer.resizeImage = image => endSession(app).then(() => image);

  await app.store.dispatch(enqueueSecret);

  expect(app.store.getState().outbox.entries).toHaveLength(entryCount);
});

describe('a second user on the same phone', () => {
  test("sees none of the first one's data and sends none of their queue", async () => {
    fakeApi.stub('GET /notes/a', { text: 'secret' });
    let app = await startTestStore();
    await app.store.dispatch(fetchNote);
    app.services.connectivity.setConnected(false);
    await app.store.dispatch(enqueueSecret);
    await app.services.secureStore.setItem('draft', 'secret');
    app = await startTestStore({ services: await killApp(app) });

    await app.store.dispatch(signOut());
    app.services.connectivity.setConnected(true);
    await signIn(app, SECOND_USER);

    expect(await sendOwnNote(app)).toEqual(['own']);
    expect(fakeApi.getRequests('POST /media')).toEqual([]);
    expect(app.services.fileStore.savedUris.size).toBe(0);
    expect(await serializeDevice(app)).not.toMatch(/secret|user-1|Chanda/);
  });

  test("is unaffected by the first one's requests that were still in flight", async () => {
    const response = createDeferred();
    fakeApi.stub('GET /notes/a', response.promise);
    fakeApi.stub('POST /media', response.promise);
    const app = await startTestStore();
    app.store.dispatch(fetchNote);
    await app.store.dispatch(enqueueSecret);
    await waitFor(() => expect(fakeApi.getRequests('POST /media')).toHaveLength(1));

    await app.store.dispatch(signOut());
    await signIn(app, SECOND_USER);
    response.resolve({ id: 'secret' });

    expect(await sendOwnNote(app)).toEqual(['own']);
    expect(JSON.stringify(app.store.getState())).not.toContain('secret');
  });
});
