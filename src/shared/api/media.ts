import type { LocalImage } from '@/services';
import type { AppThunk } from '@/shared/redux/types';

import type { ApiResult } from './core/apiError';
import { sendRequest, type ApiRequest } from './core/sendRequest';
import type { UploadMediaApiArg, UploadMediaApiResponse } from './generated';

/** A 400 KB image takes about 100 seconds at 32 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

export type MediaPurpose = UploadMediaApiArg['body']['purpose'];
export type UploadedMedia = UploadMediaApiResponse;

export interface ImageUpload {
  image: LocalImage;
  purpose: MediaPurpose;
}

const DOCUMENT_PURPOSES: MediaPurpose[] = ['nrc_photo', 'receipt'];

export function resizeForUpload({ image, purpose }: ImageUpload): AppThunk<Promise<LocalImage>> {
  const preset = DOCUMENT_PURPOSES.includes(purpose) ? 'document' : 'photo';
  return (_dispatch, _getState, { services }) => services.imageResizer.resizeImage(image, preset);
}

/** Uploads an image from `resizeForUpload`. The generated endpoint would send it as JSON. */
export function uploadResizedImage(
  { image, purpose }: ImageUpload,
  options: Pick<ApiRequest, 'headers' | 'onUploadProgress'>,
): AppThunk<Promise<ApiResult<UploadedMedia>>> {
  return async (dispatch, _getState, { services }) => {
    const body = new FormData();
    body.append('purpose', purpose);
    await services.imageTransport.appendImage(body, 'file', image);
    return dispatch(
      sendRequest<UploadedMedia>({
        url: '/media',
        method: 'POST',
        body,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        ...options,
      }),
    );
  };
}
