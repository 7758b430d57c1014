import WalletIcon from 'lucide-react-native/icons/wallet';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  ChipRow,
  EmptyState,
  ListGroupItem,
  Screen,
  SectionHeader,
  Skeleton,
  spacing,
  Stack,
} from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerNow } from '@/hooks/useServerNow';
import { useGetWalletQuery, type WalletTxn } from '@/shared/api';
import { walletTransactionPages } from '@/shared/api/wallet';
import { formatDay, getDayIndex } from '@/shared/utils';
import { PagedListView, TabHeader } from '@/view/elements';

import { BalanceHero } from './components/BalanceHero';
import { EntryRow } from './components/EntryRow';

const FILTERS = ['all', 'credit', 'refund', 'withdrawal', 'payment'] as const;
const HERO_HEIGHT = 168;

interface DayRow {
  entry: WalletTxn;
  isFirst: boolean;
  isLast: boolean;
}

function groupByDay(entries: readonly WalletTxn[]): DayRow[] {
  const days = entries.map(entry => getDayIndex(entry.createdAt));
  return entries.map((entry, index) => ({
    entry,
    isFirst: days[index] !== days[index - 1],
    isLast: days[index] !== days[index + 1],
  }));
}

export function WalletScreen(): ReactNode {
  const { t } = useTranslation(['wallet', 'common']);
  const now = useServerNow();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const walletQuery = useGetWalletQuery();
  const entries = usePagedList(walletTransactionPages, filter === 'all' ? {} : { kind: filter });
  const rows = useMemo(() => entries.items && groupByDay(entries.items), [entries.items]);

  function refreshWallet(): Promise<unknown> {
    return Promise.all([walletQuery.refetch(), entries.refresh()]);
  }

  const emptyAction =
    filter === 'all'
      ? { label: t('common:actions.refresh'), onPress: refreshWallet }
      : { label: t('wallet.showAll'), onPress: () => setFilter('all') };

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader icon={WalletIcon} title={t('wallet.title')} subtitle={t('wallet.subtitle')} />
      }
    >
      <PagedListView
        extendUnderHeader
        list={{
          ...entries,
          items: rows,
          error: entries.error ?? (walletQuery.isError ? walletQuery.error : undefined),
          refresh: refreshWallet,
        }}
        gap="none"
        keyExtractor={row => row.entry.id}
        getItemType={row => (row.isFirst ? 'entryWithHeading' : 'entry')}
        header={
          <>
            {walletQuery.data && <BalanceHero wallet={walletQuery.data} now={now} />}
            {walletQuery.isLoading && <Skeleton height={HERO_HEIGHT} radius="floating" />}
            {walletQuery.data?.withdrawalLimits.isBlocked && (
              <Banner tone="warning" message={t('errors.withdrawals_blocked')} />
            )}
            <ChipRow
              label={t('wallet.filterLabel')}
              options={FILTERS.map(value => ({ value, label: t(`wallet.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={({ item: { entry, isFirst, isLast } }) => (
          <Stack gap="sm" style={isLast && styles.lastOfDay}>
            {isFirst && <SectionHeader small title={formatDay(entry.createdAt, now)} />}
            <ListGroupItem isFirst={isFirst} isLast={isLast}>
              <EntryRow entry={entry} now={now} />
            </ListGroupItem>
          </Stack>
        )}
        empty={
          <EmptyState
            illustration="purse"
            title={t(`wallet.empty.${filter}.title`)}
            message={t(`wallet.empty.${filter}.message`)}
            action={{ ...emptyAction, variant: 'secondary' }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lastOfDay: { paddingBottom: spacing.md },
});
