import { useCallback, useState } from 'react';

import { toApiError, type ApiResult } from '@/shared/api/core/apiError';
import {
  resizeForUpload,
  uploadResizedImage,
  type ImageUpload,
  type UploadedMedia,
} from '@/shared/api/media';
import { useAppDispatch } from '@/shared/redux';

interface ImageUploader {
  /** Resizes and uploads one image. Never rejects. */
  uploadImage: (upload: ImageUpload) => Promise<ApiResult<UploadedMedia>>;
  /** From 0 to 1, or null while no upload is running. */
  progress: number | null;
}

/** Uploads an image at once, for an action that needs a connection. The outbox uploads its own. */
export function useImageUpload(): ImageUploader {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);

  const uploadImage = useCallback(
    async (upload: ImageUpload) => {
      setProgress(0);
      try {
        const image = await dispatch(resizeForUpload(upload));
        return await dispatch(
          uploadResizedImage({ ...upload, image }, { onUploadProgress: setProgress }),
        );
      } catch (error) {
        return { error: toApiError(error) };
      } finally {
        setProgress(null);
      }
    },
    [dispatch],
  );

  return { uploadImage, progress };
}
