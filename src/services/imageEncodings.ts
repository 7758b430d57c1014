import type { ResizePreset } from './types/images';

export const MAX_UPLOAD_BYTES = 400_000;

export interface ImageEncoding {
  maxEdgePixels: number;
  quality: number;
}

/**
 * Tried in order until the JPEG fits in `MAX_UPLOAD_BYTES`. A document's quality is reduced before
 * its size, and it starts at the 1,600 pixels that the server stores.
 */
export const IMAGE_ENCODINGS: Record<ResizePreset, ImageEncoding[]> = {
  photo: [
    { maxEdgePixels: 1280, quality: 0.75 },
    { maxEdgePixels: 1024, quality: 0.6 },
    { maxEdgePixels: 720, quality: 0.5 },
  ],
  document: [
    { maxEdgePixels: 1600, quality: 0.7 },
    { maxEdgePixels: 1600, quality: 0.5 },
    { maxEdgePixels: 1280, quality: 0.4 },
    { maxEdgePixels: 900, quality: 0.4 },
  ],
};
