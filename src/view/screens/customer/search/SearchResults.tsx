import { skipToken } from '@reduxjs/toolkit/query/react';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState } from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import type { Coordinates } from '@/services';
import { useListStoresQuery } from '@/shared/api';
import { productPages, productSearchPages, storePages } from '@/shared/api/catalogue';
import { PagedListView, type StoreCategory } from '@/view/elements';

import { NoResults } from '../components/NoResults';
import { ProductGrid } from '../components/ProductGrid';
import { StoreCard } from '../components/StoreCard';
import { useSendShopper } from '../hooks/useSendShopper';

const MATCHING_STORE_COUNT = 2;

interface SearchFilter extends Coordinates {
  /** Empty to list everything nearby. */
  query: string;
  category?: StoreCategory;
}

interface ResultsProps {
  filter: SearchFilter;
  onClearCategory: () => void;
}

function EmptyResults({ filter: { query, category }, onClearCategory }: ResultsProps): ReactNode {
  const { t } = useTranslation(['customer', 'common']);

  return query && category ? (
    <EmptyState
      illustration="search"
      title={t('search.emptyTitle', { query })}
      message={t('search.emptyFilterMessage', {
        category: t(`common:storeCategories.${category}`),
      })}
      action={{ label: t('search.clearFilter'), onPress: onClearCategory }}
    />
  ) : (
    <NoResults query={query} message={t('search.emptyMessage')} />
  );
}

/** Matching products, under any stores whose name matches. */
export function ProductResults({ filter, onClearCategory }: ResultsProps): ReactNode {
  const { query, ...scope } = filter;
  const { t } = useTranslation('customer');
  const sendShopper = useSendShopper(query);
  const feed = usePagedList(productPages, query ? skipToken : scope);
  const matches = usePagedList(productSearchPages, query ? filter : skipToken);
  const storeQuery = useListStoresQuery(
    query ? { ...filter, limit: MATCHING_STORE_COUNT } : skipToken,
  );
  const stores = storeQuery.currentData?.items ?? [];

  return (
    <ProductGrid
      list={query ? matches : feed}
      footer={
        query !== '' && (
          <Banner icon={ShoppingBasket} message={t('search.footer')} action={sendShopper} />
        )
      }
      header={stores.length > 0 && stores.map(store => <StoreCard key={store.id} store={store} />)}
      empty={
        stores.length === 0 && <EmptyResults filter={filter} onClearCategory={onClearCategory} />
      }
    />
  );
}

export function StoreResults({ filter, onClearCategory }: ResultsProps): ReactNode {
  const list = usePagedList(storePages, filter);

  return (
    <PagedListView
      list={list}
      keyExtractor={store => store.id}
      renderItem={({ item }) => <StoreCard store={item} />}
      empty={<EmptyResults filter={filter} onClearCategory={onClearCategory} />}
    />
  );
}
