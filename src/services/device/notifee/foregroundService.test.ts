import notifee from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { checkMultiple, PERMISSIONS } from 'react-native-permissions';

import { createForegroundService } from './foregroundService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({}));

// Values of Android's ServiceInfo.FOREGROUND_SERVICE_TYPE_* constants.
const TYPE_LOCATION = 8;
const TYPE_SPECIAL_USE = 0x40000000;
const NOTIFICATION = { title: 'You are online', body: 'Sharing location', channelName: 'Working' };

function getLastNotification() {
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('location sharing runs as a service of the location type', async () => {
  await createForegroundService().start('locationSharing', NOTIFICATION);

  expect(getLastNotification()?.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [TYPE_LOCATION],
    pressAction: { id: 'default' },
  });
});

test('two tasks share one notification that declares both types', async () => {
  const service = createForegroundService();
  await service.start('locationSharing', NOTIFICATION);
  const id = getLastNotification()?.id;

  await service.start('orderAlerts', NOTIFICATION);

  expect(getLastNotification()).toMatchObject({
    id,
    android: { foregroundServiceTypes: [TYPE_LOCATION, TYPE_SPECIAL_USE] },
  });
});

test('new text for a running task is shown without a second start', async () => {
  const service = createForegroundService();
  await service.start('locationSharing', NOTIFICATION);
  AppState.currentState = 'background';

  await service.start('locationSharing', { ...NOTIFICATION, title: 'On a job' });

  expect(getLastNotification()).toMatchObject({
    title: 'On a job',
    android: { asForegroundService: false },
  });
});

test('a stopped task starts the service again', async () => {
  const service = createForegroundService();
  await service.start('locationSharing', NOTIFICATION);
  await service.stop('locationSharing');

  await service.start('locationSharing', NOTIFICATION);

  expect(getLastNotification()?.android?.asForegroundService).toBe(true);
});

test('stopping one task keeps the service running for the other', async () => {
  const service = createForegroundService();
  await service.start('locationSharing', NOTIFICATION);
  await service.start('orderAlerts', NOTIFICATION);

  await service.stop('locationSharing');

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  expect(getLastNotification()?.android?.foregroundServiceTypes).toEqual([TYPE_SPECIAL_USE]);
});

test('the headless task stays pending until the last task stops', async () => {
  const service = createForegroundService();
  const onFinish = jest.fn();
  jest.mocked(notifee.registerForegroundService).mock.lastCall?.[0]({}).then(onFinish);
  await service.start('locationSharing', NOTIFICATION);
  expect(onFinish).not.toHaveBeenCalled();

  await service.stop('locationSharing');

  expect(onFinish).toHaveBeenCalled();
});

test('a stop does not overtake the start before it', async () => {
  const service = createForegroundService();

  await Promise.all([
    service.start('locationSharing', NOTIFICATION),
    service.stop('locationSharing'),
  ]);

  const [startOrder] = jest.mocked(notifee.displayNotification).mock.invocationCallOrder;
  const [stopOrder] = jest.mocked(notifee.stopForegroundService).mock.invocationCallOrder;
  expect(stopOrder).toBeGreaterThan(startOrder!);
});

test('a start in the background waits until the app is visible', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  AppState.currentState = 'background';
  await createForegroundService().start('locationSharing', NOTIFICATION);
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  addListener.mock.lastCall?.[1]('active');

  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
});

test('location sharing is refused without the location permission', async () => {
  (checkMultiple as jest.Mock).mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied',
  });

  const result = createForegroundService().start('locationSharing', NOTIFICATION);

  await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
