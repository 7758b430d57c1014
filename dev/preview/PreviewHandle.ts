// The contract between the preview and its drivers: the side panel and Playwright.
// It has no imports, so that Node can load it.

/** sessionStorage key of the session token. Set it before the page loads to start signed in. */
export const TOKEN_STORAGE_KEY = 'session:token';

/** sessionStorage key of a JSON `Partial<DeviceState>` that is applied before the app starts. */
export const DEVICE_STORAGE_KEY = 'preview:device';

/** `prompt` reads as denied until the app requests it, and is then granted. */
export type PermissionSetting = 'granted' | 'prompt' | 'denied' | 'blocked';

export type SampleName =
  | 'receipt'
  | 'nrcFront'
  | 'nrcBack'
  | 'selfie'
  | 'goods'
  | 'tomatoes'
  | 'bread'
  | 'fish'
  | 'storefront';

export interface DeviceState {
  position: { lat: number; lng: number };
  isGpsEnabled: boolean;
  /** What the app is told. Playwright's `context.setOffline` also cuts the requests. */
  isConnected: boolean;
  /** Read when a screen renders. */
  isMapAvailable: boolean;
  /** Read at launch. The store starts without the screens; see `HeadlessHandle`. */
  isHeadless: boolean;
  locationPermission: PermissionSetting | 'approximate';
  cameraPermission: PermissionSetting;
  notificationPermission: PermissionSetting;
}

/** What the app has handed to the system since the page loaded, oldest first. */
export interface DeviceActivity {
  sharedTexts: string[];
  notifications: { id: string; title: string; body: string }[];
  foregroundTasks: string[];
}

export interface PreviewHandle {
  /** The changes survive a reload of the tab. */
  updateDevice(changes: Partial<DeviceState>): void;
  /** Fixes what the camera sees. By default it picks a sample from the text around it. */
  setCameraSample(name: SampleName | null): void;
  /** Makes the gallery return these without its dialog; [] cancels, null restores the dialog. */
  setGallerySelection(names: SampleName[] | null): void;
  openDeepLink(url: string): void;
  pressNotification(id: string): void;
  getActivity(): DeviceActivity;
}

/** Drives the app's store while no screen is rendered, as behind an Android foreground service. */
export interface HeadlessHandle {
  /** Keeps the order's chat current, as its screen would. */
  subscribeToThread(orderId: string): Promise<void>;
  queueMessages(orderId: string, texts: string[]): void;
  renderScreens(): void;
}

declare global {
  interface Window {
    tumakoPreview: PreviewHandle;
    tumakoHeadless: HeadlessHandle;
  }
}
