import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageResizer, ResizePreset } from '../types/images';

const MAX_UPLOAD_BYTES = 400_000;

interface Encoding {
  maxEdgePixels: number;
  quality: number;
}

/** Tried in order until the file fits. A document gives up quality before it gives up pixels. */
const ENCODINGS: Record<ResizePreset, Encoding[]> = {
  photo: [
    { maxEdgePixels: 1280, quality: 0.75 },
    { maxEdgePixels: 1024, quality: 0.6 },
    { maxEdgePixels: 720, quality: 0.5 },
  ],
  document: [
    { maxEdgePixels: 2000, quality: 0.7 },
    { maxEdgePixels: 2000, quality: 0.5 },
    { maxEdgePixels: 1600, quality: 0.5 },
    { maxEdgePixels: 1280, quality: 0.4 },
    { maxEdgePixels: 900, quality: 0.4 },
  ],
};

async function encodeJpeg(source: ImageRef, { maxEdgePixels, quality }: Encoding): Promise<File> {
  const scale = Math.min(1, maxEdgePixels / Math.max(source.width, source.height));
  const context = ImageManipulator.manipulate(source);
  const resized = await context.resize({ width: Math.round(source.width * scale) }).renderAsync();
  try {
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return new File(uri);
  } finally {
    resized.release();
    context.release();
  }
}

export const imageResizer: ImageResizer = {
  async resizeImage(image, preset) {
    // Decoding applies the EXIF orientation, so `source` has the upright width and height.
    const context = ImageManipulator.manipulate(image.uri);
    const source = await context.renderAsync();
    try {
      for (const encoding of ENCODINGS[preset]) {
        const file = await encodeJpeg(source, encoding);
        if (file.size <= MAX_UPLOAD_BYTES) {
          return { uri: file.uri };
        }
        file.delete();
      }
      throw new Error(`No encoding of preset=${preset} fits in ${MAX_UPLOAD_BYTES} bytes`);
    } finally {
      source.release();
      context.release();
    }
  },
};
