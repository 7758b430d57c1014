import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createThemedStyles,
  IconButton,
  radii,
  Row,
  showToast,
  spacing,
  Text,
  Touchable,
  usePendingAction,
} from '@/design-system';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useDeviceServices, type LocalImage, type ViewfinderHandle } from '@/services';

import { FrameGuide, type PhotoFrame } from './FrameGuide';

const SIDE_BUTTON_SIZE = 52;

interface CameraStageProps {
  frame?: PhotoFrame;
  hint?: string;
  onCapture: (image: LocalImage) => void;
  onOpenGallery: () => void;
  onError: () => void;
}

/** The live viewfinder and its controls. Requires the camera permission. */
export function CameraStage({
  frame,
  hint,
  onCapture,
  onOpenGallery,
  onError,
}: CameraStageProps): ReactNode {
  const { t } = useTranslation('verification');
  const styles = useStyles();
  const { Viewfinder } = useDeviceServices().camera;
  const isForeground = useIsForeground();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const facing = frame === 'face' ? 'front' : 'back';

  const [capturePhoto, isCapturing] = usePendingAction(() =>
    viewfinderRef.current
      ?.capturePhoto()
      .then(onCapture, () => showToast(t('capture.captureFailed'), 'danger')),
  );
  const isShutterDisabled = !isReady || isCapturing;

  return (
    <>
      <View style={styles.viewfinder}>
        <Viewfinder
          ref={viewfinderRef}
          facing={facing}
          isActive={isForeground}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        {frame && <FrameGuide frame={frame} />}
      </View>
      {hint ? (
        <Text color="textSecondary" align="center">
          {hint}
        </Text>
      ) : null}
      <Row justify="space-around">
        <IconButton
          icon={Images}
          label={t('capture.openGallery')}
          size={SIDE_BUTTON_SIZE}
          round
          onPress={onOpenGallery}
        />
        <Touchable
          aria-label={t('capture.takePhoto')}
          disabled={isShutterDisabled}
          onPress={capturePhoto}
          style={[styles.shutter, isShutterDisabled && styles.disabled]}
        >
          <View style={styles.shutterFill} />
        </Touchable>
        <View style={styles.torchSlot}>
          {facing === 'back' && (
            <IconButton
              icon={isTorchOn ? Flashlight : FlashlightOff}
              label={t(isTorchOn ? 'capture.torchOff' : 'capture.torchOn')}
              variant={isTorchOn ? 'primary' : 'neutral'}
              size={SIDE_BUTTON_SIZE}
              round
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.floating,
    backgroundColor: colors.card,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.gold,
  },
  shutterFill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.white },
  disabled: { opacity: 0.4 },
  torchSlot: { width: SIDE_BUTTON_SIZE },
}));
