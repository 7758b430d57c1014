import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from 'react-native-vision-camera';

import type { ViewfinderHandle } from '../types/images';
import { camera } from './camera';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: (position: string) => ({ hasTorch: position === 'back' }),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }) }),
}));

function getCameraProps() {
  return jest.mocked(Camera).mock.lastCall?.[0];
}

test('a captured photo has a file URI', async () => {
  const ref = createRef<ViewfinderHandle>();
  render(<camera.Viewfinder ref={ref} facing="back" isActive />);

  expect(await ref.current?.capturePhoto()).toEqual({ uri: 'file:///cache/photo.jpg' });
});

test.each([
  ['back', 'on'],
  ['front', undefined],
] as const)('the running %s camera gets torchMode=%s', (facing, expected) => {
  render(<camera.Viewfinder facing={facing} isActive isTorchOn />);

  act(() => getCameraProps()?.onStarted?.());

  expect(getCameraProps()?.torchMode).toBe(expected);
});
