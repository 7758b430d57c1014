import { act } from '@testing-library/react-native';

import { fakeApi, renderAppHook } from '@testing';

import { useImageUpload } from './useImageUpload';

const UPLOAD = { image: { uri: 'file:///gallery/photo.jpg' }, purpose: 'selfie' } as const;

test('uploads the resized image', async () => {
  fakeApi.stub('POST /media', { id: 'media-1' });
  const { result } = await renderAppHook(useImageUpload);

  const uploadResult = await act(() => result.current.uploadImage(UPLOAD));

  expect(uploadResult).toEqual({ data: { id: 'media-1' } });
  expect(fakeApi.getRequests('POST /media')[0]?.body).toEqual({
    purpose: 'selfie',
    file: 'file:///cache/resized-1.jpg',
  });
});

test('returns an error for an image that cannot be decoded', async () => {
  const { result, services } = await renderAppHook(useImageUpload);
  services.imageResizer.resizeImage = () => Promise.reject(new Error('Unsupported format'));

  const { error } = await act(() => result.current.uploadImage(UPLOAD));

  expect(error?.code).toBe('unexpected_error');
  expect(result.current.progress).toBeNull();
});
