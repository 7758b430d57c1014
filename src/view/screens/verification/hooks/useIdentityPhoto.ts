import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeviceServices, type LocalImage } from '@/services';
import { resizeForUpload, uploadResizedImage } from '@/shared/api/media';
import { translateError } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/redux';

import type { PhotoName } from '../draft';
import type { DraftStore } from './useApplicationDraft';

interface IdentityPhoto {
  url: string | undefined;
  /** From 0 to 1, or null while no upload is running. */
  progress: number | null;
  errorMessage: string | undefined;
  setImage: (image: LocalImage) => Promise<void>;
  retryUpload: () => void;
}

/** Uploads the draft's photo `name` whenever there is a connection, then deletes its local file. */
export function useIdentityPhoto(
  name: PhotoName,
  { draft, updateDraft }: DraftStore,
): IdentityPhoto {
  const { t } = useTranslation('verification');
  const dispatch = useAppDispatch();
  const { fileStore } = useDeviceServices();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { pendingImage, media } = draft[name] ?? {};
  const purpose = name === 'selfie' ? 'selfie' : 'nrc_photo';
  const imageToUpload = isOnline && !errorMessage ? pendingImage : undefined;

  // Clearing the error restarts the upload, so a restored connection retries it.
  useEffect(() => setErrorMessage(undefined), [isOnline]);

  useEffect(() => {
    let isCurrent = true;

    async function uploadImage(image: LocalImage): Promise<void> {
      setProgress(0);
      const { data, error } = await dispatch(
        uploadResizedImage({ image, purpose }, { onUploadProgress: setProgress }),
      );
      if (isCurrent && error) {
        setErrorMessage(translateError(error));
      } else if (isCurrent) {
        updateDraft({ [name]: { media: data } });
        await fileStore.deleteImage(image);
      }
    }

    if (imageToUpload) {
      uploadImage(imageToUpload).catch(() => setErrorMessage(t('photos.unreadable')));
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, fileStore, imageToUpload, name, purpose, t, updateDraft]);

  async function setImage(image: LocalImage): Promise<void> {
    try {
      const resizedImage = await dispatch(resizeForUpload({ image, purpose }));
      updateDraft({ [name]: { pendingImage: await fileStore.saveImage(resizedImage) } });
      setErrorMessage(undefined);
      const obsoleteImages = [image, resizedImage, ...(pendingImage ? [pendingImage] : [])];
      await Promise.all(obsoleteImages.map(obsoleteImage => fileStore.deleteImage(obsoleteImage)));
    } catch {
      setErrorMessage(t('photos.unreadable'));
    }
  }

  return {
    url: pendingImage?.uri ?? media?.url,
    progress: imageToUpload ? progress : null,
    errorMessage,
    setImage,
    retryUpload: () => setErrorMessage(undefined),
  };
}
