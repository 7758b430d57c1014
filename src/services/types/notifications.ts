import type { PermissionGate, Unsubscribe } from './common';

/** Every channel plays the default sound; `high` also shows a heads-up banner. */
export interface NotificationChannel {
  id: string;
  /** Shown in the system settings. */
  name: string;
  importance: 'default' | 'high';
}

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces a displayed one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Passed back when the notification is pressed. */
  data: NotificationData;
}

export interface Notifier extends PermissionGate {
  /** Creates the notification's channel if it is missing, then displays it. */
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Leaves the foreground service's notification in place. */
  cancelAllNotifications(): Promise<void>;
  /** Reports presses while the process is alive, in the foreground or the background. */
  subscribeToPress(listener: (data: NotificationData) => void): Unsubscribe;
  /** Resolves to the data of the notification whose press launched the app, or null. */
  getInitialNotification(): Promise<NotificationData | null>;
}
