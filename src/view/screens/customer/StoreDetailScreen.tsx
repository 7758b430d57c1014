import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ListGroup,
  Screen,
  SearchField,
  SectionHeader,
  SkeletonList,
} from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerNow } from '@/hooks/useServerNow';
import { useSearchText } from '@/hooks/useSearchText';
import type { RootScreenProps } from '@/navigation';
import { useGetStoreQuery } from '@/shared/api';
import { productSearchPages, storeProductPages } from '@/shared/api/catalogue';
import { useAppSelector } from '@/shared/redux';
import { QueryError, StackHeader } from '@/view/elements';

import { CartFooter } from './components/CartFooter';
import { NoResults } from './components/NoResults';
import { ProductGrid } from './components/ProductGrid';
import { StoreProblemBanner } from './components/StoreProblemBanner';
import { useBrowsingPin } from './hooks/useBrowsingPin';
import { OpeningHoursRow } from './store/OpeningHoursRow';
import { StoreHero } from './store/StoreHero';
import { formatStoreStatus } from './storeStatus';

export function StoreDetailScreen({
  navigation,
  route,
}: RootScreenProps<'StoreDetail'>): ReactNode {
  const now = useServerNow();
  const { storeId } = route.params;
  const { t } = useTranslation('customer');
  const pin = useBrowsingPin();
  const { query, field } = useSearchText();
  const storeQuery = useGetStoreQuery(pin ? { storeId, ...pin } : skipToken);
  const products = usePagedList(storeProductPages, { storeId });
  const matches = usePagedList(
    productSearchPages,
    pin && query ? { ...pin, storeId, query } : skipToken,
  );
  const hasCart = useAppSelector(state => state.cart.store?.id === storeId);
  const store = storeQuery.currentData;
  const list = query ? matches : products;
  const refresh = (): unknown => Promise.all([list.refresh(), storeQuery.refetch()]);

  if (store === undefined) {
    return (
      <Screen header={<StackHeader title={t('store.title')} />}>
        {storeQuery.isError ? (
          <QueryError error={storeQuery.error} onRetry={refresh} />
        ) : (
          <SkeletonList heroHeight={170} rowCount={4} />
        )}
      </Screen>
    );
  }
  // Search covers only stores that are active and deliver to the pin.
  const isSearchable = store.status === 'active' && store.feeNgwee !== null;

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={store.name} subtitle={formatStoreStatus(store, now)} />}
      footer={hasCart && <CartFooter />}
    >
      <ProductGrid
        extendUnderHeader
        isStoreHidden
        list={{ ...list, refresh }}
        header={
          <>
            {isSearchable && <SearchField {...field} label={t('store.search')} />}
            {query === '' && (
              <>
                <StoreHero store={store} />
                <StoreProblemBanner store={store} isTooFar={store.feeNgwee === null} />
                <ListGroup>
                  <OpeningHoursRow store={store} />
                </ListGroup>
                <SectionHeader title={t('store.products')} />
              </>
            )}
          </>
        }
        empty={
          query ? (
            <NoResults query={query} message={t('store.noMatch')} />
          ) : (
            <EmptyState
              illustration="parcel"
              title={t('store.emptyTitle')}
              message={t('store.emptyMessage')}
              action={{
                label: t('store.otherStores'),
                onPress: () => navigation.navigate('Search', { resultType: 'stores' }),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
