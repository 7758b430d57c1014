import { waitFor } from '@testing-library/react-native';

import { notesApi } from '@/shared/api/core/notes.fixtures';
import {
  createDeferred,
  createErrorResponse,
  fakeApi,
  killApp,
  NETWORK_FAILURE,
  startTestStore,
  type TestApp,
} from '@testing';

import { describeOutboxEntry, discardOutboxEntry, retryOutboxEntry, selectOutboxEntries } from '.';
import { RECEIPT_PHOTO, saveNoteAction } from './saveNote.fixtures';

const SAVE_ROUTE = 'PUT /notes/:id';

let app: TestApp;

const getEntries = () => selectOutboxEntries(app.store.getState());
const getSentTexts = () => fakeApi.getRequests(SAVE_ROUTE).map(({ body }) => body.text);
const enqueueNote = (text: string, noteId = 'a') =>
  app.store.dispatch(saveNoteAction.enqueue({ noteId, text }));
const enqueuePhoto = () =>
  app.store.dispatch(saveNoteAction.enqueue({ noteId: 'a', text: 'photo' }, [RECEIPT_PHOTO]));
const waitForStatuses = (...statuses: string[]) =>
  waitFor(() => expect(getEntries().map(({ status }) => status)).toEqual(statuses));
const waitForEmptyOutbox = () => waitForStatuses();

/** Answers the next saves with `responses`, and later ones with success. */
function stubSaves(...responses: unknown[]) {
  fakeApi.stub(SAVE_ROUTE, () => responses.shift() ?? {});
}

beforeEach(async () => {
  stubSaves();
  fakeApi.stub('POST /media', { id: 'media-1', url: '/media/media-1' });
  app = await startTestStore();
});

test('entries queued offline survive a restart and are sent in order', async () => {
  app.services.connectivity.setConnected(false);
  await Promise.all(['one', 'two', 'three'].map(text => enqueueNote(text)));
  app = await startTestStore({ services: await killApp(app) });
  expect(getEntries().map(describeOutboxEntry)).toEqual(['Note: one', 'Note: two', 'Note: three']);
  expect(getSentTexts()).toEqual([]);

  app.services.connectivity.setConnected(true);

  await waitForEmptyOutbox();
  expect(getSentTexts()).toEqual(['one', 'two', 'three']);
});

test.each([
  ['a lost response', NETWORK_FAILURE],
  ['a server error', createErrorResponse(503, 'unavailable')],
  ['a rate limit', createErrorResponse(429, 'rate_limited')],
])('after %s an entry is repeated with its key, before the next one', async (_cause, response) => {
  stubSaves(response);

  const [firstId, secondId] = await Promise.all([enqueueNote('one'), enqueueNote('two')]);

  await waitForEmptyOutbox();
  const keys = fakeApi.getRequests(SAVE_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([firstId, firstId, secondId]);
});

test("a refetch that an entry's failure causes does not shorten its backoff", async () => {
  fakeApi.stub('GET /notes/a', { text: 'old' });
  await app.store.dispatch(notesApi.endpoints.getNote.initiate({ noteId: 'a' }));
  const sendTimes: number[] = [];
  fakeApi.stub(SAVE_ROUTE, () => (sendTimes.push(Date.now()) < 3 ? NETWORK_FAILURE : {}));

  await enqueueNote('new');

  await waitForEmptyOutbox();
  // The second backoff lasts 1,000 to 2,000 ms.
  expect(sendTimes[2]! - sendTimes[1]!).toBeGreaterThan(900);
});

test('an entry that was in flight when the app was killed is sent again', async () => {
  stubSaves(createDeferred().promise);
  await enqueueNote('one');
  await waitFor(() => expect(getSentTexts()).toEqual(['one']));

  app = await startTestStore({ services: await killApp(app) });

  await waitForEmptyOutbox();
  expect(getSentTexts()).toEqual(['one', 'one']);
});

test('a slow entry holds up its own queue only', async () => {
  stubSaves(createDeferred().promise);

  await Promise.all([enqueueNote('slow'), enqueueNote('behind'), enqueueNote('other', 'b')]);

  await waitForStatuses('sending', 'waiting');
  expect(getSentTexts()).toEqual(['slow', 'other']);
});

test('an entry stays until the query that it invalidated has refetched', async () => {
  fakeApi.stub('GET /notes/a', { text: 'old' });
  await app.store.dispatch(notesApi.endpoints.getNote.initiate({ noteId: 'a' }));
  const refetch = createDeferred();
  fakeApi.stub('GET /notes/a', refetch.promise);

  await enqueueNote('new');
  await waitFor(() => expect(fakeApi.getRequests('GET /notes/a')).toHaveLength(2));
  expect(getEntries()).toHaveLength(1);

  refetch.resolve({ text: 'new' });
  await waitForEmptyOutbox();
});

describe('a refused entry', () => {
  let entryId: string;

  beforeEach(async () => {
    stubSaves(createErrorResponse(409, 'receipt_exceeds_cap'));
    entryId = await enqueuePhoto();
    await waitForStatuses('refused');
  });

  test('keeps its reason across a restart and does not hold up its queue', async () => {
    app = await startTestStore({ services: await killApp(app) });
    await enqueueNote('next');

    await waitForStatuses('refused');
    expect(getSentTexts()).toEqual(['photo', 'next']);
    expect(getEntries()[0]?.error?.code).toBe('receipt_exceeds_cap');
  });

  test('is retried without uploading its photo again', async () => {
    app.store.dispatch(retryOutboxEntry(entryId));

    await waitForEmptyOutbox();
    expect(getSentTexts()).toEqual(['photo', 'photo']);
    expect(fakeApi.getRequests('POST /media')).toHaveLength(1);
  });

  test('is discarded with its photo', async () => {
    await app.store.dispatch(discardOutboxEntry(entryId));

    expect(getEntries()).toEqual([]);
    expect(app.services.fileStore.savedUris.size).toBe(0);
  });
});

test('a photo is resized, stored durably, uploaded before its action and then deleted', async () => {
  app.services.connectivity.setConnected(false);
  await enqueuePhoto();
  expect(app.services.imageResizer.calls).toEqual([
    { image: RECEIPT_PHOTO.image, preset: 'document' },
  ]);
  const [durableUri] = app.services.fileStore.savedUris;

  app.services.connectivity.setConnected(true);

  await waitForEmptyOutbox();
  expect(fakeApi.getRequests('POST /media')[0]?.body).toEqual({
    purpose: 'receipt',
    file: durableUri,
  });
  expect(fakeApi.getRequests(SAVE_ROUTE)[0]?.body.photoIds).toEqual(['media-1']);
  expect(app.services.fileStore.savedUris.size).toBe(0);
});

test('the photos of an entry are resized one at a time', () => {
  app.store.dispatch(
    saveNoteAction.enqueue({ noteId: 'a', text: 'photos' }, [RECEIPT_PHOTO, RECEIPT_PHOTO]),
  );

  expect(app.services.imageResizer.calls).toHaveLength(1);
});

test('an entry reports the progress of its upload', async () => {
  fakeApi.stub('POST /media', createDeferred().promise);

  await enqueuePhoto();

  await waitFor(() => expect(getEntries()[0]?.uploadProgress).toBe(0.5));
});

test('an entry whose photo cannot be read is refused and reported', async () => {
  app.services.imageTransport.appendImage = () => Promise.reject(new Error('No such file'));

  await enqueuePhoto();

  await waitForStatuses('refused');
  expect(app.services.crashReporter.errors).toHaveLength(1);
});
