import { waitFor } from '@testing-library/react-native';
import {
  createDeferred,
  createErrorResponse,
  fakeApi,
  fakeSocket,
  killApp,
  startTestStore,
  type TestApp,
} from '@testing';

import { buildMessage, buildMessages, LIST_ROUTE, ORDER_ID, stubThread } from './chat.fixtures';
import { RETAINED_MESSAGE_COUNT } from './thread';
import { fetchOlderPage, getThread, selectThread } from './threadQuery';

function fetchThread({ store }: TestApp) {
  return store.dispatch(getThread.initiate(ORDER_ID, { forceRefetch: true, subscribe: false }));
}

async function startWithThread(messageCount: number) {
  stubThread(buildMessages(messageCount));
  const app = await startTestStore();
  await fetchThread(app);
  return app;
}

function listSequences({ store }: TestApp) {
  return selectThread(store.getState(), ORDER_ID)?.messages.map(({ sequence }) => sequence);
}

function buildRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

test('a thread of 2,000 messages opens with one request for the newest 20', async () => {
  const app = await startWithThread(2000);

  expect(listSequences(app)).toEqual(buildRange(1981, 2000));
  expect(fakeApi.getRequests(LIST_ROUTE)).toHaveLength(1);
});

test('a catch-up fetches every missed page', async () => {
  const app = await startWithThread(3);
  stubThread(buildMessages(140));

  await fetchThread(app);

  await waitFor(() => expect(listSequences(app)).toEqual(buildRange(1, 140)));
});

test('an event that is delivered twice adds one message and needs no request', async () => {
  const app = await startWithThread(1);

  await fakeSocket.emitToApp('message:new', buildMessage(2));
  await fakeSocket.emitToApp('message:new', buildMessage(2));

  expect(listSequences(app)).toEqual([1, 2]);
  expect(fakeApi.getRequests(LIST_ROUTE)).toHaveLength(1);
});

test('an event after a gap fetches the missing messages', async () => {
  const app = await startWithThread(1);
  stubThread(buildMessages(4));

  await fakeSocket.emitToApp('message:new', buildMessage(4));

  await waitFor(() => expect(listSequences(app)).toEqual([1, 2, 3, 4]));
});

test('an event that overtakes the first page is kept', async () => {
  const response = createDeferred();
  fakeApi.stub(LIST_ROUTE, response.promise);
  const app = await startTestStore();
  fetchThread(app);

  await fakeSocket.emitToApp('message:new', buildMessage(2));
  response.resolve({ items: [buildMessage(1)], firstSequence: 1, lastSequence: 1, readMarks: [] });

  await waitFor(() => expect(listSequences(app)).toEqual([1, 2]));
});

test('only the newest messages are stored for offline reading', async () => {
  const app = await startWithThread(100);
  await app.store.dispatch(fetchOlderPage(ORDER_ID, 81));
  expect(listSequences(app)).toEqual(buildRange(31, 100));
  app.services.connectivity.setConnected(false);

  const restartedApp = await startTestStore({ services: await killApp(app) });

  expect(listSequences(restartedApp)).toEqual(buildRange(101 - RETAINED_MESSAGE_COUNT, 100));
});

test('the thread of an order that was lost while offline is erased', async () => {
  const app = await startWithThread(2);
  fakeApi.stub(LIST_ROUTE, createErrorResponse(404, 'order_not_found'));

  await fetchThread(app);

  expect(listSequences(app)).toBeUndefined();
});
