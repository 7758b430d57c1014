import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/design-system';

import { useSendShopper } from '../hooks/useSendShopper';

/** An empty result, which offers a shopping request with `query` on its list. */
export function NoResults({ query, message }: { query: string; message: string }): ReactNode {
  const { t } = useTranslation('customer');
  const sendShopper = useSendShopper(query);

  return (
    <EmptyState
      illustration="search"
      title={query ? t('search.emptyTitle', { query }) : t('search.emptyCategoryTitle')}
      message={message}
      action={sendShopper}
    />
  );
}
