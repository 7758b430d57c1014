import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, Screen, SearchField, SegmentedControl, Stack } from '@/design-system';
import { useCartItemCount } from '@/hooks/useCart';
import { useSearchText } from '@/hooks/useSearchText';
import type { RootScreenProps } from '@/navigation';
import { useAppDispatch } from '@/shared/redux';
import { searchRecorded } from '@/shared/redux/browsingSlice';
import { CategoryChips } from '@/view/elements';

import { CartFooter } from './components/CartFooter';
import { useBrowsingPin } from './hooks/useBrowsingPin';
import { useSearchLabel } from './hooks/useSearchLabel';
import { ProductResults, StoreResults } from './search/SearchResults';
import { SearchSuggestions } from './search/SearchSuggestions';

/** Searches products and stores. Without a query it lists a category, or every nearby store. */
export function SearchScreen({ navigation, route }: RootScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation(['customer', 'common']);
  const dispatch = useAppDispatch();
  const pin = useBrowsingPin();
  const searchLabel = useSearchLabel();
  const hasCart = useCartItemCount() > 0;
  const { query, field } = useSearchText();
  const [category, setCategory] = useState(route.params?.category);
  const [resultType, setResultType] = useState(route.params?.resultType ?? 'products');
  const [isBrowsing, setIsBrowsing] = useState(route.params !== undefined);
  const Results = resultType === 'stores' ? StoreResults : ProductResults;

  function recordSearch(): void {
    if (field.value.trim()) {
      dispatch(searchRecorded(field.value.trim()));
    }
  }
  const handleBlur = useEffectEvent(recordSearch);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  return (
    <Screen
      scroll={false}
      header={
        <Row gap="sm">
          <IconButton
            icon={ChevronLeft}
            label={t('common:actions.back')}
            onPress={navigation.goBack}
          />
          <Stack flex>
            <SearchField
              {...field}
              label={searchLabel}
              autoFocus={route.params === undefined}
              onSubmitEditing={recordSearch}
            />
          </Stack>
        </Row>
      }
      footer={hasCart && <CartFooter />}
    >
      {pin && (query || isBrowsing) ? (
        <>
          <SegmentedControl
            label={t('search.resultType')}
            value={resultType}
            onChange={setResultType}
            options={[
              { value: 'products', label: t('search.products') },
              { value: 'stores', label: t('search.stores') },
            ]}
          />
          <CategoryChips value={category} onChange={setCategory} />
          <Results
            key={`${category}:${query}`}
            filter={{ ...pin, query, category }}
            onClearCategory={() => setCategory(undefined)}
          />
        </>
      ) : (
        <SearchSuggestions
          onSelectQuery={field.onChangeText}
          onSelectCategory={selectedCategory => {
            setCategory(selectedCategory);
            setIsBrowsing(true);
          }}
        />
      )}
    </Screen>
  );
}
