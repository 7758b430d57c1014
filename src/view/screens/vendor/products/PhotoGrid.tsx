import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, FieldMessage, IconButton, Row, showToast, spacing, Text } from '@/design-system';
import { useDeviceServices, type LocalImage } from '@/services';
import { PhotoCapture } from '@/view/elements';

import type { FormPhoto } from './formValues';
import { AddPhotoTile, PhotoTile } from './PhotoTiles';
import { PRODUCT_LIMITS } from './productInput';

const { maxPhotoCount } = PRODUCT_LIMITS;

interface PhotoGridProps {
  photos: FormPhoto[];
  onChange: (photos: FormPhoto[]) => void;
  /** The uploaded fraction of all new photos. Set only while the product is being saved. */
  uploadProgress: number | undefined;
  error: string | undefined;
}

export function PhotoGrid({ photos, onChange, uploadProgress, error }: PhotoGridProps): ReactNode {
  const { t } = useTranslation('vendor');
  const { gallery } = useDeviceServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const isSaving = uploadProgress !== undefined;
  const freeSlotCount = maxPhotoCount - photos.length;
  const newPhotos = photos.filter(({ id }) => id === null);

  function addImages(images: LocalImage[]): void {
    // Some Android galleries ignore the selection limit.
    onChange([
      ...photos,
      ...images.slice(0, freeSlotCount).map(({ uri }) => ({ id: null, url: uri })),
    ]);
  }

  function openGallery(): Promise<void> {
    return gallery
      .pickImages({ maxCount: freeSlotCount })
      .then(addImages, () => showToast(t('photos.galleryFailed'), 'danger'));
  }

  /** A `targetIndex` of null removes the photo. */
  function movePhoto(sourceIndex: number, targetIndex: number | null): void {
    const reordered = [...photos];
    const moved = reordered.splice(sourceIndex, 1);
    if (targetIndex !== null) {
      reordered.splice(targetIndex, 0, ...moved);
    }
    onChange(reordered);
    setSelectedIndex(targetIndex);
  }

  function getPhotoProgress(photo: FormPhoto): number | undefined {
    return isSaving && photo.id === null
      ? uploadProgress * newPhotos.length - newPhotos.indexOf(photo)
      : undefined;
  }

  return (
    <Card gap="sm">
      <Row justify="space-between">
        <Text variant="label">{t('photos.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('photos.count', { photoCount: photos.length, maxPhotoCount })}
        </Text>
      </Row>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={index}
            url={photo.url}
            index={index}
            isSelected={index === selectedIndex && !isSaving}
            uploadProgress={getPhotoProgress(photo)}
            onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
          />
        ))}
        {freeSlotCount > 0 && !isSaving && (
          <View style={styles.addTiles}>
            <AddPhotoTile
              icon={Camera}
              label={t('photos.camera')}
              isInvalid={Boolean(error)}
              onPress={() => setIsCameraOpen(true)}
            />
            <AddPhotoTile
              icon={Images}
              label={t('photos.gallery')}
              isInvalid={Boolean(error)}
              onPress={openGallery}
            />
          </View>
        )}
      </View>
      {!isSaving && selectedIndex === null && (
        <FieldMessage
          error={error}
          hint={t(photos.length > 0 ? 'photos.editHint' : 'photos.captureHint')}
        />
      )}
      {!isSaving && selectedIndex !== null && (
        <Row gap="sm">
          <Text variant="labelSmall" flex>
            {t('photos.photo', { photoNumber: selectedIndex + 1 })}
          </Text>
          <IconButton
            icon={ArrowLeft}
            label={t('photos.moveEarlier')}
            disabled={selectedIndex === 0}
            onPress={() => movePhoto(selectedIndex, selectedIndex - 1)}
          />
          <IconButton
            icon={ArrowRight}
            label={t('photos.moveLater')}
            disabled={selectedIndex === photos.length - 1}
            onPress={() => movePhoto(selectedIndex, selectedIndex + 1)}
          />
          <IconButton
            icon={Trash}
            label={t('photos.remove')}
            onPress={() => movePhoto(selectedIndex, null)}
          />
        </Row>
      )}
      <PhotoCapture
        visible={isCameraOpen}
        title={t('photos.captureTitle')}
        hint={t('photos.captureHint')}
        onCapture={image => addImages([image])}
        onClose={() => setIsCameraOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Two cells wide, so that both tiles wrap together.
  addTiles: { flexDirection: 'row', flexGrow: 1, width: '66.6%' },
});
