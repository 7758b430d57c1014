import {
  api,
  createPagedQuery,
  type ListVendorProductsApiArg,
  type NewProduct,
  type ProductChanges,
  type VendorProduct,
  type VendorProductPage,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction, discardOutboxEntry, selectOutboxEntries } from '@/shared/outbox';
import type { AppThunk, StoreApi } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';

import type { UploadedMedia } from './media';

/** Photo ids in display order. Each null stands for the next of the outbox entry's own photos. */
export type PhotoSlots = (string | null)[];
export type ProductDraft = Omit<NewProduct, 'photoIds'> & { photoSlots: PhotoSlots };
export type ProductMark = Exclude<keyof VendorProductPage['counts'], 'all'>;

interface ProductTarget {
  productId: string;
  /** Names the entry in the outbox. */
  productName: string;
}

export interface ProductUpdate extends ProductTarget {
  changes: Omit<ProductChanges, 'photoIds' | 'editId'>;
  photoSlots?: PhotoSlots;
}

api.enhanceEndpoints({
  endpoints: {
    getVendorProduct: { providesTags: ['Inventory'] },
    createProduct: { invalidatesTags: ['Product'] },
    updateProduct: { invalidatesTags: ['Product'] },
    deleteProduct: { invalidatesTags: ['Product'] },
  },
});

export const inventoryPages = createPagedQuery(api.endpoints.listVendorProducts, () => [
  'Inventory',
]);

onSocketEvent('stock:changed', (_event, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Inventory'])),
);

/** Returns the filters that match `product`, the most important first. */
export function listProductMarks(product: VendorProduct, lowStockThreshold: number): ProductMark[] {
  const marks: ProductMark[] = product.hidden || product.blockReason !== null ? ['hidden'] : [];
  if (product.stock <= lowStockThreshold) {
    marks.push(product.stock === 0 ? 'soldOut' : 'lowStock');
  }
  return marks;
}

/** Replaces the row of `productId` with `replacements`, and adjusts the counts of the filters. */
function replaceRow(
  pages: VendorProductPage[],
  productId: string,
  replacements: VendorProduct[],
): void {
  const addToCounts = (product: VendorProduct, increment: number): void => {
    for (const { counts, lowStockThreshold } of pages) {
      for (const filter of ['all' as const, ...listProductMarks(product, lowStockThreshold)]) {
        counts[filter] += increment;
      }
    }
  };
  for (const { items } of pages) {
    const index = items.findIndex(({ id }) => id === productId);
    if (index !== -1) {
      items.splice(index, 1, ...replacements).forEach(product => addToCounts(product, -1));
      replacements.forEach(product => addToCounts(product, 1));
    }
  }
}

/** Edits the cached lists without a refetch, which would reload every page after each stock step. */
function updateInventoryLists(
  recipe: (pages: VendorProductPage[], argument: ListVendorProductsApiArg) => void,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const entries = api.util.selectInvalidatedBy(state, ['Inventory']);
    for (const { endpointName, originalArgs } of entries) {
      if (endpointName === inventoryPages.name) {
        dispatch(inventoryPages.updatePages(originalArgs, pages => recipe(pages, originalArgs)));
      }
    }
    // The response of a running query may predate the change.
    if (
      entries.some(({ queryCacheKey }) => state.api.queries[queryCacheKey]?.status === 'pending')
    ) {
      dispatch(api.util.invalidateTags(['Inventory']));
    }
  };
}

/** Lets the editor open `product` without a connection. */
export function cacheProduct(product: VendorProduct): AppThunk {
  return dispatch => {
    const arg = { productId: product.id };
    dispatch(
      api.util.upsertQueryEntries([{ endpointName: 'getVendorProduct', arg, value: product }]),
    );
  };
}

function cacheNewProduct(product: VendorProduct, _draft: unknown, { dispatch }: StoreApi): void {
  dispatch(
    updateInventoryLists(([firstPage], { inventoryFilter, query }) => {
      if (
        inventoryFilter === 'all' &&
        !query &&
        !firstPage?.items.some(({ id }) => id === product.id)
      ) {
        firstPage?.items.unshift(product);
      }
    }),
  );
  dispatch(api.util.invalidateTags(['Inventory']));
}

function fillPhotoSlots(photoSlots: PhotoSlots, media: UploadedMedia[]): string[] {
  const uploadedIds = media.map(({ id }) => id);
  return photoSlots.flatMap(photoId => photoId ?? uploadedIds.splice(0, 1));
}

export const createProductAction = defineOutboxAction({
  type: 'vendor/createProduct',
  endpoint: api.endpoints.createProduct,
  getQueueKey: (_draft: ProductDraft) => 'newProducts',
  buildArgument: ({ photoSlots, ...fields }, { media }) => ({
    body: { ...fields, photoIds: fillPhotoSlots(photoSlots, media) },
  }),
  describe: ({ name }) => i18n.t('vendor:outbox.createProduct', { name }),
  updateCache: cacheNewProduct,
});

export const updateProductAction = defineOutboxAction({
  type: 'vendor/updateProduct',
  endpoint: api.endpoints.updateProduct,
  getQueueKey: ({ productId }: ProductUpdate) => productId,
  buildArgument: ({ productId, changes, photoSlots }, { entryId, media }) => ({
    productId,
    body: {
      ...changes,
      editId: entryId,
      photoIds: photoSlots && fillPhotoSlots(photoSlots, media),
    },
  }),
  describe: ({ productName }) => i18n.t('vendor:outbox.updateProduct', { name: productName }),
  updateCache: (product, _update, { dispatch }) => {
    dispatch(updateInventoryLists(pages => replaceRow(pages, product.id, [product])));
    dispatch(
      api.util.updateQueryData('getVendorProduct', { productId: product.id }, () => product),
    );
  },
});

export const deleteProductAction = defineOutboxAction({
  type: 'vendor/deleteProduct',
  endpoint: api.endpoints.deleteProduct,
  getQueueKey: ({ productId }: ProductTarget) => productId,
  buildArgument: ({ productId }) => ({ productId }),
  describe: ({ productName }) => i18n.t('vendor:outbox.deleteProduct', { name: productName }),
  updateCache: (_result, { productId }, { dispatch }) =>
    dispatch(updateInventoryLists(pages => replaceRow(pages, productId, []))),
});

/** Kept in memory only: after a restart, a waiting entry may already have reached the server. */
let latestStockEntryId: string | undefined;

/** Queues a change of stock, merged with the previous step if that has not been sent yet. */
export function adjustStock(product: VendorProduct, stockDelta: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const unsentEntry = selectOutboxEntries(getState())
      .filter(updateProductAction.isOwnEntry)
      .filter(({ status, failureCount }) => status === 'waiting' && failureCount === 0)
      .find(({ id, payload }) => id === latestStockEntryId && payload.productId === product.id);
    const totalDelta = stockDelta + (unsentEntry?.payload.changes.stockDelta ?? 0);
    if (unsentEntry) {
      dispatch(discardOutboxEntry(unsentEntry.id));
    }
    if (totalDelta !== 0) {
      const update = {
        productId: product.id,
        productName: product.name,
        changes: { stockDelta: totalDelta },
      };
      latestStockEntryId = await dispatch(updateProductAction.enqueue(update));
    }
  };
}
