import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionGate } from './common';

/** An image on this device. Serialisable, and usable as the `source` of an image component. */
export interface LocalImage {
  uri: string;
}

export type CameraFacing = 'front' | 'back';

export interface ViewfinderHandle {
  capturePhoto(): Promise<LocalImage>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  facing: CameraFacing;
  /** Pass false while the screen is unfocused or the app is in the background. */
  isActive: boolean;
  isTorchOn?: boolean;
  /** Called once `capturePhoto` can be used. */
  onReady?: () => void;
  /** Called if the device has no such camera or the session fails. */
  onError?: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService extends PermissionGate {
  /** The live preview, without controls. Mount it only while the permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Gallery {
  /** Opens the system photo picker, which needs no permission. Resolves to [] if cancelled. */
  pickImages(options: { maxCount: number }): Promise<LocalImage[]>;
}

/** `document` (receipts, NRC) keeps more pixels than `photo`, so that small print stays legible. */
export type ResizePreset = 'photo' | 'document';

export interface ImageResizer {
  /** Writes an upright JPEG of at most 400 KB to the cache, which the system may purge. */
  resizeImage(image: LocalImage, preset: ResizePreset): Promise<LocalImage>;
}

/** App-private storage that survives a restart, for images that wait to be uploaded. */
export interface FileStore {
  /** Resolves to the durable copy. */
  saveImage(image: LocalImage): Promise<LocalImage>;
  /** Returns the current URI of a saved image. iOS moves the app's directory on each update. */
  locateImage(image: LocalImage): LocalImage;
  /** Does nothing if the image is already deleted. */
  deleteImage(image: LocalImage): Promise<void>;
  clear(): Promise<void>;
}

export interface RemoteImageSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface ImageTransport {
  /** Appends a JPEG from `ImageResizer` or `FileStore` to `formData` as a file part. */
  appendImage(formData: FormData, fieldName: string, image: LocalImage): Promise<void>;
  /** Resolves to an image source for the absolute `url`, authorised by the session `token`. */
  getPrivateSource(url: string, token: string): Promise<RemoteImageSource>;
  /** Empties the memory and disk caches of downloaded images. */
  clearCache(): Promise<void>;
}
