import type { PermissionStatus } from '@/services';

import { KABWATA, type FakeServices } from '../fakes';
import { DEVICE_STORAGE_KEY, type DeviceState } from './PreviewHandle';

const DEFAULT_STATE: DeviceState = {
  position: KABWATA,
  isGpsEnabled: true,
  isConnected: true,
  isMapAvailable: true,
  isHeadless: false,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  notificationPermission: 'granted',
};

export function loadDeviceState(): DeviceState {
  return { ...DEFAULT_STATE, ...JSON.parse(sessionStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}') };
}

export function saveDeviceState(changes: Partial<DeviceState>): void {
  sessionStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify({ ...loadDeviceState(), ...changes }));
}

/** Returns the current status and the result of the next request. */
function expandPermission<Status extends string>(
  setting: Status | 'prompt',
): [Status | PermissionStatus, Status | PermissionStatus] {
  return setting === 'prompt' ? ['denied', 'granted'] : [setting, setting];
}

export function applyDeviceState(fakes: FakeServices, changes: Partial<DeviceState>): void {
  if (changes.locationPermission) {
    fakes.location.setPermission(...expandPermission(changes.locationPermission));
  }
  if (changes.cameraPermission) {
    fakes.camera.setPermission(...expandPermission(changes.cameraPermission));
  }
  if (changes.notificationPermission) {
    fakes.notifier.setPermission(...expandPermission(changes.notificationPermission));
  }
  if (changes.position) {
    fakes.location.setPosition(changes.position);
  }
  if (changes.isGpsEnabled !== undefined) {
    fakes.location.setGpsEnabled(changes.isGpsEnabled);
  }
  if (changes.isConnected !== undefined) {
    fakes.connectivity.setConnected(changes.isConnected && navigator.onLine);
  }
  if (changes.isMapAvailable !== undefined) {
    fakes.map.isAvailable = changes.isMapAvailable;
  }
  if (
    changes.locationPermission ||
    changes.cameraPermission ||
    changes.notificationPermission ||
    changes.isGpsEnabled
  ) {
    // On a phone these change in Settings, after which AppState reports that the app is active.
    document.dispatchEvent(new Event('visibilitychange'));
  }
}
