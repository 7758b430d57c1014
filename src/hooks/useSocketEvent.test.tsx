import { screen } from '@testing-library/react-native';
import { memo } from 'react';

import { buildUser, fakeSocket, renderAppHook, renderElement } from '@testing';

import { useSocketEvent } from './useSocketEvent';

test('receives events until the component unmounts', async () => {
  const handler = jest.fn();
  const { unmount } = await renderAppHook(() => useSocketEvent('account:updated', handler));

  await fakeSocket.emitToApp('account:updated', buildUser());
  await unmount();
  await fakeSocket.emitToApp('account:updated', buildUser());

  expect(handler.mock.calls).toEqual([[buildUser()]]);
});

test('calls the latest handler of a memoized component', async () => {
  const Listener = memo(({ handler }: { handler: () => void }) => {
    useSocketEvent('account:updated', handler);
    return null;
  });
  const latestHandler = jest.fn();
  await renderElement(<Listener handler={jest.fn()} />);
  await screen.rerenderAsync(<Listener handler={latestHandler} />);

  await fakeSocket.emitToApp('account:updated', buildUser());

  expect(latestHandler).toHaveBeenCalledTimes(1);
});
