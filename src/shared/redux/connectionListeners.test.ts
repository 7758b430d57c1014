import { fakeSocket, setAppState, startTestStore } from '@testing';

import { signOut } from './sessionLifecycle';

test('the socket is open only while there is a network', async () => {
  const { services } = await startTestStore();

  services.connectivity.setConnected(false);
  expect(fakeSocket.getConnectionCount()).toBe(0);

  services.connectivity.setConnected(true);
  expect(fakeSocket.getConnectionCount()).toBe(1);
});

test('the socket stays open in the background', async () => {
  await startTestStore();

  await setAppState('background');

  expect(fakeSocket.getConnectionCount()).toBe(1);
});

test('sign-out closes the socket', async () => {
  const { store } = await startTestStore();

  await store.dispatch(signOut());

  expect(fakeSocket.getConnectionCount()).toBe(0);
});
