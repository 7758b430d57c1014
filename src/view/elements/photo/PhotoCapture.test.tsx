import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { PermissionStatus } from '@/services';
import { createFakeServices, pressButton, renderElement, setAppState } from '@testing';

import type { PhotoFrame } from './FrameGuide';
import { PhotoCapture } from './PhotoCapture';

const TITLE = 'Front of NRC';

async function renderCapture(permission: PermissionStatus = 'granted', frame: PhotoFrame = 'card') {
  const services = createFakeServices();
  services.camera.setPermission(permission);
  const handlers = { onCapture: jest.fn(), onClose: jest.fn() };
  await renderElement(<PhotoCapture visible title={TITLE} frame={frame} {...handlers} />, {
    services,
  });
  return { services, ...handlers };
}

test('yields a photo only once it is confirmed', async () => {
  const { onCapture, onClose } = await renderCapture();

  await pressButton('Take photo');
  expect(onCapture).not.toHaveBeenCalled();
  await pressButton('Use photo');

  expect(onCapture).toHaveBeenCalledWith({ uri: expect.stringContaining('cache/back-') });
  expect(onClose).toHaveBeenCalled();
});

test('uses the front camera for a face', async () => {
  await renderCapture('granted', 'face');

  expect(await screen.findByTestId('viewfinder-front')).toBeOnTheScreen();
});

test('deletes a photo that is retaken', async () => {
  const { services } = await renderCapture();
  const deleteImage = jest.spyOn(services.fileStore, 'deleteImage');

  await pressButton('Take photo');
  await pressButton('Retake');

  expect(deleteImage).toHaveBeenCalledWith({ uri: expect.stringContaining('cache/back-') });
  expect(screen.getByTestId('viewfinder-back')).toBeOnTheScreen();
});

test('hardware back leaves the review first, then the camera', async () => {
  const { onClose } = await renderCapture();
  await pressButton('Take photo');

  await fireEventAsync(screen.getByText(TITLE), 'requestClose');
  expect(screen.getByTestId('viewfinder-back')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();

  await fireEventAsync(screen.getByText(TITLE), 'requestClose');
  expect(onClose).toHaveBeenCalled();
});

test.each(['denied', 'blocked'] as const)('a %s camera falls back to the gallery', async status => {
  const { onCapture } = await renderCapture(status);
  expect(screen.queryByTestId('viewfinder-back')).toBeNull();

  await pressButton('Choose from gallery');
  await pressButton('Use photo');

  expect(onCapture).toHaveBeenCalledWith({ uri: 'file:///gallery/photo.jpg' });
});

test('a denied camera can be requested again', async () => {
  const { services } = await renderCapture('denied');
  services.camera.setPermission('denied', 'granted');

  await pressButton('Allow camera');

  expect(await screen.findByTestId('viewfinder-back')).toBeOnTheScreen();
});

test('a blocked camera starts once it is allowed in the system settings', async () => {
  const { services } = await renderCapture('blocked');
  const openAppSettings = jest.spyOn(services.appLauncher, 'openAppSettings');

  await pressButton('Open settings');
  await act(async () => setAppState('background'));
  services.camera.setPermission('granted');
  await act(async () => setAppState('active'));

  expect(openAppSettings).toHaveBeenCalled();
  expect(await screen.findByTestId('viewfinder-back')).toBeOnTheScreen();
});

test('a camera that fails to start offers the gallery', async () => {
  await renderCapture();

  await fireEventAsync(await screen.findByTestId('viewfinder-back'), 'error', new Error('In use'));

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
});
