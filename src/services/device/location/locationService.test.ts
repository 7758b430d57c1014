import Geolocation from '@react-native-community/geolocation';

import { createLocationService } from './locationService';

let mockPermission = 'granted';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  checkMultiple: async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, mockPermission])),
}));

const GPS_OFF_MESSAGE = 'Location not available (FusedLocationProvider/settings).';
const SIGNAL_LOST_MESSAGE = 'Location not available (FusedLocationProvider).';
const nativeWatch = Geolocation.watchPosition as jest.Mock;

function emitFix(latitude = -15.435) {
  nativeWatch.mock.lastCall[0]({
    coords: { latitude, longitude: 28.3087, accuracy: 9 },
    timestamp: 1000,
  });
}

function emitUnavailable(message: string) {
  nativeWatch.mock.lastCall[1]({ code: 2, message, PERMISSION_DENIED: 1 });
}

async function startWatching(service = createLocationService()) {
  const onPosition = jest.fn();
  const onError = jest.fn();
  const unsubscribe = service.watchPosition(onPosition, onError);
  await jest.advanceTimersByTimeAsync(0);
  return { service, onPosition, onError, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockPermission = 'granted';
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('selects Play services and keeps the library from requesting permissions', () => {
  createLocationService();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ locationProvider: 'playServices', skipPermissionRequests: true }),
  );
});

test('asks for a precise fix every 30 seconds, also while stationary', async () => {
  await startWatching();

  expect(nativeWatch.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 30_000,
    maximumAge: 30_000,
  });
});

test('subscribers share one native watch', async () => {
  const first = await startWatching();
  const second = await startWatching(first.service);

  emitFix();

  const expected = { lat: -15.435, lng: 28.3087, accuracyMeters: 9 };
  expect(nativeWatch).toHaveBeenCalledTimes(1);
  expect(first.onPosition).toHaveBeenCalledWith(expected);
  expect(second.onPosition).toHaveBeenCalledWith(expected);
});

test('throttles a provider that reports every second', async () => {
  const { onPosition } = await startWatching();

  for (let second = 0; second < 60; second += 1) {
    emitFix();
    jest.advanceTimersByTime(1000);
  }

  expect(onPosition).toHaveBeenCalledTimes(3);
});

test('keeps delivering fixes after the clock is set back', async () => {
  const { onPosition } = await startWatching();
  emitFix();

  jest.setSystemTime(Date.now() - 3_600_000);
  emitFix();

  expect(onPosition).toHaveBeenCalledTimes(2);
});

test('stops the native watch only after the last subscriber leaves', async () => {
  const first = await startWatching();
  const second = await startWatching(first.service);

  first.unsubscribe();
  await jest.advanceTimersByTimeAsync(5000);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();

  second.unsubscribe();
  await jest.advanceTimersByTimeAsync(5000);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('starts no native watch without the permission', async () => {
  mockPermission = 'denied';

  const { onError } = await startWatching();

  expect(nativeWatch).not.toHaveBeenCalled();
  expect(onError.mock.lastCall[0].code).toBe('permission_denied');
});

test('reports that the GPS is off', async () => {
  const { onError } = await startWatching();

  emitUnavailable(GPS_OFF_MESSAGE);

  expect(onError.mock.lastCall[0].code).toBe('gps_off');
});

test('does not report a lost signal as the GPS being off', async () => {
  const { onError } = await startWatching();

  emitUnavailable(SIGNAL_LOST_MESSAGE);

  expect(onError).not.toHaveBeenCalled();
});

test.each([GPS_OFF_MESSAGE, SIGNAL_LOST_MESSAGE])(
  'restarts the watch after "%s"',
  async message => {
    await startWatching();

    emitUnavailable(message);
    jest.advanceTimersByTime(30_000);

    expect(nativeWatch).toHaveBeenCalledTimes(2);
  },
);

test('does not restart a failed watch that has no subscriber', async () => {
  const { unsubscribe } = await startWatching();
  emitUnavailable(GPS_OFF_MESSAGE);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(nativeWatch).toHaveBeenCalledTimes(1);
});

test('a single position reuses the running watch', async () => {
  const { service } = await startWatching();
  emitFix(-15.4);

  await expect(service.getCurrentPosition()).resolves.toMatchObject({ lat: -15.4 });
  expect(nativeWatch).toHaveBeenCalledTimes(1);
});

test('a single position times out and releases the watch', async () => {
  const result = createLocationService()
    .getCurrentPosition({ timeoutMs: 3000 })
    .catch(error => error.code);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toBe('timeout');
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});
