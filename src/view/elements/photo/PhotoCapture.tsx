import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  createThemedStyles,
  IconButton,
  OverlayHost,
  radii,
  Row,
  showToast,
  spacing,
  Stack,
  Text,
  ThemeProvider,
  usePendingAction,
} from '@/design-system';
import { useDeviceServices, type LocalImage } from '@/services';

import { RemoteImage } from '../RemoteImage';
import { CameraFallback } from './CameraFallback';
import { CameraStage } from './CameraStage';
import type { PhotoFrame } from './FrameGuide';
import { useCameraPermission } from './useCameraPermission';

export interface PhotoCaptureProps {
  visible: boolean;
  /** Names the subject, such as "Front of your NRC". */
  title: string;
  /** One sentence of advice below the viewfinder. */
  hint?: string;
  /** An outline over the viewfinder. `face` also selects the front camera. */
  frame?: PhotoFrame;
  /** Receives the confirmed photo at its original size. `onClose` is called after it. */
  onCapture: (image: LocalImage) => void;
  onClose: () => void;
}

/** A full-screen camera with review, retake and the gallery as a fallback. Always dark. */
export function PhotoCapture({ visible, ...modalProps }: PhotoCaptureProps): ReactNode {
  return visible ? (
    <ThemeProvider preference="dark">
      <CaptureModal {...modalProps} />
    </ThemeProvider>
  ) : null;
}

function CaptureModal({
  title,
  hint,
  frame,
  onCapture,
  onClose,
}: Omit<PhotoCaptureProps, 'visible'>): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { appLauncher, fileStore, gallery } = useDeviceServices();
  const { permission, requestPermission } = useCameraPermission();
  const [photo, setPhoto] = useState<LocalImage>();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const [openGallery] = usePendingAction(() =>
    gallery.pickImages({ maxCount: 1 }).then(
      ([image]) => setPhoto(image),
      () => showToast(t('capture.galleryFailed'), 'danger'),
    ),
  );

  // An unused photo may show an identity document. A gallery photo is a copy in the app's cache.
  function discardPhoto(): void {
    if (photo) {
      fileStore.deleteImage(photo);
      setPhoto(undefined);
    }
  }

  function cancelCapture(): void {
    discardPhoto();
    onClose();
  }

  function confirmPhoto(image: LocalImage): void {
    onCapture(image);
    onClose();
  }

  function renderCamera(): ReactNode {
    if (permission === null) {
      return null;
    }
    if (permission === 'granted' && !hasCameraFailed) {
      return (
        <CameraStage
          frame={frame}
          hint={hint}
          onCapture={setPhoto}
          onOpenGallery={openGallery}
          onError={() => setHasCameraFailed(true)}
        />
      );
    }
    const cause = permission === 'granted' ? 'unavailable' : permission;
    const recoveries = {
      denied: requestPermission,
      blocked: () => appLauncher.openAppSettings(),
      unavailable: () => setHasCameraFailed(false),
    };
    return (
      <CameraFallback cause={cause} onRecover={recoveries[cause]} onOpenGallery={openGallery} />
    );
  }

  function renderReview(image: LocalImage): ReactNode {
    return (
      <>
        <RemoteImage
          url={image.uri}
          access="sensitive"
          contentFit="contain"
          accessibilityLabel={t('capture.preview')}
          style={styles.preview}
        />
        <Text color="textSecondary" align="center">
          {t(`capture.review.${frame ?? 'photo'}`)}
        </Text>
        <Row>
          <Button label={t('capture.retake')} variant="secondary" flex onPress={discardPhoto} />
          <Button label={t('capture.usePhoto')} flex onPress={() => confirmPhoto(image)} />
        </Row>
      </>
    );
  }

  return (
    <Modal
      aria-label={title}
      onRequestClose={photo ? discardPhoto : onClose}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View style={[styles.window, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Stack gap="lg" flex style={styles.content}>
          <Row>
            <Text role="heading" variant="heading" flex>
              {title}
            </Text>
            <IconButton icon={X} label={t('common:actions.close')} round onPress={cancelCapture} />
          </Row>
          {photo ? renderReview(photo) : renderCamera()}
        </Stack>
      </View>
      <OverlayHost />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.black },
  content: { padding: spacing.lg },
  preview: { flex: 1, borderRadius: radii.floating },
}));
