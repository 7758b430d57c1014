import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChipRow,
  EmptyState,
  IconButton,
  Row,
  Screen,
  SearchField,
  Stack,
  useIsCompactLayout,
} from '@/design-system';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppNavigation } from '@/navigation';
import type { VendorProduct, VendorStore } from '@/shared/api';
import { createProductAction } from '@/shared/api/vendorProducts';
import { PagedListView, TabHeader } from '@/view/elements';

import { DraftRow, ProductRow } from './products/ProductRow';
import { useInventory, type InventoryFilter } from './products/useInventory';
import { PausedBanner } from './store/PausedBanner';
import { StoreGate } from './store/StoreGate';

const FILTERS = [
  { value: 'all', countName: 'all' },
  { value: 'low_stock', countName: 'lowStock' },
  { value: 'sold_out', countName: 'soldOut' },
  { value: 'hidden', countName: 'hidden' },
] as const;

export function VendorProductsScreen(): ReactNode {
  const { t } = useTranslation('vendor');

  return <StoreGate title={t('products.title')}>{store => <Inventory store={store} />}</StoreGate>;
}

function Inventory({ store }: { store: VendorStore }): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  // A compact layout has no room for a footer, so its action is beside the search field.
  const isCompact = useIsCompactLayout();
  const [filter, setFilter] = useState<InventoryFilter>('all');
  const { query, field } = useSearchText();
  const list = useInventory(filter, query);
  const drafts = useOutboxEntries(createProductAction);
  const lowStockThreshold = list.firstPage?.lowStockThreshold ?? 0;
  const isFiltered = filter !== 'all' || field.value !== '';
  const hasNoProducts = !isFiltered && list.items?.length === 0 && drafts.length === 0;
  const isPaused = store.status === 'paused';
  const addAction = {
    label: t('products.add'),
    icon: Plus,
    onPress: () => navigation.navigate('ProductEditor'),
  };

  const renderRow = useCallback(
    ({ item }: { item: VendorProduct }) => (
      <ProductRow storedProduct={item} lowStockThreshold={lowStockThreshold} />
    ),
    [lowStockThreshold],
  );

  function showAllProducts(): void {
    setFilter('all');
    field.onChangeText('');
  }

  const emptyState = isFiltered ? (
    <EmptyState
      illustration="search"
      title={t('products.noMatch.title')}
      message={t('products.noMatch.message')}
      action={{
        label: t('products.noMatch.action'),
        variant: 'secondary',
        onPress: showAllProducts,
      }}
    />
  ) : (
    hasNoProducts && (
      <EmptyState
        illustration="parcel"
        tone="warning"
        title={t('products.empty.title')}
        message={t('products.empty.message')}
        action={addAction}
      />
    )
  );

  return (
    <Screen
      scroll={false}
      header={<TabHeader icon={Package} title={t('products.title')} subtitle={store.name} />}
      footer={
        !isCompact &&
        !hasNoProducts &&
        field.value === '' && <Button {...addAction} size="medium" />
      }
    >
      {!hasNoProducts && (
        <Row gap="sm">
          <Stack flex>
            <SearchField {...field} label={t('products.search')} />
          </Stack>
          {isCompact && <IconButton {...addAction} variant="primary" size={48} round />}
        </Row>
      )}
      <PagedListView
        // The key resets the scroll offset, so that a search starts at its first result.
        key={query}
        list={list}
        renderItem={renderRow}
        keyExtractor={product => product.id}
        gap="sm"
        empty={emptyState}
        header={
          <>
            {!hasNoProducts && (
              <ChipRow
                label={t('products.filter')}
                options={FILTERS.map(({ value, countName }) => ({
                  value,
                  label: t(`products.filters.${countName}`),
                  count: list.firstPage?.counts[countName],
                }))}
                value={filter}
                onChange={setFilter}
              />
            )}
            {isPaused && <PausedBanner />}
            {drafts.map(entry => (
              <DraftRow key={entry.id} entry={entry} />
            ))}
          </>
        }
      />
    </Screen>
  );
}
