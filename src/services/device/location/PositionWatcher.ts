import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import { LocationError } from '../../LocationError';
import type { Unsubscribe } from '../../types/common';
import type { Position } from '../../types/location';

const UPDATE_INTERVAL_MS = 30_000;

/** iOS and phones without Play services ignore `interval`. The margin absorbs delivery jitter. */
const MIN_UPDATE_INTERVAL_MS = 25_000;

/** Android starts a watch asynchronously; clearing it before then would leave the GPS running. */
const STOP_DELAY_MS = 2000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // The default of 100 metres would silence a stationary phone.
  distanceFilter: 0,
  interval: UPDATE_INTERVAL_MS,
  fastestInterval: MIN_UPDATE_INTERVAL_MS,
  maximumAge: UPDATE_INTERVAL_MS,
};

/** One error code covers both a lost signal and disabled providers; only the message differs. */
const GPS_OFF_MESSAGE =
  /FusedLocationProvider\/settings|No location provider available|services disabled/;

export interface PositionSubscriber {
  onPosition: (position: Position) => void;
  onError: (error: LocationError) => void;
}

/** Shares one native watch, because the library applies only the first watch's options. */
export class PositionWatcher {
  private readonly subscribers = new Set<PositionSubscriber>();
  private watchId: number | null = null;
  private latestFix: { position: Position; receivedAt: number } | null = null;
  private hasFailed = false;
  private restartTimer?: ReturnType<typeof setTimeout>;
  private stopTimer?: ReturnType<typeof setTimeout>;

  /** The caller must hold a location permission: without one the native watch throws. */
  subscribe(subscriber: PositionSubscriber): Unsubscribe {
    clearTimeout(this.stopTimer);
    this.subscribers.add(subscriber);
    if (this.watchId === null || this.hasFailed) {
      this.restartWatch();
    } else if (this.latestFix && this.hasFixWithin(UPDATE_INTERVAL_MS)) {
      subscriber.onPosition(this.latestFix.position);
    }
    return () => {
      if (this.subscribers.delete(subscriber) && this.subscribers.size === 0) {
        this.stopTimer = setTimeout(() => this.stopWatch(), STOP_DELAY_MS);
      }
    };
  }

  private restartWatch(): void {
    this.stopWatch();
    this.watchId = Geolocation.watchPosition(this.handleFix, this.handleError, WATCH_OPTIONS);
  }

  private stopWatch(): void {
    if (this.watchId !== null) {
      Geolocation.clearWatch(this.watchId);
    }
    this.watchId = null;
    this.latestFix = null;
    this.clearFailure();
  }

  private clearFailure(): void {
    this.hasFailed = false;
    clearTimeout(this.restartTimer);
  }

  private hasFixWithin(durationMs: number): boolean {
    // The absolute value keeps fixes flowing after the user sets the phone's clock back.
    return this.latestFix !== null && Math.abs(Date.now() - this.latestFix.receivedAt) < durationMs;
  }

  private handleFix = ({ coords }: GeolocationResponse): void => {
    this.clearFailure();
    if (this.hasFixWithin(MIN_UPDATE_INTERVAL_MS)) {
      return;
    }
    const position = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy,
    };
    this.latestFix = { position, receivedAt: Date.now() };
    [...this.subscribers].forEach(subscriber => subscriber.onPosition(position));
  };

  private handleError = ({ code, message, PERMISSION_DENIED }: GeolocationError): void => {
    // A watch started with the GPS off never recovers, and switching the GPS off during a watch is
    // reported as a lost signal. A restart checks the setting again, which resolves both cases.
    if (!this.hasFailed) {
      this.hasFailed = true;
      this.restartTimer = setTimeout(() => this.restartWatch(), UPDATE_INTERVAL_MS);
    }
    if (code === PERMISSION_DENIED) {
      this.emitError(new LocationError('permission_denied', message));
    } else if (GPS_OFF_MESSAGE.test(message)) {
      this.emitError(new LocationError('gps_off', message));
    }
  };

  private emitError(error: LocationError): void {
    [...this.subscribers].forEach(subscriber => subscriber.onError(error));
  }
}
