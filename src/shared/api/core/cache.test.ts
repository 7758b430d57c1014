import { waitFor } from '@testing-library/react-native';

import {
  createDeferred,
  createErrorResponse,
  fakeApi,
  killApp,
  NETWORK_FAILURE,
  setAppState,
  startTestStore,
  type TestApp,
} from '@testing';

import { evictQueries } from './cache';
import {
  CACHE_MAX_AGE_SECONDS,
  CACHE_MAX_CHARACTER_COUNT,
  CACHE_MAX_ENTRY_COUNT,
  CACHE_VERSION,
  excludeFromOfflineCache,
} from './cacheStorage';
import { notesApi } from './notes.fixtures';

const { getNote, listNotes } = notesApi.endpoints;
const STORAGE_KEY = 'account:user-1:api';

function fetchNote({ store }: TestApp, noteId = 'a') {
  return store.dispatch(getNote.initiate({ noteId }, { subscribe: false, forceRefetch: true }));
}

function getCachedText({ store }: TestApp, noteId = 'a') {
  return getNote.select({ noteId })(store.getState()).data?.text;
}

async function restartOffline(app: TestApp) {
  app.services.connectivity.setConnected(false);
  return startTestStore({ services: await killApp(app) });
}

beforeEach(() => fakeApi.stub('GET /notes/:id', { text: 'Tomatoes' }));

test('a response is readable after a restart with no network', async () => {
  const app = await startTestStore();
  await fetchNote(app);

  expect(getCachedText(await restartOffline(app))).toBe('Tomatoes');
});

test('a failed refetch keeps the stored response', async () => {
  const app = await startTestStore();
  await fetchNote(app);
  fakeApi.stub('GET /notes/:id', NETWORK_FAILURE);
  await fetchNote(app);

  expect(getCachedText(await restartOffline(app))).toBe('Tomatoes');
});

test('invalidation keeps an entry that no screen is showing', async () => {
  const app = await startTestStore();
  await fetchNote(app);

  app.store.dispatch(notesApi.util.invalidateTags(['Order']));

  expect(getCachedText(app)).toBe('Tomatoes');
});

test('a query that is invalidated during its first request is fetched again', async () => {
  const response = createDeferred();
  fakeApi.stub('GET /notes/:id', response.promise);
  const app = await startTestStore({ user: null });
  app.store.dispatch(getNote.initiate({ noteId: 'a' }));
  await waitFor(() => expect(fakeApi.getRequests('GET /notes/:id')).toHaveLength(1));

  fakeApi.stub('GET /notes/:id', { text: 'Onions' });
  app.store.dispatch(notesApi.util.invalidateTags(['Order']));
  response.resolve({ text: 'Tomatoes' });

  await waitFor(() => expect(getCachedText(app)).toBe('Onions'));
});

test('eviction removes a restored entry from memory and from disk', async () => {
  const firstApp = await startTestStore();
  await fetchNote(firstApp);
  const app = await restartOffline(firstApp);

  app.store.dispatch(evictQueries([{ type: 'Order', id: 'a' }]));

  expect(getCachedText(app)).toBeUndefined();
  expect((await killApp(app)).storage.entries.get(STORAGE_KEY)).not.toContain('Tomatoes');
});

test('an entry that the API has since refused is not stored', async () => {
  const app = await startTestStore();
  await fetchNote(app);
  fakeApi.stub('GET /notes/:id', createErrorResponse(404, 'not_found'));
  await fetchNote(app);

  expect(getCachedText(await restartOffline(app))).toBeUndefined();
});

test('an excluded endpoint is not stored', async () => {
  excludeFromOfflineCache(listNotes);
  fakeApi.stub('GET /notes', { items: [{ text: '123456/11/1' }] });
  const app = await startTestStore();
  await app.store.dispatch(listNotes.initiate({}));

  expect((await killApp(app)).storage.entries.get(STORAGE_KEY)).not.toContain('123456/11/1');
});

test('the oldest entry is dropped past the entry limit', async () => {
  const app = await startTestStore();
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 1000);
  await fetchNote(app, 'oldest');
  dateNow.mockRestore();
  for (let index = 0; index < CACHE_MAX_ENTRY_COUNT; index += 1) {
    await fetchNote(app, String(index));
  }

  const restartedApp = await restartOffline(app);

  expect(getCachedText(restartedApp, 'oldest')).toBeUndefined();
  expect(Object.keys(restartedApp.store.getState().api.queries)).toHaveLength(
    CACHE_MAX_ENTRY_COUNT,
  );
});

test('an entry past the size limit is dropped without displacing others', async () => {
  fakeApi.stub('GET /notes/large', { text: 'x'.repeat(CACHE_MAX_CHARACTER_COUNT) });
  const app = await startTestStore();
  await fetchNote(app);
  await fetchNote(app, 'large');

  const restartedApp = await restartOffline(app);

  expect(getCachedText(restartedApp, 'large')).toBeUndefined();
  expect(getCachedText(restartedApp)).toBe('Tomatoes');
});

test('an entry past the age limit is dropped', async () => {
  const app = await startTestStore();
  const dateNow = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() - CACHE_MAX_AGE_SECONDS * 1000);
  await fetchNote(app);
  dateNow.mockRestore();

  expect(getCachedText(await restartOffline(app))).toBeUndefined();
});

test.each([
  [
    'of another version',
    (stored: string) => stored.replace(`version\\":${CACHE_VERSION}`, 'version\\":0'),
  ],
  ['that is corrupt', (stored: string) => stored.slice(0, 40)],
])('the app starts empty over a stored cache %s', async (_description, alterCache) => {
  const app = await startTestStore();
  await fetchNote(app);
  const services = await killApp(app);
  services.storage.entries.set(STORAGE_KEY, alterCache(services.storage.entries.get(STORAGE_KEY)!));

  expect(getCachedText(await startTestStore({ services }))).toBeUndefined();
});

describe('a query in use is refetched', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await startTestStore({ user: null });
    await app.store.dispatch(getNote.initiate({ noteId: 'a' }));
    fakeApi.stub('GET /notes/:id', { text: 'Onions' });
  });

  test('when the network returns', async () => {
    app.services.connectivity.setConnected(false);
    app.services.connectivity.setConnected(true);

    await waitFor(() => expect(getCachedText(app)).toBe('Onions'));
  });

  test('when the app returns to the foreground', async () => {
    await setAppState('background');
    await setAppState('active');

    await waitFor(() => expect(getCachedText(app)).toBe('Onions'));
  });

  test('when an unreachable server answers its health check', async () => {
    fakeApi.stub('GET /notes/b', NETWORK_FAILURE);
    fakeApi.stub('GET /health', {});
    await fetchNote(app, 'b');

    await waitFor(() => expect(getCachedText(app)).toBe('Onions'));
  });
});
