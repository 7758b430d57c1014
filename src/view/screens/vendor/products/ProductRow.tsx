import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Row,
  spacing,
  Stack,
  Stepper,
  Text,
  Touchable,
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
import { Thumbnail } from '@/view/elements';

import { EntryStatus, QueueStatus } from '../components/QueueStatus';
import { PRODUCT_LIMITS } from './productInput';
import { useQueuedProduct } from './useQueuedProduct';

const THUMBNAIL_SIZE = 64;
const STEPPER_WIDTH = 116;
const STEPPER_HEIGHT = 36;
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
        <View>
          <Touchable onPress={openEditor}>
            <ProductSummary {...product} photoUrl={product.photoUrls[0]}>
              {mark ? (
                <Badge
                  label={t(product.blockReason ? 'products.blocked' : `products.filters.${mark}`)}
                  tone={product.blockReason ? 'danger' : MARK_TONES[mark]}
                />
              ) : (
                <Text variant="caption" color="textSecondary">
                  {product.commissionPct > 0
                    ? t('products.commission', { rate: product.commissionPct })
                    : t('products.noCommission')}
                </Text>
              )}
            </ProductSummary>
          </Touchable>
          <View testID={`stock-${product.id}`} style={styles.stepper}>
            <Stepper
              label={t('products.stockOf', { name: product.name })}
              value={product.stock}
              size={STEPPER_HEIGHT}
              max={PRODUCT_LIMITS.maxStock}
              onChange={stock => dispatch(adjustStock(product, stock - product.stock))}
            />
          </View>
        </View>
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
      <ProductSummary {...entry.payload} photoUrl={entry.photos[0]?.image.uri}>
        <Badge
          tone="info"
          label={
            entry.status === 'sending'
              ? t('products.uploading', { percent: Math.round(entry.uploadProgress * 100) })
              : t('products.draft')
          }
        />
      </ProductSummary>
      <EntryStatus entry={entry} />
    </Card>
  );
}

interface ProductSummaryProps {
  name: string;
  priceNgwee: number;
  photoUrl: string | undefined;
  children: ReactNode;
}

function ProductSummary({ name, priceNgwee, photoUrl, children }: ProductSummaryProps): ReactNode {
  return (
    <Row>
      <Thumbnail url={photoUrl} size={THUMBNAIL_SIZE} />
      <Stack gap="xxs" flex>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Row gap="xs" justify="space-between" wrap>
          <Stack gap="xxs">
            <Text variant="title">{formatKwacha(priceNgwee)}</Text>
            {children}
          </Stack>
          <View style={styles.stepperSpace} />
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm + spacing.xxs },
  // Reserves the area of the stepper, which moves below details that are too wide for its line.
  stepperSpace: { width: STEPPER_WIDTH, height: STEPPER_HEIGHT },
  // A sibling of the pressable summary, because a pressable must not contain another.
  stepper: { position: 'absolute', right: 0, bottom: 0, minWidth: STEPPER_WIDTH },
});
