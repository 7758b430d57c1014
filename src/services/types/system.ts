import type { Unsubscribe } from './common';
import type { Coordinates } from './location';

/** Every date is a calendar date formatted as `yyyy-MM-dd`, with no time zone. */
export interface DatePickerProps {
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export interface ShareSheet {
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareText(content: { title: string; message: string }): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs opened while the app is running. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Opens other apps. Each method rejects if no installed app handles the request. */
export interface AppLauncher {
  /** This app's page in the system settings, where a blocked permission is granted. */
  openAppSettings(): Promise<void>;
  /** The system page with the GPS switch. */
  openLocationSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
  openMapsApp(coordinates: Coordinates): Promise<void>;
  openDialer(phone: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface PowerManager {
  /** In lower case, such as `tecno`, `itel` or `samsung`. */
  brand: string;
  /** True if the system may suspend this app to save battery. */
  isBatteryOptimizationEnabled(): Promise<boolean>;
}

export interface CrashReporter {
  /** Reports the error's type and stack. Its message, which may hold personal data, is omitted. */
  recordError(error: Error): void;
}
