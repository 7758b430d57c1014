import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/design-system';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useAppNavigation } from '@/navigation';
import type { VendorStore } from '@/shared/api';
import { createStoreAction } from '@/shared/api/vendorStore';
import { translateError } from '@/shared/i18n';
import { QueryView, TabHeader } from '@/view/elements';

import { StoreInvitation } from './StoreInvitation';
import { useOwnStore } from './useOwnStore';

interface StoreGateProps {
  /** The tab's name. */
  title: string;
  children: (store: VendorStore) => ReactNode;
}

/** Renders a vendor tab once there is a store, and until then leads to Store Setup. */
export function StoreGate({ title, children }: StoreGateProps): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  const { query, store } = useOwnStore();
  const [creation] = useOutboxEntries(createStoreAction);

  if (store) {
    return children(store);
  }
  return (
    <Screen
      header={
        <TabHeader
          icon={Store}
          title={title}
          subtitle={store === null ? t('invitation.subtitle') : undefined}
        />
      }
      footer={
        store === null &&
        !creation && (
          <Button
            label={t('invitation.start')}
            trailingIcon={ArrowRight}
            size="medium"
            onPress={() => navigation.navigate('StoreSetup')}
          />
        )
      }
      onRefresh={query.refetch}
    >
      {creation ? (
        <EmptyState
          illustration="outbox"
          title={t('invitation.queuedTitle', { name: creation.payload.name })}
          message={
            creation.status === 'refused' ? translateError(creation.error) : t('saving.queued')
          }
          action={{ label: t('saving.openOutbox'), onPress: () => navigation.navigate('Outbox') }}
        />
      ) : (
        <QueryView query={query}>{() => <StoreInvitation />}</QueryView>
      )}
    </Screen>
  );
}
