import type { DeviceServices } from '../types/DeviceServices';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { fileStore } from './fileStore';
import { gallery } from './gallery';
import { imageResizer } from './imageResizer';
import { imageTransport } from './imageTransport';
import { secureStore, tokenStore } from './keychain';
import { appLauncher, deepLinks } from './linking';
import { createLocationService } from './location/locationService';
import { MarkerMap } from './map/MarkerMap';
import { PinPickerMap } from './map/PinPickerMap';
import { createForegroundService } from './notifee/foregroundService';
import { createNotifier } from './notifee/notifier';
import { powerManager } from './notifee/powerManager';
import { shareSheet } from './shareSheet';
import { storage } from './storage';

/** Registers the native libraries' process-wide handlers, so call it once. */
export function createDeviceServices(): DeviceServices {
  return {
    crashReporter: createCrashReporter(),
    location: createLocationService(),
    foregroundService: createForegroundService(),
    notifier: createNotifier(),
    map: {
      isAvailable: Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
      MarkerMap,
      PinPickerMap,
    },
    storage,
    secureStore,
    tokenStore,
    camera,
    gallery,
    imageResizer,
    fileStore,
    imageTransport,
    shareSheet,
    clipboard,
    connectivity,
    deepLinks,
    appLauncher,
    powerManager,
    DatePicker,
  };
}
