import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HorizontalScroll, SectionHeader } from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import type { ProductDetail } from '@/shared/api';
import { storeProductPages } from '@/shared/api/catalogue';

import { BuyableProductCard } from '../components/BuyableProductCard';

const RELATED_PRODUCT_COUNT = 5;

/** Other products in stock at the same store, which share the delivery fee. */
export function RelatedProducts({ product }: { product: ProductDetail }): ReactNode {
  const { t } = useTranslation('customer');
  const { items = [] } = usePagedList(storeProductPages, { storeId: product.store.id });
  const relatedProducts = items
    .filter(({ id, stock }) => id !== product.id && stock > 0)
    .slice(0, RELATED_PRODUCT_COUNT);

  return relatedProducts.length === 0 ? null : (
    <>
      <SectionHeader title={t('product.more')} />
      <HorizontalScroll aria-label={t('product.more')}>
        {relatedProducts.map(relatedProduct => (
          <View key={relatedProduct.id} style={styles.cell}>
            <BuyableProductCard product={relatedProduct} isStoreHidden />
          </View>
        ))}
      </HorizontalScroll>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { width: 144 },
});
