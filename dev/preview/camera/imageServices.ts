import axios from 'axios';

import type { FileStore, ImageResizer, ImageTransport } from '@/services';

import { loadImage, renderJpeg } from './canvas';

const MAX_EDGE_PIXELS = 1280;

export const fakeCanvasResizer: ImageResizer = {
  async resizeImage({ uri }) {
    const image = await loadImage(uri);
    const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    return {
      uri: await renderJpeg(width, height, context =>
        context.drawImage(image, 0, 0, width, height),
      ),
    };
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
  const response = await axios.get<Blob>(url, { headers, responseType: 'blob' });
  return response.data;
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
