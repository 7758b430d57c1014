import type {
  AppLauncher,
  Clipboard,
  Connectivity,
  Coordinates,
  CrashReporter,
  DeepLinks,
  PowerManager,
  ShareSheet,
} from '@/services';

import { Emitter } from './Emitter';

export class FakeConnectivity implements Connectivity {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }

  subscribe: Connectivity['subscribe'] = listener => {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  };
}

export class FakeDeepLinks implements DeepLinks {
  initialUrl: string | null = null;
  private readonly urls = new Emitter<string>();

  subscribe = this.urls.subscribe;

  openUrl(url: string): void {
    this.urls.emit(url);
  }

  getInitialUrl = async (): Promise<string | null> => this.initialUrl;
}

/** Records the text that the app hands to other apps. */
class TextRecorder {
  /** Oldest first. */
  readonly history: string[] = [];
  readonly events = new Emitter<string>();

  protected recordText(text: string): void {
    this.history.push(text);
    this.events.emit(text);
  }
}

export class FakeShareSheet extends TextRecorder implements ShareSheet {
  shareText: ShareSheet['shareText'] = async ({ message }) => this.recordText(message);
}

export class FakeClipboard extends TextRecorder implements Clipboard {
  copyText = (text: string): void => this.recordText(text);
}

/** Records each request as a URL, such as `settings:battery` or `tel:+260971234567`. */
export class FakeAppLauncher extends TextRecorder implements AppLauncher {
  openUrl = async (url: string): Promise<void> => this.recordText(url);
  openAppSettings = (): Promise<void> => this.openUrl('settings:app');
  openLocationSettings = (): Promise<void> => this.openUrl('settings:location');
  openNotificationSettings = (): Promise<void> => this.openUrl('settings:notifications');
  openBatterySettings = (): Promise<void> => this.openUrl('settings:battery');
  openMapsApp = ({ lat, lng }: Coordinates): Promise<void> => this.openUrl(`geo:${lat},${lng}`);
  openDialer = (phone: string): Promise<void> => this.openUrl(`tel:${phone}`);
}

export class FakePowerManager implements PowerManager {
  brand = 'tecno';
  isOptimized = true;

  isBatteryOptimizationEnabled = async (): Promise<boolean> => this.isOptimized;
}

export class FakeCrashReporter implements CrashReporter {
  readonly errors: Error[] = [];

  recordError = (error: Error): void => {
    this.errors.push(error);
  };
}
