import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

import type {
  CameraService,
  FileStore,
  Gallery,
  ImageResizer,
  ImageTransport,
  LocalImage,
  ResizePreset,
  ViewfinderProps,
} from '@/services';

import { FakePermissionGate } from './FakePermissionGate';

let captureCount = 0;

function FakeViewfinder({ ref, facing, onReady, style }: ViewfinderProps): ReactElement {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      captureCount += 1;
      return { uri: `file:///cache/${facing}-${captureCount}.jpg` };
    },
  }));
  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    reportReady();
  }, []);
  return <View testID={`viewfinder-${facing}`} style={style} />;
}

export class FakeCamera extends FakePermissionGate implements CameraService {
  constructor(readonly Viewfinder: CameraService['Viewfinder'] = FakeViewfinder) {
    super();
  }
}

export class FakeGallery implements Gallery {
  /** What the user picks. An empty list stands for cancelling. */
  selection: LocalImage[] = [{ uri: 'file:///gallery/photo.jpg' }];

  pickImages: Gallery['pickImages'] = async ({ maxCount }) => this.selection.slice(0, maxCount);
}

export class FakeImageResizer implements ImageResizer {
  readonly calls: { image: LocalImage; preset: ResizePreset }[] = [];

  resizeImage: ImageResizer['resizeImage'] = async (image, preset) => {
    this.calls.push({ image, preset });
    return { uri: `file:///cache/resized-${this.calls.length}.jpg` };
  };
}

export class FakeFileStore implements FileStore {
  readonly savedUris = new Set<string>();
  private saveCount = 0;

  saveImage: FileStore['saveImage'] = async () => {
    this.saveCount += 1;
    const uri = `file:///documents/upload-${this.saveCount}.jpg`;
    this.savedUris.add(uri);
    return { uri };
  };

  locateImage: FileStore['locateImage'] = image => image;

  deleteImage: FileStore['deleteImage'] = async image => {
    this.savedUris.delete(image.uri);
  };

  clear = async (): Promise<void> => this.savedUris.clear();
}

export class FakeImageTransport implements ImageTransport {
  cacheClearCount = 0;

  appendImage: ImageTransport['appendImage'] = async (formData, fieldName, image) => {
    formData.append(fieldName, image.uri);
  };

  getPrivateSource: ImageTransport['getPrivateSource'] = async (url, token) => ({
    uri: url,
    headers: { Authorization: `Bearer ${token}` },
  });

  clearCache = async (): Promise<void> => {
    this.cacheClearCount += 1;
  };
}
