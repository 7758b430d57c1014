import Megaphone from 'lucide-react-native/icons/megaphone';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Row, Screen, SearchField, Stack } from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { useSearchText } from '@/hooks/useSearchText';
import { useGetPromoterStatsQuery, type PromotableProduct } from '@/shared/api';
import { promotableProductPages } from '@/shared/api/referrals';
import { formatKwacha } from '@/shared/utils';
import { CategoryChips, PagedGridView, TabHeader, type StoreCategory } from '@/view/elements';

import { ProductSheet } from './catalogue/ProductSheet';
import { PromotableProductCard } from './catalogue/PromotableProductCard';
import { SortButton, type ProductSort } from './catalogue/SortButton';
import { useSheetItem } from './sharing/useSheetItem';

/** After this long on another screen, prices and rates are refetched. */
const STALE_AFTER_MS = 60_000;

function CatalogueHeader(): ReactNode {
  const { t } = useTranslation('promoter');
  const amountNgwee = useGetPromoterStatsQuery({ dayCount: 7 }).data?.earnings.amountNgwee;
  const subtitle = amountNgwee
    ? t('catalogue.earnedThisWeek', { amount: formatKwacha(amountNgwee) })
    : t('catalogue.subtitle');

  return <TabHeader icon={Megaphone} title={t('catalogue.title')} subtitle={subtitle} />;
}

export function PromoterCatalogueScreen(): ReactNode {
  const { t } = useTranslation('promoter');
  const { query, field } = useSearchText();
  const [category, setCategory] = useState<StoreCategory>();
  const [sort, setSort] = useState<ProductSort>('earnings');
  const list = usePagedList(promotableProductPages, { query, category, sort });
  const { item: selectedProduct, openItem, visibility } = useSheetItem<PromotableProduct>();
  const isFiltered = query !== '' || category !== undefined;
  const emptyKey = isFiltered ? 'noResults' : 'empty';
  useRefreshOnReturn(list.refresh, STALE_AFTER_MS);

  const renderProduct = useCallback(
    ({ item }: { item: PromotableProduct }) => (
      <PromotableProductCard product={item} onPress={openItem} />
    ),
    [openItem],
  );

  function clearFilters(): void {
    field.onChangeText('');
    setCategory(undefined);
  }

  return (
    <Screen scroll={false} header={<CatalogueHeader />}>
      <Row gap="sm">
        <Stack flex>
          <SearchField {...field} label={t('catalogue.search')} />
        </Stack>
        <SortButton value={sort} onChange={setSort} />
      </Row>
      <CategoryChips value={category} onChange={setCategory} />
      {selectedProduct && <ProductSheet {...visibility} product={selectedProduct} />}
      <PagedGridView
        key={`${sort}:${category}:${query}`}
        list={list}
        keyExtractor={product => product.id}
        renderItem={renderProduct}
        empty={
          <EmptyState
            illustration={isFiltered ? 'search' : 'megaphone'}
            title={t(`catalogue.${emptyKey}.title`)}
            message={t(`catalogue.${emptyKey}.message`)}
            action={{
              label: t(`catalogue.${emptyKey}.action`),
              onPress: isFiltered ? clearFilters : list.refresh,
            }}
          />
        }
      />
    </Screen>
  );
}
