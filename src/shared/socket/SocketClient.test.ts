import type { UnknownAction } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';

import { startEchoServer, type EchoServer } from './echoServer.fixtures';
import { CONNECT_TIMEOUT_MS, SocketClient } from './SocketClient';
import { socketConnected, socketEventReceived, socketRejected } from './socketEvents';

jest.mock('socket.io-client', () => jest.requireActual('socket.io-client'));

const TYPING = socketEventReceived({ name: 'typing', payload: { orderId: 'a' } });

let server: EchoServer;
let client: SocketClient;
let actions: UnknownAction[];

/** Waits for `action`, then returns and clears everything dispatched so far. */
async function waitForAction(action: UnknownAction) {
  await waitFor(() => expect(actions).toContainEqual(action));
  return actions.splice(0);
}

const hasRoom = (orderId: string) => server.io.sockets.adapter.rooms.has(`order:${orderId}`);

beforeEach(async () => {
  server = await startEchoServer();
  actions = [];
  client = new SocketClient(
    { apiUrl: `http://127.0.0.1:${server.port}`, socketTransports: ['websocket'] },
    action => actions.push(action),
  );
});

afterEach(async () => {
  client.disconnect();
  await server.io.close();
  jest.useRealTimers();
});

test('connects once per token, with the Authorization header', async () => {
  client.connect('first');
  client.connect('first');
  await waitForAction(socketConnected());
  client.connect('second');
  await waitForAction(socketConnected());

  expect(server.authorizations).toEqual(['Bearer first', 'Bearer second']);
  await waitFor(() => expect(server.io.sockets.sockets.size).toBe(1));
});

test('stays in a room until its last subscriber leaves', async () => {
  const unsubscribeFirst = client.subscribeToOrder('a');
  const unsubscribeSecond = client.subscribeToOrder('a');
  client.connect('token');
  await waitForAction(socketConnected());

  unsubscribeFirst();
  client.emitTyping('a');
  expect(await waitForAction(TYPING)).toEqual([TYPING]);

  unsubscribeSecond();
  await waitFor(() => expect(hasRoom('a')).toBe(false));
});

test('reconnects and rejoins after the server restarts', async () => {
  client.subscribeToOrder('a');
  client.connect('token');
  await waitForAction(socketConnected());

  await server.io.close();
  server = await startEchoServer(server.port);

  await waitFor(() => expect(hasRoom('a')).toBe(true));
  expect(actions).toEqual([socketConnected()]);
});

test('reports a disconnection by the server and reconnects', async () => {
  client.connect('token');
  await waitForAction(socketConnected());

  server.io.disconnectSockets();

  expect(await waitForAction(socketConnected())).toEqual([socketRejected(), socketConnected()]);
});

test('keeps trying after the server refuses the connection', async () => {
  server.authentication = 'refuse';
  client.connect('token');
  await waitForAction(socketRejected());

  server.authentication = 'accept';

  await waitForAction(socketConnected());
  expect(server.io.sockets.sockets.size).toBe(1);
});

test('tries again if the server never answers the connection', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  server.authentication = 'ignore';
  client.connect('token');
  await waitFor(() => expect(server.authorizations).toHaveLength(1));

  server.authentication = 'accept';
  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  await waitForAction(socketConnected());
  expect(server.authorizations).toHaveLength(2);
});

test('disconnect closes the connection', async () => {
  client.connect('token');
  await waitForAction(socketConnected());

  client.disconnect();

  await waitFor(() => expect(server.io.sockets.sockets.size).toBe(0));
  expect(actions).toEqual([]);
});
