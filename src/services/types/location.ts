import type { LocationError } from '../LocationError';
import type { PermissionGate, PermissionStatus, Unsubscribe } from './common';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyMeters: number;
}

/** `approximate` is a coarse-only grant; requesting again offers the upgrade to precise. */
export type LocationPermissionStatus = PermissionStatus | 'approximate';

export interface LocationService extends PermissionGate<LocationPermissionStatus> {
  /**
   * Subscribes to the one native watcher, which runs while it has a subscriber. `onPosition`
   * receives the first available fix and then one about every 30 seconds, also while stationary.
   */
  watchPosition(
    onPosition: (position: Position) => void,
    onError: (error: LocationError) => void,
  ): Unsubscribe;
  /** Never prompts. Rejects with a `LocationError`. `timeoutMs` defaults to 15,000. */
  getCurrentPosition(options?: { timeoutMs?: number }): Promise<Position>;
}

/** `locationSharing` is for shoppers and delivery agents; `orderAlerts` is for open stores. */
export type ForegroundTask = 'locationSharing' | 'orderAlerts';

export interface ForegroundNotification {
  title: string;
  body: string;
  /** Name of the notification's category in the system settings. */
  channelName: string;
}

/** Keeps timers, the socket and location running with the screen off while any task is started. */
export interface ForegroundService {
  /**
   * A call from the background takes effect when the app is next visible. `locationSharing` rejects
   * with a `LocationError` without the permission. Starting a running task updates its notification.
   */
  start(task: ForegroundTask, notification: ForegroundNotification): Promise<void>;
  /** Does nothing if `task` is not running. */
  stop(task: ForegroundTask): Promise<void>;
}
