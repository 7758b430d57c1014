import type { FileStore, ImageResizer, ImageTransport } from '@/services';
import { IMAGE_ENCODINGS, MAX_UPLOAD_BYTES } from '@/services/imageEncodings';

import { loadImage, renderJpeg, type Painter } from './canvas';

export const fakeCanvasResizer: ImageResizer = {
  async resizeImage(image, preset) {
    const source = await loadImage(image.uri);
    for (const { maxEdgePixels, quality } of IMAGE_ENCODINGS[preset]) {
      const scale = Math.min(1, maxEdgePixels / Math.max(source.width, source.height));
      const width = Math.round(source.width * scale);
      const height = Math.round(source.height * scale);
      const drawSource: Painter = context => context.drawImage(source, 0, 0, width, height);
      const uri = await renderJpeg(width, height, drawSource, quality);
      if ((await fetchBlob(uri)).size <= MAX_UPLOAD_BYTES) {
        return { uri };
      }
    }
    throw new Error(`No encoding of preset=${preset} fits in ${MAX_UPLOAD_BYTES} bytes`);
  },
};

/** A resized image is a data URL, which lasts as long as the record that holds it. */
export const fakeDataUrlStore: FileStore = {
  saveImage: async image => image,
  locateImage: image => image,
  deleteImage: async () => {},
  clear: async () => {},
};

const objectUrls = new Map<string, string>();

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`Download failed: url=${url}, status=${response.status}`);
  }
  return response.blob();
}

/** A browser uploads Blobs, and cannot add a header to an image element's request. */
export const fakeBlobTransport: ImageTransport = {
  async appendImage(formData, fieldName, image) {
    formData.append(fieldName, await fetchBlob(image.uri), 'photo.jpg');
  },

  async getPrivateSource(url, token) {
    const uri =
      objectUrls.get(url) ??
      URL.createObjectURL(await fetchBlob(url, { Authorization: `Bearer ${token}` }));
    objectUrls.set(url, uri);
    return { uri };
  },

  async clearCache() {
    objectUrls.forEach(uri => URL.revokeObjectURL(uri));
    objectUrls.clear();
  },
};
