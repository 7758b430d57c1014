import NetInfo from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('NetInfo isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });

  expect(listener).toHaveBeenCalledWith(expected);
});
