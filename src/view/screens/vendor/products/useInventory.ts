import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';

import { useOutboxEntries } from '@/hooks/useOutbox';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import type { ListVendorProductsApiArg, VendorProduct, VendorProductPage } from '@/shared/api';
import { deleteProductAction, inventoryPages } from '@/shared/api/vendorProducts';

const PAGE_SIZE = 50;

export type InventoryFilter = NonNullable<ListVendorProductsApiArg['inventoryFilter']>;

/** Returns undefined if nothing matches, because the pages that are not loaded may hold a match. */
function searchLoadedProducts(
  products: VendorProduct[] | undefined,
  query: string,
): VendorProduct[] | undefined {
  const matches = products?.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase()));
  return matches?.length ? matches : undefined;
}

/** Lists the vendor's products. Until the server answers a search, the loaded rows are searched. */
export function useInventory(
  inventoryFilter: InventoryFilter,
  query: string,
): PagedList<VendorProductPage> {
  const argument = { inventoryFilter, limit: PAGE_SIZE };
  const fullList = usePagedList(inventoryPages, argument);
  const searchList = usePagedList(inventoryPages, query ? { ...argument, query } : skipToken);
  const deletions = useOutboxEntries(deleteProductAction);

  const items = useMemo(() => {
    const products = query
      ? (searchList.items ?? searchLoadedProducts(fullList.items, query))
      : fullList.items;
    const deletedIds = deletions
      .filter(({ status }) => status !== 'refused')
      .map(({ payload }) => payload.productId);
    return products?.filter(({ id }) => !deletedIds.includes(id));
  }, [deletions, fullList.items, query, searchList.items]);

  return {
    ...(query ? searchList : fullList),
    firstPage: searchList.firstPage ?? fullList.firstPage,
    items,
  };
}
