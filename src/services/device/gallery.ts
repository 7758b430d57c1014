import { launchImageLibrary } from 'react-native-image-picker';

import type { Gallery } from '../types/images';

export const gallery: Gallery = {
  async pickImages({ maxCount }) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`Photo picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
    }
    // Pickers before Android 13 do not enforce `selectionLimit`.
    return assets.flatMap(({ uri }) => (uri ? [{ uri }] : [])).slice(0, maxCount);
  },
};
