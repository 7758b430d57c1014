import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Note,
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
          <StatusLine product={product} mark={mark} />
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

/** Its text is shorter in a compact layout, so that the stepper stays on the same line. */
function StatusLine({ product, mark }: { product: VendorProduct; mark?: ProductMark }): ReactNode {
  const { t } = useTranslation('vendor');
  const isCompact = useIsCompactLayout();
  const rate = product.commissionPct;
  const commission = rate > 0 ? t('products.commission', { rate }) : t('products.noCommission');

  if (product.blockReason) {
    return <Badge label={t('products.blocked')} tone="danger" />;
  }
  if (mark) {
    const label = t(isCompact && mark === 'lowStock' ? 'products.low' : `products.filters.${mark}`);
    return <Badge label={label} tone={MARK_TONES[mark]} />;
  }
  return <Note text={isCompact ? t('editor.stock') : commission} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm + spacing.xxs },
});
