import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';

import { usePagedList } from '@/hooks/usePagedList';
import type { Coordinates } from '@/services';
import { useListStoresQuery } from '@/shared/api';
import { productPages, productSearchPages, storePages } from '@/shared/api/catalogue';
import { PagedListView, type StoreCategory } from '@/view/elements';

import { NoResults } from '../components/NoResults';
import { ProductGrid } from '../components/ProductGrid';
import { StoreCard } from '../components/StoreCard';

const MATCHING_STORE_COUNT = 2;

interface SearchFilter extends Coordinates {
  /** Empty to list everything nearby. */
  query: string;
  category?: StoreCategory;
}

/** Matching products, under any stores whose name matches. */
export function ProductResults({ filter }: { filter: SearchFilter }): ReactNode {
  const { query, ...scope } = filter;
  const feed = usePagedList(productPages, query ? skipToken : scope);
  const matches = usePagedList(productSearchPages, query ? filter : skipToken);
  const storeQuery = useListStoresQuery(
    query ? { ...filter, limit: MATCHING_STORE_COUNT } : skipToken,
  );
  const stores = storeQuery.currentData?.items ?? [];

  return (
    <ProductGrid
      list={query ? matches : feed}
      header={stores.length > 0 && stores.map(store => <StoreCard key={store.id} store={store} />)}
      empty={stores.length === 0 && <NoResults query={query} />}
    />
  );
}

export function StoreResults({ filter }: { filter: SearchFilter }): ReactNode {
  const list = usePagedList(storePages, filter);

  return (
    <PagedListView
      list={list}
      keyExtractor={store => store.id}
      renderItem={({ item }) => <StoreCard store={item} />}
      empty={<NoResults query={filter.query} />}
    />
  );
}
