import { skipToken } from '@reduxjs/toolkit/query/react';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  HorizontalScroll,
  Screen,
  SearchButton,
  SectionHeader,
  Sheet,
} from '@/design-system';
import { useDeliveryAddress } from '@/hooks/useDeliveryAddress';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import type { TabScreenProps } from '@/navigation';
import { useListStoresQuery } from '@/shared/api';
import { productPages } from '@/shared/api/catalogue';
import { useAppSelector } from '@/shared/redux';
import { AddressOptions, getAddressTitle, STORE_CATEGORIES, TabHeader } from '@/view/elements';

import { CategoryTile } from './components/CategoryTile';
import { ProductGrid } from './components/ProductGrid';
import { AreaOptions, AreaPrompt } from './home/BrowsingArea';
import { NearbyStores } from './home/NearbyStores';
import { OpenOrders } from './home/OpenOrders';
import { ShopperHero } from './home/ShopperHero';
import { useBrowsingPin } from './hooks/useBrowsingPin';
import { useSearchLabel } from './hooks/useSearchLabel';

const STORE_COUNT = 6;
const REFRESH_AFTER_ABSENCE_MS = 5 * 60 * 1000;

export function CustomerHomeScreen({ navigation }: TabScreenProps<'CustomerHome'>): ReactNode {
  const { t } = useTranslation(['customer', 'addresses']);
  const { address } = useDeliveryAddress();
  const area = useAppSelector(state => state.browsing.area);
  const pin = useBrowsingPin();
  const searchLabel = useSearchLabel();
  const products = usePagedList(productPages, pin ?? skipToken);
  const stores = useListStoresQuery(pin ? { ...pin, limit: STORE_COUNT } : skipToken);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isFeedUnavailable = products.items ? products.items.length === 0 : !!products.error;
  const areaTitle = area ? (area.name ?? t('area.device')) : t('area.default');

  const openSheet = (): void => setIsSheetVisible(true);
  const closeSheet = (): void => setIsSheetVisible(false);
  const refresh = (): unknown => pin && Promise.all([products.refresh(), stores.refetch()]);
  useRefreshOnReturn(refresh, REFRESH_AFTER_ABSENCE_MS);

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          icon={MapPin}
          title={address ? getAddressTitle(address) : areaTitle}
          subtitle={address?.address ?? t('area.addAddress')}
          onTitlePress={openSheet}
        />
      }
    >
      <ProductGrid
        extendUnderHeader
        list={{ ...products, refresh }}
        header={
          <>
            <SearchButton label={searchLabel} onPress={() => navigation.navigate('Search')} />
            {pin && !address && <AreaPrompt onChoose={openSheet} />}
            <OpenOrders />
            <ShopperHero />
            {!isFeedUnavailable && (
              <HorizontalScroll aria-label={t('home.categories')}>
                {STORE_CATEGORIES.map(category => (
                  <CategoryTile
                    key={category}
                    category={category}
                    size={56}
                    onPress={() => navigation.navigate('Search', { category })}
                  />
                ))}
              </HorizontalScroll>
            )}
            <NearbyStores stores={stores.currentData?.items ?? (stores.isError ? [] : undefined)} />
            {!isFeedUnavailable && <SectionHeader title={t('home.products')} />}
          </>
        }
        empty={
          <EmptyState
            illustration="store"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
            action={{ label: t('home.changeAddress'), variant: 'secondary', onPress: openSheet }}
          />
        }
      />
      <Sheet visible={isSheetVisible} onClose={closeSheet} title={t('addresses:deliverTo')}>
        <AddressOptions onDone={closeSheet} />
        {!address && <AreaOptions onDone={closeSheet} />}
      </Sheet>
    </Screen>
  );
}
