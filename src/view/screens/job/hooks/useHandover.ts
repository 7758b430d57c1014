import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImageUpload } from '@/hooks/useImageUpload';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import type { LocalImage } from '@/services';
import { api, type ApiError } from '@/shared/api';
import { translateError } from '@/shared/i18n';

export const COURIER_CODE_LENGTH = 6;

interface HandoverPhoto {
  image: LocalImage;
  /** Set once uploaded, so that another attempt does not upload the photo again. */
  mediaId?: string;
}

interface Handover {
  code: string;
  changeCode: (code: string) => void;
  photoUrl: string | undefined;
  changePhoto: (image: LocalImage) => void;
  uploadProgress: number | null;
  errors: { code?: string; photo?: string; form?: string };
  submitHandover: () => Promise<void>;
}

export function useHandover(orderId: string): Handover {
  const { t } = useTranslation('job');
  const { uploadImage, progress } = useImageUpload();
  const { run: handOverOrder } = useOnlineAction(api.endpoints.handOverOrder);
  const [code, setCode] = useState('');
  const [photo, setPhoto] = useState<HandoverPhoto | null>(null);
  const [errors, setErrors] = useState<Handover['errors']>({});

  function showApiError(error: ApiError): void {
    setErrors({ [error.fields?.courierCode ? 'code' : 'form']: translateError(error) });
  }

  async function uploadPhoto(image: LocalImage): Promise<string | undefined> {
    const { data: media, error } = await uploadImage({ image, purpose: 'handover_photo' });
    if (error) {
      showApiError(error);
    }
    setPhoto({ image, mediaId: media?.id });
    return media?.id;
  }

  async function submitHandover(): Promise<void> {
    const isCodeComplete = code.length === COURIER_CODE_LENGTH;
    setErrors({
      code: isCodeComplete ? undefined : t('codeIncomplete', { length: COURIER_CODE_LENGTH }),
      photo: photo ? undefined : t('photoRequired'),
    });
    if (!isCodeComplete || photo === null) {
      return;
    }
    const photoId = photo.mediaId ?? (await uploadPhoto(photo.image));
    if (photoId === undefined) {
      return;
    }
    const { error } = await handOverOrder({ orderId, body: { courierCode: code, photoId } });
    if (error) {
      showApiError(error);
    }
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    setErrors(current => ({ ...current, code: undefined }));
  }

  function changePhoto(image: LocalImage): void {
    setPhoto({ image });
    setErrors(current => ({ ...current, photo: undefined }));
  }

  return {
    code,
    changeCode,
    photoUrl: photo?.image.uri,
    changePhoto,
    uploadProgress: progress,
    errors,
    submitHandover,
  };
}
