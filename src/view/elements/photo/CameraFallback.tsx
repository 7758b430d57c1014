import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState, Stack } from '@/design-system';

interface CameraFallbackProps {
  cause: 'denied' | 'blocked' | 'unavailable';
  /** Prompts again, opens the system settings or restarts the camera, as `cause` requires. */
  onRecover: () => unknown;
  onOpenGallery: () => void;
}

/** Explains why the camera cannot be used, and offers the gallery instead. */
export function CameraFallback({
  cause,
  onRecover,
  onOpenGallery,
}: CameraFallbackProps): ReactNode {
  const { t } = useTranslation('verification');

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="camera"
          title={t(`capture.${cause}.title`)}
          message={t(`capture.${cause}.message`)}
        />
      </ScrollView>
      <Stack gap="sm">
        <Button label={t('capture.openGallery')} icon={Images} onPress={onOpenGallery} />
        <Button label={t(`capture.${cause}.action`)} variant="secondary" onPress={onRecover} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
