import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Chip,
  Row,
  SectionHeader,
  spacing,
  useBottomClearance,
  useIsCompactLayout,
} from '@/design-system';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { recentSearchesCleared } from '@/shared/redux/browsingSlice';
import { STORE_CATEGORIES, type StoreCategory } from '@/view/elements';

import { CategoryTile } from '../components/CategoryTile';

interface SearchSuggestionsProps {
  onSelectQuery: (query: string) => void;
  onSelectCategory: (category: StoreCategory) => void;
}

/** Recent searches and the categories, shown before anything is typed or chosen. */
export function SearchSuggestions({
  onSelectQuery,
  onSelectCategory,
}: SearchSuggestionsProps): ReactNode {
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const recentSearches = useAppSelector(state => state.browsing.recentSearches);
  const tileWidth = useIsCompactLayout() ? '33.3%' : '25%';
  const paddingBottom = useBottomClearance() + spacing.lg;

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {recentSearches.length > 0 && (
        <>
          <SectionHeader
            title={t('search.recent')}
            action={{
              label: t('search.clearRecent'),
              onPress: () => dispatch(recentSearchesCleared()),
            }}
          />
          <Row gap="sm" wrap>
            {recentSearches.map(query => (
              <Chip key={query} label={query} icon={Clock} onPress={() => onSelectQuery(query)} />
            ))}
          </Row>
        </>
      )}
      <SectionHeader title={t('search.browse')} />
      <Row gap="none" align="flex-start" wrap>
        {STORE_CATEGORIES.map(category => (
          <CategoryTile
            key={category}
            category={category}
            size={66}
            style={[styles.category, { width: tileWidth }]}
            onPress={() => onSelectCategory(category)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  category: { marginBottom: spacing.lg },
});
