import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { IMAGE_ENCODINGS, MAX_UPLOAD_BYTES, type ImageEncoding } from '../imageEncodings';
import type { ImageResizer } from '../types/images';

async function encodeJpeg(
  source: ImageRef,
  { maxEdgePixels, quality }: ImageEncoding,
): Promise<File> {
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
      for (const encoding of IMAGE_ENCODINGS[preset]) {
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
