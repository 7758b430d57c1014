import { useCallback, type ReactNode } from 'react';

import type { ProductSummary } from '@/shared/api';
import { PagedGridView, type PagedListResult } from '@/view/elements';

import { BuyableProductCard } from './BuyableProductCard';

interface ProductGridProps {
  list: PagedListResult<ProductSummary>;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  extendUnderHeader?: boolean;
  isStoreHidden?: boolean;
}

export function ProductGrid({ isStoreHidden, ...listProps }: ProductGridProps): ReactNode {
  const renderProduct = useCallback(
    ({ item }: { item: ProductSummary }) => (
      <BuyableProductCard product={item} isStoreHidden={isStoreHidden} />
    ),
    [isStoreHidden],
  );

  return (
    <PagedGridView {...listProps} keyExtractor={product => product.id} renderItem={renderProduct} />
  );
}
