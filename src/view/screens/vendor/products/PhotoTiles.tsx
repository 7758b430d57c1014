import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  createThemedStyles,
  Icon,
  ProgressBar,
  radii,
  spacing,
  Text,
  Touchable,
  usePendingAction,
  type IconComponent,
} from '@/design-system';
import { RemoteImage } from '@/view/elements';

interface PhotoTileProps {
  url: string;
  index: number;
  isSelected: boolean;
  /** Below 0 while the photo waits for its turn, and 1 or more once it is uploaded. */
  uploadProgress: number | undefined;
  onPress: () => void;
}

export function PhotoTile({
  url,
  index,
  isSelected,
  uploadProgress,
  onPress,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation('vendor');
  const styles = useStyles();
  const label = t('photos.photo', { photoNumber: index + 1 });

  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.photo}
      >
        <RemoteImage url={url} access="public" contentFit="cover" style={StyleSheet.absoluteFill} />
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
        <View>{index === 0 && <Badge tone="gold" label={t('photos.cover')} />}</View>
        {uploadProgress !== undefined &&
          (uploadProgress >= 1 ? (
            <Badge tone="success" icon={Check} label={t('photos.uploaded')} />
          ) : (
            <View style={styles.progress}>
              <ProgressBar label={label} progress={uploadProgress} />
            </View>
          ))}
      </Touchable>
    </View>
  );
}

interface AddPhotoTileProps {
  icon: IconComponent;
  label: string;
  isInvalid: boolean;
  onPress: () => unknown;
}

export function AddPhotoTile({ icon, label, isInvalid, onPress }: AddPhotoTileProps): ReactNode {
  const styles = useStyles();
  const [handlePress] = usePendingAction(onPress);

  return (
    <View style={styles.addCell}>
      <Touchable onPress={handlePress} style={[styles.addButton, isInvalid && styles.invalid]}>
        <Icon icon={icon} color="accent" size={24} />
        <Text variant="labelSmall" color="accent">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { width: '33.3%', padding: spacing.xs },
  addCell: { flex: 1, padding: spacing.xs },
  photo: {
    aspectRatio: 1,
    justifyContent: 'space-between',
    padding: 6,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  selection: { borderRadius: radii.tile, borderWidth: 3, borderColor: colors.accent },
  progress: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.card },
  addButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 76,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.accentTint,
  },
  invalid: { borderColor: colors.danger },
}));
