import {
  LocationError,
  type Coordinates,
  type ForegroundNotification,
  type ForegroundService,
  type ForegroundTask,
  type LocationPermissionStatus,
  type LocationService,
  type Position,
} from '@/services';

import { Emitter } from './Emitter';
import { FakePermissionGate } from './FakePermissionGate';

export const KABWATA: Coordinates = { lat: -15.435, lng: 28.3087 };

export class FakeLocation
  extends FakePermissionGate<LocationPermissionStatus>
  implements LocationService
{
  coordinates = KABWATA;
  isGpsEnabled = true;
  private readonly readings = new Emitter<Position | LocationError>();

  get watcherCount(): number {
    return this.readings.listenerCount;
  }

  setPosition(coordinates: Coordinates): void {
    this.coordinates = coordinates;
    this.emitPosition();
  }

  setGpsEnabled(isEnabled: boolean): void {
    this.isGpsEnabled = isEnabled;
    this.emitPosition();
  }

  /** Sends watchers a fix, or the reason that there is none, as a phone does every 30 seconds. */
  emitPosition(): void {
    this.readings.emit(this.readPosition());
  }

  watchPosition: LocationService['watchPosition'] = (onPosition, onError) => {
    let isSubscribed = true;
    const handleReading = (reading: Position | LocationError): void =>
      reading instanceof LocationError ? onError(reading) : onPosition(reading);
    const unsubscribe = this.readings.subscribe(handleReading);
    Promise.resolve().then(() => isSubscribed && handleReading(this.readPosition()));
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  };

  getCurrentPosition: LocationService['getCurrentPosition'] = async () => {
    const reading = this.readPosition();
    if (reading instanceof LocationError) {
      throw reading;
    }
    return reading;
  };

  private readPosition(): Position | LocationError {
    if (this.permission === 'denied' || this.permission === 'blocked') {
      return new LocationError('permission_denied');
    }
    if (!this.isGpsEnabled) {
      return new LocationError('gps_off');
    }
    const accuracyMeters = this.permission === 'approximate' ? 2000 : 12;
    return { ...this.coordinates, accuracyMeters };
  }
}

export class FakeForegroundService implements ForegroundService {
  readonly runningTasks = new Map<ForegroundTask, ForegroundNotification>();

  start = async (task: ForegroundTask, notification: ForegroundNotification): Promise<void> => {
    this.runningTasks.set(task, notification);
  };

  stop = async (task: ForegroundTask): Promise<void> => {
    this.runningTasks.delete(task);
  };
}
