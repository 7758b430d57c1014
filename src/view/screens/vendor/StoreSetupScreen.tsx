import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/design-system';
import { QueryView, StackHeader } from '@/view/elements';

import { StoreForm } from './store/StoreForm';
import { useOwnStore } from './store/useOwnStore';

export function StoreSetupScreen(): ReactNode {
  const { t } = useTranslation('vendor');
  const { query, store } = useOwnStore();

  return store === undefined ? (
    <Screen header={<StackHeader title={t('setup.edit.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  ) : (
    <StoreForm store={store} />
  );
}
