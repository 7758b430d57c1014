import { buildUser, fakeSocket, renderAppHook } from '@testing';

import { useSocketEvent } from './useSocketEvent';

test('receives events until the component unmounts', async () => {
  const handler = jest.fn();
  const { unmount } = await renderAppHook(() => useSocketEvent('account:updated', handler));

  await fakeSocket.emitToApp('account:updated', buildUser());
  await unmount();
  await fakeSocket.emitToApp('account:updated', buildUser());

  expect(handler.mock.calls).toEqual([[buildUser()]]);
});
