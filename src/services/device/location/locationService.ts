import Geolocation from '@react-native-community/geolocation';

import { LocationError } from '../../LocationError';
import type { Unsubscribe } from '../../types/common';
import type { LocationService, Position } from '../../types/location';
import { createLocationPermission, isLocationAllowed } from '../permissions';
import { PositionWatcher } from './PositionWatcher';

const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * The library's iOS code ignores `enableBackgroundLocationUpdates`, and enables background updates
 * only as part of requesting the `always` authorisation level.
 */
export function enableIosBackgroundLocation(): void {
  Geolocation.requestAuthorization();
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    // The library's own request reports an approximate-only grant as success.
    skipPermissionRequests: true,
    locationProvider: 'playServices',
    authorizationLevel: 'always',
  });
  const permission = createLocationPermission();
  const watcher = new PositionWatcher();

  const watchPosition: LocationService['watchPosition'] = (onPosition, onError) => {
    let isCancelled = false;
    const subscription = permission.getPermission().then(status => {
      if (isCancelled) {
        return null;
      }
      if (!isLocationAllowed(status)) {
        onError(new LocationError('permission_denied'));
        return null;
      }
      return watcher.subscribe({ onPosition, onError });
    });
    return () => {
      isCancelled = true;
      subscription.then(unsubscribe => unsubscribe?.());
    };
  };

  // Under Play services the library's getCurrentPosition ignores `timeout`, and overlapping calls crash.
  async function getCurrentPosition({ timeoutMs = DEFAULT_TIMEOUT_MS } = {}): Promise<Position> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: Unsubscribe | undefined;
    try {
      return await new Promise<Position>((resolve, reject) => {
        unsubscribe = watchPosition(resolve, reject);
        timer = setTimeout(
          () => reject(new LocationError('timeout', `No fix within timeoutMs=${timeoutMs}`)),
          timeoutMs,
        );
      });
    } finally {
      clearTimeout(timer);
      unsubscribe?.();
    }
  }

  return { ...permission, watchPosition, getCurrentPosition };
}
