import { fakeSocket, renderAppHook } from '@testing';

import { useOrderRoom } from './useOrderRoom';

test('joins the room on mount and leaves it on unmount', async () => {
  const { unmount } = await renderAppHook(() => useOrderRoom('a'));
  await unmount();

  expect(fakeSocket.clientEvents).toEqual([
    { name: 'order:join', payload: { orderId: 'a' } },
    { name: 'order:leave', payload: { orderId: 'a' } },
  ]);
});
