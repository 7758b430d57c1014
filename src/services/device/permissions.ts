import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

import type { PermissionGate, PermissionStatus } from '../types/common';
import type { LocationPermissionStatus } from '../types/location';

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** Android reports `blocked` only from a request, so the last result is applied to later reads. */
function cacheBlockedStatus<Status extends LocationPermissionStatus>(
  gate: PermissionGate<Status>,
): PermissionGate<Status | 'blocked'> {
  let isBlocked = false;
  return {
    async getPermission() {
      const status = await gate.getPermission();
      isBlocked &&= status === 'denied';
      return isBlocked ? 'blocked' : status;
    },
    async requestPermission() {
      const status = await gate.requestPermission();
      isBlocked = status === 'blocked';
      return status;
    },
  };
}

export function createCameraPermission(): PermissionGate {
  const permission =
    Platform.OS === 'android' ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA;
  return cacheBlockedStatus({
    getPermission: async () => STATUS_BY_NATIVE_STATUS[await check(permission)],
    requestPermission: async () => STATUS_BY_NATIVE_STATUS[await request(permission)],
  });
}

export function createNotificationPermission(): PermissionGate {
  return cacheBlockedStatus({
    getPermission: async () => STATUS_BY_NATIVE_STATUS[(await checkNotifications()).status],
    requestPermission: async () =>
      STATUS_BY_NATIVE_STATUS[(await requestNotifications(['alert', 'sound'])).status],
  });
}

type PermissionQuery = typeof checkMultiple;

async function queryAndroidLocation(query: PermissionQuery): Promise<LocationPermissionStatus> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  // Android 12 and later ignore a request for the fine permission without the coarse one.
  const statuses = await query([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const fineStatus = STATUS_BY_NATIVE_STATUS[statuses[ACCESS_FINE_LOCATION]];
  const isApproximate = fineStatus !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isApproximate ? 'approximate' : fineStatus;
}

async function queryIosLocation(query: PermissionQuery): Promise<LocationPermissionStatus> {
  const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
  const statuses = await query([LOCATION_WHEN_IN_USE]);
  const status = STATUS_BY_NATIVE_STATUS[statuses[LOCATION_WHEN_IN_USE]];
  const isApproximate = status === 'granted' && (await checkLocationAccuracy()) === 'reduced';
  return isApproximate ? 'approximate' : status;
}

export function createLocationPermission(): PermissionGate<LocationPermissionStatus> {
  const queryLocation = Platform.OS === 'android' ? queryAndroidLocation : queryIosLocation;
  return cacheBlockedStatus({
    getPermission: () => queryLocation(checkMultiple),
    requestPermission: () => queryLocation(requestMultiple),
  });
}

export function isLocationAllowed(status: LocationPermissionStatus): boolean {
  return status === 'granted' || status === 'approximate';
}
