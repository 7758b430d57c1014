import { useImperativeHandle, useState, type ReactElement } from 'react';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraService, ViewfinderProps } from '../types/images';
import { createCameraPermission } from './permissions';

function Viewfinder({
  ref,
  facing,
  isActive,
  isTorchOn,
  onReady,
  onError,
  style,
}: ViewfinderProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const hasTorch = useCameraDevice(facing)?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  // 5 megapixels exceed what an upload keeps, and decode into 20 MB instead of the default's 49 MB.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return { uri: `file://${filePath}` };
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      style={style}
      device={facing}
      isActive={isActive}
      outputs={[photoOutput]}
      // Setting any torch mode is an error on a camera that has no torch or is not running.
      torchMode={hasTorch && isActive && isRunning ? torchMode : undefined}
      // The orientation sensor is unreliable while the phone points down at a document.
      orientationSource="interface"
      // A TextureView, unlike the default SurfaceView, follows clipping and screen transitions.
      implementationMode="compatible"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsRunning(true);
        onReady?.();
      }}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

export const camera: CameraService = { ...createCameraPermission(), Viewfinder };
