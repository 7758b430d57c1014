import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import { LocationError } from '../../LocationError';
import type {
  ForegroundNotification,
  ForegroundService,
  ForegroundTask,
} from '../../types/location';
import { enableIosBackgroundLocation } from '../location/locationService';
import { createLocationPermission, isLocationAllowed } from '../permissions';
import { ANDROID_APPEARANCE } from './appearance';

/** Identifies both the channel and the notification. Notifee runs one service for all tasks. */
const SERVICE_ID = 'foreground-service';

const SERVICE_TYPES: Record<ForegroundTask, AndroidForegroundServiceType> = {
  locationSharing: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  orderAlerts: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
};

function createAndroidService(): ForegroundService {
  const locationPermission = createLocationPermission();
  const tasks = new Map<ForegroundTask, ForegroundNotification>();
  let runningTypes: AndroidForegroundServiceType[] = [];
  let hasDeferredUpdate = false;
  let finishHeadlessTask: (() => void) | undefined;
  let lastOperation = Promise.resolve();

  /** Runs operations one at a time, so that a stop cannot overtake the start before it. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function stopService(): Promise<void> {
    runningTypes = [];
    finishHeadlessTask?.();
    await notifee.stopForegroundService();
    // The notification outlives a service that Android had already stopped.
    await notifee.cancelDisplayedNotification(SERVICE_ID);
  }

  async function updateService(): Promise<void> {
    const notification = tasks.get('locationSharing') ?? tasks.get('orderAlerts');
    hasDeferredUpdate = false;
    if (!notification) {
      await stopService();
      return;
    }
    await notifee.createChannel({
      id: SERVICE_ID,
      name: notification.channelName,
      importance: AndroidImportance.LOW,
    });
    // Notifee does not notice when Android stops the service. Starting it with the same types then
    // skips `startForeground`, which ends the process, so new text is a plain notification update.
    const types = [...tasks.keys()].map(task => SERVICE_TYPES[task]).sort((a, b) => a - b);
    const isStartNeeded = types.join() !== runningTypes.join();
    // Starting from the background throws inside the native service, which also ends the process.
    if (isStartNeeded && AppState.currentState !== 'active') {
      hasDeferredUpdate = true;
      return;
    }
    await notifee.displayNotification({
      id: SERVICE_ID,
      title: notification.title,
      body: notification.body,
      android: {
        ...ANDROID_APPEARANCE,
        channelId: SERVICE_ID,
        asForegroundService: isStartNeeded,
        foregroundServiceTypes: types,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
      },
    });
    runningTypes = types;
  }

  // JavaScript timers run in the background only while this promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishHeadlessTask = resolve;
      }),
  );
  AppState.addEventListener('change', state => {
    if (state === 'active' && hasDeferredUpdate) {
      enqueueOperation(updateService);
    }
  });

  return {
    start: (task, notification) =>
      enqueueOperation(async () => {
        // Android 14 and later end the process if a location service lacks the permission.
        if (
          task === 'locationSharing' &&
          !isLocationAllowed(await locationPermission.getPermission())
        ) {
          throw new LocationError('permission_denied');
        }
        tasks.set(task, notification);
        await updateService();
      }),
    stop: task =>
      enqueueOperation(async () => {
        if (tasks.delete(task)) {
          await updateService();
        }
      }),
  };
}

/** iOS has no foreground service. The app runs in the background while a position watch does. */
const iosService: ForegroundService = {
  async start(task) {
    if (task === 'locationSharing') {
      enableIosBackgroundLocation();
    }
  },
  async stop() {},
};

export function createForegroundService(): ForegroundService {
  return Platform.OS === 'android' ? createAndroidService() : iosService;
}
