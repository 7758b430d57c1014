import { useTranslation } from 'react-i18next';

import { useIsCompactLayout } from '@/design-system';

export function useSearchLabel(): string {
  const { t } = useTranslation('customer');
  return t(useIsCompactLayout() ? 'search.shortLabel' : 'search.label');
}
