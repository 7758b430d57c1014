import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, ListGroup, ListRow, radii, type ListRowProps } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { Order } from '@/shared/api';
import { formatKwacha, formatTime } from '@/shared/utils';

import { RemoteImage } from './RemoteImage';

const THUMBNAIL_SIZE = 44;

/** The shopper's receipts and the handover photo. */
export function OrderPhotos({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');

  if (order.receipts.length === 0 && order.handoverPhotoUrl === null) {
    return null;
  }
  return (
    <ListGroup>
      {order.receipts.map(receipt => (
        <PhotoRow
          key={receipt.id}
          url={receipt.imageUrl}
          title={t('tracking.photos.receipt', { amount: formatKwacha(receipt.amountNgwee) })}
          subtitle={t(receipt.isDeclared ? 'tracking.photos.declared' : 'tracking.photos.till', {
            time: formatTime(receipt.createdAt),
          })}
        />
      ))}
      {order.handoverPhotoUrl !== null && (
        <PhotoRow
          url={order.handoverPhotoUrl}
          title={t('tracking.photos.handover')}
          subtitle={t('tracking.photos.handoverHint')}
        />
      )}
    </ListGroup>
  );
}

export function PhotoRow({ url, ...rowProps }: ListRowProps & { url: string | null }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <ListRow
      {...rowProps}
      leading={
        <RemoteImage
          url={url}
          style={styles.thumbnail}
          fallback={<IconTile illustration="receipt" tone="neutral" size={THUMBNAIL_SIZE} />}
        />
      }
      onPress={url === null ? undefined : () => navigation.navigate('PhotoViewer', { url })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.input },
});
