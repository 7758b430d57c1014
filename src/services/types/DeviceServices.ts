import type { ComponentType } from 'react';

import type { CameraService, FileStore, Gallery, ImageResizer, ImageTransport } from './images';
import type { ForegroundService, LocationService } from './location';
import type { MapService } from './map';
import type { Notifier } from './notifications';
import type { KeyValueStorage, SecureStore, TokenStore } from './storage';
import type {
  AppLauncher,
  Clipboard,
  Connectivity,
  CrashReporter,
  DatePickerProps,
  DeepLinks,
  PowerManager,
  ShareSheet,
} from './system';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface DeviceServices {
  storage: KeyValueStorage;
  secureStore: SecureStore;
  tokenStore: TokenStore;
  location: LocationService;
  foregroundService: ForegroundService;
  camera: CameraService;
  gallery: Gallery;
  imageResizer: ImageResizer;
  fileStore: FileStore;
  imageTransport: ImageTransport;
  map: MapService;
  notifier: Notifier;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  connectivity: Connectivity;
  deepLinks: DeepLinks;
  appLauncher: AppLauncher;
  powerManager: PowerManager;
  crashReporter: CrashReporter;
  /** A modal date dialog that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
