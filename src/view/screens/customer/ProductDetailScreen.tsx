import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, EmptyState, Row, Screen, SkeletonList, Text } from '@/design-system';
import type { RootScreenProps } from '@/navigation';
import { useGetProductQuery, type ProductDetail } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { isAccessError, QueryView, StackHeader } from '@/view/elements';

import { StoreCard } from './components/StoreCard';
import { StoreProblemBanner } from './components/StoreProblemBanner';
import { PhotoCarousel } from './product/PhotoCarousel';
import { ProductFooter } from './product/ProductFooter';
import { RelatedProducts } from './product/RelatedProducts';

function StockBadge({ product }: { product: ProductDetail }): ReactNode {
  const { t } = useTranslation('customer');

  if (product.stock === 0) {
    return <Badge label={t('product.soldOut')} tone="danger" />;
  }
  return product.isLowStock ? (
    <Badge label={t('product.onlyLeft', { count: product.stock })} tone="warning" />
  ) : (
    <Badge label={t('product.inStock')} tone="success" />
  );
}

export function ProductDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ProductDetail'>): ReactNode {
  const { t } = useTranslation('customer');
  const query = useGetProductQuery({ productId: route.params.productId });
  const isRemoved = query.isError && isAccessError(query.error);
  const loadedProduct = query.currentData;
  const header = (
    <StackHeader
      title={loadedProduct?.name ?? t('product.title')}
      subtitle={loadedProduct?.store.name}
    />
  );

  if (isRemoved) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="parcel"
          title={t('product.removedTitle')}
          message={t('product.removedMessage')}
          action={{ label: t('product.findSimilar'), onPress: () => navigation.replace('Search') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={loadedProduct && <ProductFooter product={loadedProduct} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList heroHeight={298} rowCount={2} />}>
        {product => (
          <>
            <PhotoCarousel key={product.photoUrls.join()} photoUrls={product.photoUrls} />
            <Card gap="sm">
              <Text variant="heading">{product.name}</Text>
              <Row justify="space-between" wrap>
                <Text variant="display" color={product.stock > 0 ? 'accent' : 'textTertiary'}>
                  {formatKwacha(product.priceNgwee)}
                </Text>
                <StockBadge product={product} />
              </Row>
              {product.description ? (
                <Text color="textSecondary">{product.description}</Text>
              ) : null}
            </Card>
            <StoreProblemBanner store={product.store} />
            <StoreCard store={product.store} />
            <RelatedProducts product={product} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
