import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  spacing,
  Stepper,
  Text,
  useIsCompactLayout,
  type Tone,
} from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { VendorProduct } from '@/shared/api';
import {
  adjustStock,
  cacheProduct,
  listProductMarks,
  type ProductDraft,
  type ProductMark,
} from '@/shared/api/vendorProducts';
import type { OutboxEntry } from '@/shared/outbox';
import { useAppDispatch } from '@/shared/redux';
import { formatKwacha } from '@/shared/utils';
import { ProductListRow } from '@/view/elements';

import { EntryStatus, QueueStatus } from '../components/QueueStatus';
import { PRODUCT_LIMITS } from './productInput';
import { useQueuedProduct } from './useQueuedProduct';

const MARK_TONES: Record<ProductMark, Tone> = {
  hidden: 'neutral',
  lowStock: 'warning',
  soldOut: 'danger',
};

interface ProductRowProps {
  storedProduct: VendorProduct;
  lowStockThreshold: number;
}

export const ProductRow = memo(
  ({ storedProduct, lowStockThreshold }: ProductRowProps): ReactNode => {
    const { t } = useTranslation('vendor');
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const { product } = useQueuedProduct(storedProduct);
    const [mark] = listProductMarks(product, lowStockThreshold);

    function openEditor(): void {
      dispatch(cacheProduct(storedProduct));
      navigation.navigate('ProductEditor', { productId: product.id });
    }

    return (
      <Card gap="sm" style={styles.card}>
        <ProductListRow
          name={product.name}
          photoUrl={product.photoUrls[0]}
          onPress={openEditor}
          control={
            <View testID={`stock-${product.id}`}>
              <Stepper
                label={t('products.stockOf', { name: product.name })}
                value={product.stock}
                max={PRODUCT_LIMITS.maxStock}
                onChange={stock => dispatch(adjustStock(product, stock - product.stock))}
              />
            </View>
          }
        >
          <Text variant="title">{formatKwacha(product.priceNgwee)}</Text>
          {mark ? (
            <Badge
              label={t(product.blockReason ? 'products.blocked' : `products.filters.${mark}`)}
              tone={product.blockReason ? 'danger' : MARK_TONES[mark]}
            />
          ) : (
            <CommissionCaption rate={product.commissionPct} />
          )}
        </ProductListRow>
        <QueueStatus queueKey={product.id} />
      </Card>
    );
  },
);

/** A new product that is still in the outbox. */
export function DraftRow({ entry }: { entry: OutboxEntry<ProductDraft> }): ReactNode {
  const { t } = useTranslation('vendor');

  return (
    <Card gap="sm" style={styles.card}>
      <ProductListRow name={entry.payload.name} photoUrl={entry.photos[0]?.image.uri}>
        <Text variant="title">{formatKwacha(entry.payload.priceNgwee)}</Text>
        <Badge
          tone="info"
          label={
            entry.status === 'sending'
              ? t('products.uploading', { percent: Math.round(entry.uploadProgress * 100) })
              : t('products.draft')
          }
        />
      </ProductListRow>
      <EntryStatus entry={entry} />
    </Card>
  );
}

/** Omitted in a compact layout, where it would push the stepper onto another line. */
function CommissionCaption({ rate }: { rate: number }): ReactNode {
  const { t } = useTranslation('vendor');

  return useIsCompactLayout() ? null : (
    <Text variant="caption" color="textSecondary">
      {rate > 0 ? t('products.commission', { rate }) : t('products.noCommission')}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm + spacing.xxs },
});
