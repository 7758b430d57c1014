import { act, waitFor } from '@testing-library/react-native';
import { fakeApi, fakeSocket, renderAppHook, setConnected } from '@testing';

import { enqueueReadMark } from '@/shared/api/chat/actions';
import { buildMessage } from '@/shared/api/chat/chat.fixtures';

import { useOrderUnreadCount, useRoleUnreadCount } from './useUnreadMessages';

function stubUnreadCount(unreadCount: number) {
  fakeApi.stub('GET /chat/unread', {
    items: [
      { orderId: 'order-1', role: 'customer', unreadCount, lastSequence: unreadCount },
      { orderId: 'order-2', role: 'customer', unreadCount: 1, lastSequence: 1 },
      { orderId: 'order-3', role: 'shopper', unreadCount: 7, lastSequence: 7 },
    ],
  });
}

async function renderCounts() {
  stubUnreadCount(2);
  const app = await renderAppHook(() => [useOrderUnreadCount('order-1'), useRoleUnreadCount()]);
  await waitFor(() => expect(app.result.current).toEqual([2, 3]));
  return app;
}

test("a new message raises the order's count and the role's", async () => {
  const { result } = await renderCounts();
  stubUnreadCount(3);

  await fakeSocket.emitToApp('message:new', buildMessage(3));

  await waitFor(() => expect(result.current).toEqual([3, 4]));
});

test('a read mark clears the count while it is still queued', async () => {
  const { result, services, store } = await renderCounts();
  await setConnected(services, false);

  await act(async () => store.dispatch(enqueueReadMark({ orderId: 'order-1', sequence: 2 })));

  expect(result.current).toEqual([0, 1]);
});
