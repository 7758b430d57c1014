import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createDeferred,
  createErrorResponse,
  fakeApi,
  fakeSocket,
  killApp,
  renderScreen,
  setAppState,
  type FakeServices,
} from '@testing';

import type { Order } from '@/shared/api';
import {
  buildMessage,
  buildMessages,
  LIST_ROUTE,
  ORDER_ID,
  READ_ROUTE,
  SEND_ROUTE,
  stubThread,
} from '@/shared/api/chat/chat.fixtures';
import { buildOrder, buildPublicUser } from '@/shared/api/orders.fixtures';
import * as dates from '@/shared/utils/dates';

import { ChatScreen } from './ChatScreen';

function stubOrder(overrides: Partial<Order> = {}) {
  const order = buildOrder({ status: 'shopping', shopper: buildPublicUser(), ...overrides });
  fakeApi.stub('GET /orders/:id', order);
}

async function openChat(services?: FakeServices) {
  const app = await renderScreen(ChatScreen, { params: { orderId: ORDER_ID }, services });
  await screen.findByText('Message 1');
  return app;
}

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function sendMessage(text: string) {
  typeMessage(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send message' }));
}

beforeEach(() => {
  stubOrder();
  stubThread(buildMessages(2));
});

test('a message is marked sending, then sent, then read', async () => {
  await openChat();

  sendMessage(' Zikomo ');
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  await screen.findByLabelText('Sent');
  const mark = { orderId: ORDER_ID, userId: 'shopper-1', firstSequence: 1, readSequence: 3 };
  await fakeSocket.emitToApp('message:read', mark);

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  expect(fakeApi.getRequestBodies(SEND_ROUTE)).toMatchObject([{ text: 'Zikomo' }]);
});

test('a message whose event arrives before its response shows once', async () => {
  fakeApi.stub(SEND_ROUTE, createDeferred().promise);
  await openChat();
  sendMessage('Is it fresh?');
  await waitFor(() => expect(fakeApi.getRequestBodies(SEND_ROUTE)).toHaveLength(1));

  const message = buildMessage(3, {
    senderId: 'user-1',
    ...fakeApi.getRequestBodies(SEND_ROUTE)[0],
  });
  await fakeSocket.emitToApp('message:new', message);

  await screen.findByLabelText('Sent');
  expect(screen.getAllByText('Is it fresh?')).toHaveLength(1);
});

test('the thread, a queued message and the draft survive a restart with no network', async () => {
  const app = await openChat();
  act(() => app.services.connectivity.setConnected(false));
  sendMessage('Is it fresh?');
  typeMessage('And also');

  await openChat(await killApp(app));

  expect(screen.getByText('Is it fresh?')).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('And also');
});

test('a refused message shows the reason and can be retried', async () => {
  fakeApi.stub(SEND_ROUTE, createErrorResponse(409, 'chat_has_no_recipient'));
  await openChat();
  sendMessage('Hello?');
  await screen.findByText(/Nobody else is on this order/);

  stubThread(buildMessages(2));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('a draft over 2,000 characters is kept and cannot be sent', async () => {
  await openChat();

  typeMessage('🍅'.repeat(2001));

  expect(screen.getByText(/Too long by 1 character\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test('a new message renders only its own bubble', async () => {
  await openChat();
  await screen.findByText('Mutale B.');
  const formatTime = jest.spyOn(dates, 'formatTime');

  await fakeSocket.emitToApp('message:new', buildMessage(3));
  await waitFor(() => expect(fakeApi.getRequestBodies(READ_ROUTE)).toContainEqual({ sequence: 3 }));

  // Each render of a bubble formats its time once.
  expect(formatTime.mock.calls).toEqual([[buildMessage(3).sentAt]]);
});

test('a message received in the background is marked read only on return', async () => {
  await openChat();
  await waitFor(() => expect(fakeApi.getRequestBodies(READ_ROUTE)).toEqual([{ sequence: 2 }]));
  await setAppState('background');
  await fakeSocket.emitToApp('message:new', buildMessage(3));
  await screen.findByText('Message 3');
  expect(fakeApi.getRequestBodies(READ_ROUTE)).toHaveLength(1);

  await setAppState('active');

  await waitFor(() =>
    expect(fakeApi.getRequestBodies(READ_ROUTE)).toEqual([{ sequence: 2 }, { sequence: 3 }]),
  );
});

test('returning to the foreground fetches missed messages', async () => {
  await openChat();
  await setAppState('background');
  stubThread(buildMessages(4));

  await setAppState('active');

  expect(await screen.findByText('Message 4')).toBeOnTheScreen();
});

test("the typing indicator ends with the typist's message", async () => {
  await openChat();

  await fakeSocket.emitToApp('typing', { orderId: ORDER_ID, userId: 'shopper-1' });
  await screen.findByText('Typing…');
  await fakeSocket.emitToApp('message:new', buildMessage(3));

  expect(screen.queryByText('Typing…')).toBeNull();
});

test('a burst of keystrokes emits one typing event', async () => {
  await openChat();

  ['H', 'He', 'Hey'].forEach(typeMessage);

  expect(fakeSocket.clientEvents.filter(({ name }) => name === 'typing')).toHaveLength(1);
});

test.each<[Partial<Order>, string]>([
  [{}, 'How much?'],
  [{ status: 'delivering' }, 'How far are you?'],
  [{ parties: ['shopper'] }, 'It’s out of stock'],
  [{ parties: ['vendor'] }, 'We’re packing it now'],
  [{ parties: ['courier', 'delivery_agent'] }, 'I’m on my way'],
])('the order %j offers the quick reply "%s"', async (overrides, text) => {
  stubOrder(overrides);
  await openChat();

  fireEvent.press(await screen.findByRole('button', { name: text }));

  await waitFor(() => expect(fakeApi.getRequestBodies(SEND_ROUTE)).toMatchObject([{ text }]));
});

test('a double tap on a quick reply queues it once', async () => {
  const { store } = await openChat();
  const button = await screen.findByRole('button', { name: 'How much?' });

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(store.getState().outbox.entries).toEqual([]));
  expect(fakeApi.getRequestBodies(SEND_ROUTE)).toHaveLength(1);
});

test('a read-only chat has no composer', async () => {
  stubThread(buildMessages(2), { readOnlyAt: '2026-03-05T08:00:00Z' });

  await openChat();

  expect(screen.getByText(/You can still read it/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test("an order from the user's own store says why nobody can be messaged", async () => {
  stubOrder({ shopper: null, vendor: buildPublicUser(), parties: ['customer', 'vendor'] });

  await openChat();

  expect(await screen.findByText(/from your own store/)).toBeOnTheScreen();
});

test('losing the order removes its messages from the screen', async () => {
  await openChat();
  fakeApi.stub(LIST_ROUTE, createErrorResponse(404, 'order_not_found'));

  await fakeSocket.emitToApp('order:removed', { orderId: ORDER_ID });

  expect(await screen.findByText('You are no longer on this order')).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).toBeNull();
});
