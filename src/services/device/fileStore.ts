import { nanoid } from '@reduxjs/toolkit';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../types/images';

/** Matches what the camera, the photo picker and the resizer leave in the cache directory. */
const TEMPORARY_IMAGE_NAME = /^ImageManipulator$|\.(jpe?g|png|webp|hei[cf])$/i;

function getUploadDirectory(): Directory {
  return new Directory(Paths.document, 'uploads');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const fileStore: FileStore = {
  async saveImage({ uri }) {
    const directory = getUploadDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, `${nanoid()}.jpg`);
    await new File(uri).copy(destination);
    return { uri: destination.uri };
  },

  locateImage: ({ uri }) => ({ uri: new File(getUploadDirectory(), Paths.basename(uri)).uri }),

  async deleteImage({ uri }) {
    deleteIfPresent(new File(uri));
  },

  async clear() {
    deleteIfPresent(getUploadDirectory());
    Paths.cache
      .list()
      .filter(entry => TEMPORARY_IMAGE_NAME.test(entry.name))
      .forEach(deleteIfPresent);
  },
};
