import { Image } from 'expo-image';

import type { ImageTransport } from '../types/images';

export const imageTransport: ImageTransport = {
  async appendImage(formData, fieldName, { uri }) {
    // Android refuses a file part without `type`.
    formData.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' });
  },

  async getPrivateSource(url, token) {
    return { uri: url, headers: { Authorization: `Bearer ${token}` } };
  },

  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
