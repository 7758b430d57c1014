import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  createThemedStyles,
  FieldMessage,
  IconButton,
  Illustration,
  ProgressBar,
  radii,
  spacing,
  Stack,
  Text,
  Touchable,
  type IllustrationName,
} from '@/design-system';
import type { LocalImage } from '@/services';

import { RemoteImage } from '../RemoteImage';
import type { PhotoFrame } from './FrameGuide';
import { PhotoCapture } from './PhotoCapture';

const FRAME_ILLUSTRATIONS: Record<PhotoFrame, IllustrationName> = {
  card: 'idCard',
  face: 'selfie',
  receipt: 'receipt',
};

export interface PhotoFieldProps {
  /** Shown above the tile and as the camera's title. */
  label: string;
  /** A media path from the API, or the URI of a photo on this device. */
  url: string | null | undefined;
  onChange: (image: LocalImage) => void;
  /** Adds a remove button to a filled tile. */
  onRemove?: () => void;
  frame?: PhotoFrame;
  /** Advice shown below the viewfinder. */
  captureHint?: string;
  access?: 'public' | 'private' | 'sensitive';
  /** Upload progress from 0 to 1. The tile is disabled while it is a number. */
  progress?: number | null;
  hint?: string;
  error?: string;
  height?: number;
}

/** A labelled tile that shows one photo, and opens `PhotoCapture` to add or replace it. */
export function PhotoField({
  label,
  url,
  onChange,
  onRemove,
  frame,
  captureHint,
  access,
  progress = null,
  hint,
  error,
  height = 148,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation('verification');
  const styles = useStyles();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const illustration = (
    <Illustration name={frame ? FRAME_ILLUSTRATIONS[frame] : 'camera'} size={44} />
  );

  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <View>
        <Touchable
          aria-label={t(url ? 'photoField.changeLabel' : 'photoField.addLabel', { label })}
          disabled={progress !== null}
          onPress={() => setIsCameraOpen(true)}
          style={[styles.tile, { height }, !url && styles.empty, Boolean(error) && styles.invalid]}
        >
          {url ? (
            <RemoteImage
              url={url}
              access={access}
              contentFit="cover"
              fallback={illustration}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <>
              {illustration}
              <Text variant="label" color="accent" align="center">
                {t('photoField.add')}
              </Text>
            </>
          )}
          {url && progress === null ? (
            <View style={styles.changeBadge}>
              <Badge icon={Camera} tone="accent" label={t('photoField.change')} />
            </View>
          ) : null}
        </Touchable>
        {progress !== null && (
          <Stack gap="xs" style={styles.progress}>
            <Text variant="captionBold">{t('photoField.uploading')}</Text>
            <ProgressBar label={t('photoField.uploading')} progress={progress} />
          </Stack>
        )}
        {url && onRemove && progress === null ? (
          <IconButton
            icon={X}
            label={t('photoField.removeLabel', { label })}
            variant="overlay"
            size={32}
            round
            onPress={onRemove}
            style={styles.removeButton}
          />
        ) : null}
      </View>
      <FieldMessage error={error} hint={hint} />
      <PhotoCapture
        visible={isCameraOpen}
        title={label}
        hint={captureHint}
        frame={frame}
        onCapture={onChange}
        onClose={() => setIsCameraOpen(false)}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.accentTint,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  invalid: { borderColor: colors.danger },
  changeBadge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  progress: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
}));
