import { api, createPagedQuery, excludeFromOfflineCache } from '@/shared/api';

api.enhanceEndpoints({
  endpoints: {
    getProduct: { providesTags: ['Product', 'Store'] },
    getStore: { providesTags: ['Store'] },
    listStores: { providesTags: ['Store'] },
    quoteCart: { providesTags: ['Product', 'Store'], keepUnusedDataFor: 0 },
  },
});

export const storePages = createPagedQuery(api.endpoints.listStores, () => ['Store']);
export const productPages = createPagedQuery(api.endpoints.listProducts, () => [
  'Product',
  'Store',
]);
export const storeProductPages = createPagedQuery(api.endpoints.listStoreProducts, () => [
  'Product',
]);
export const productSearchPages = createPagedQuery(api.endpoints.searchProducts, () => ['Product']);

excludeFromOfflineCache(api.endpoints.quoteCart, productSearchPages);
