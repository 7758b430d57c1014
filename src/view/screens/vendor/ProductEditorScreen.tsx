import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/design-system';
import type { RootScreenProps } from '@/navigation';
import { useGetVendorProductQuery, type VendorProduct } from '@/shared/api';
import { QueryView, StackHeader } from '@/view/elements';

import { ProductForm } from './products/ProductForm';
import { useQueuedProduct } from './products/useQueuedProduct';

export function ProductEditorScreen({ route }: RootScreenProps<'ProductEditor'>): ReactNode {
  const { t } = useTranslation('vendor');
  const productId = route.params?.productId;
  const query = useGetVendorProductQuery(productId ? { productId } : skipToken);

  if (productId === undefined) {
    return <ProductForm />;
  }
  return query.currentData ? (
    <StoredProductForm key={productId} storedProduct={query.currentData} />
  ) : (
    <Screen header={<StackHeader title={t('editor.edit.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function StoredProductForm({ storedProduct }: { storedProduct: VendorProduct }): ReactNode {
  const { product, entries } = useQueuedProduct(storedProduct);
  const hasQueuedPhotos = entries.some(
    ({ payload, status }) => payload.photoSlots && status !== 'refused',
  );

  return <ProductForm product={product} hasQueuedPhotos={hasQueuedPhotos} />;
}
