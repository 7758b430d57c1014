import type { DeviceServices } from '@/services';

import { FakeNotifier } from './FakeNotifier';
import {
  FakeCamera,
  FakeFileStore,
  FakeGallery,
  FakeImageResizer,
  FakeImageTransport,
} from './images';
import { FakeForegroundService, FakeLocation } from './location';
import { FakeStorage, FakeTokenStore } from './storage';
import {
  FakeAppLauncher,
  FakeClipboard,
  FakeConnectivity,
  FakeCrashReporter,
  FakeDeepLinks,
  FakePowerManager,
  FakeShareSheet,
} from './system';
import { FakeDatePicker, FakeMap } from './views';

export { KABWATA } from './location';

export interface FakeServices extends DeviceServices {
  storage: FakeStorage;
  secureStore: FakeStorage;
  location: FakeLocation;
  foregroundService: FakeForegroundService;
  camera: FakeCamera;
  gallery: FakeGallery;
  imageResizer: FakeImageResizer;
  fileStore: FakeFileStore;
  imageTransport: FakeImageTransport;
  map: FakeMap;
  notifier: FakeNotifier;
  shareSheet: FakeShareSheet;
  clipboard: FakeClipboard;
  connectivity: FakeConnectivity;
  deepLinks: FakeDeepLinks;
  appLauncher: FakeAppLauncher;
  powerManager: FakePowerManager;
  crashReporter: FakeCrashReporter;
}

/** In-memory services without DOM access: connected, in Kabwata, with every permission granted. */
export function createFakeServices(): FakeServices {
  return {
    storage: new FakeStorage(),
    secureStore: new FakeStorage(),
    tokenStore: new FakeTokenStore(),
    location: new FakeLocation(),
    foregroundService: new FakeForegroundService(),
    camera: new FakeCamera(),
    gallery: new FakeGallery(),
    imageResizer: new FakeImageResizer(),
    fileStore: new FakeFileStore(),
    imageTransport: new FakeImageTransport(),
    map: new FakeMap(),
    notifier: new FakeNotifier(),
    shareSheet: new FakeShareSheet(),
    clipboard: new FakeClipboard(),
    connectivity: new FakeConnectivity(),
    deepLinks: new FakeDeepLinks(),
    appLauncher: new FakeAppLauncher(),
    powerManager: new FakePowerManager(),
    crashReporter: new FakeCrashReporter(),
    DatePicker: FakeDatePicker,
  };
}
