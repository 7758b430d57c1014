import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, Screen } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerNow } from '@/hooks/useServerNow';
import type { RootScreenProps } from '@/navigation';
import { retryOutboxEntry, selectOutboxEntries } from '@/shared/outbox';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { PagedListView, StackHeader } from '@/view/elements';

import { OutboxEntryCard } from './components/OutboxEntryCard';

const SINGLE_PAGE = { error: undefined, isLoadingMore: false, hasMore: false, loadMore: () => {} };

export function OutboxScreen({ navigation }: RootScreenProps<'Outbox'>): ReactNode {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const now = useServerNow();
  const entries = useAppSelector(selectOutboxEntries);
  const items = [
    ...entries.filter(({ status }) => status === 'refused'),
    ...entries.filter(({ status }) => status !== 'refused'),
  ];

  function retryDelayedEntries(): void {
    for (const { id } of entries.filter(({ status }) => status === 'delayed')) {
      dispatch(retryOutboxEntry(id));
    }
  }

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('outbox.title')} subtitle={t('outbox.subtitle')} />}
    >
      <PagedListView
        extendUnderHeader
        list={{ ...SINGLE_PAGE, items, refresh: retryDelayedEntries }}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => <OutboxEntryCard entry={item} now={now} />}
        header={!isOnline && entries.length > 0 && <Banner message={t('outbox.offlineNote')} />}
        empty={
          <EmptyState
            illustration="outbox"
            tone="success"
            title={t('outbox.empty.title')}
            message={t('outbox.empty.message')}
            action={{ label: t('outbox.empty.action'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
