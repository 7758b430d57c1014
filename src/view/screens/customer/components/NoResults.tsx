import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/design-system';
import { useAppNavigation } from '@/navigation';

export function NoResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation('customer');
  const navigation = useAppNavigation();

  return (
    <EmptyState
      illustration="search"
      title={query ? t('search.emptyTitle', { query }) : t('search.emptyCategoryTitle')}
      message={t('search.emptyMessage')}
      action={{ label: t('home.hero.title'), onPress: () => navigation.navigate('NewRequest') }}
    />
  );
}
