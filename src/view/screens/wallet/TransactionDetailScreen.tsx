import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Banner,
  Card,
  Divider,
  IconTile,
  Screen,
  Stack,
  Text,
  useIsCompactLayout,
} from '@/design-system';
import type { RootScreenProps } from '@/navigation';
import type { WalletTxn } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { QueryView, StackHeader } from '@/view/elements';

import { EntryFacts } from './components/EntryFacts';
import { EntryLinks } from './components/EntryLinks';
import { EntryTimeline } from './components/EntryTimeline';
import { WithdrawalFailureBanner } from './components/WithdrawalFailureBanner';
import { ENTRY_APPEARANCES, formatEntryAmount, getEntryState, getEntryTitle } from './entries';
import { useLiveEntry } from './useLiveEntry';

export function TransactionDetailScreen({
  route,
}: RootScreenProps<'TransactionDetail'>): ReactNode {
  const { t } = useTranslation('wallet');
  const query = useLiveEntry(route.params.transactionId);

  return (
    <Screen header={<StackHeader title={t('transaction.title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>{entry => <TransactionDetail entry={entry} />}</QueryView>
    </Screen>
  );
}

function TransactionDetail({ entry }: { entry: WalletTxn }): ReactNode {
  const { t } = useTranslation('wallet');
  const isCompact = useIsCompactLayout();
  const { reason, amountNgwee, deductedNgwee } = entry;
  const state = getEntryState(entry);
  const { icon, iconTone, statusTone } = ENTRY_APPEARANCES[state];

  return (
    <>
      <Card padding="lg">
        <Stack gap="sm" align="center">
          <IconTile icon={icon} tone={iconTone} size={56} />
          <Stack gap="none" align="center">
            <Text role="heading" variant="title" align="center">
              {getEntryTitle(entry)}
            </Text>
            <Text
              variant={isCompact ? 'display' : 'metric'}
              color={state === 'failed' ? 'textTertiary' : 'text'}
              strikethrough={state === 'failed'}
            >
              {formatEntryAmount(entry)}
            </Text>
          </Stack>
          <Badge label={t(`entry.statuses.${state}`)} tone={statusTone} />
        </Stack>
        <Divider dashed />
        <Text color="textSecondary" align="center">
          {t(state === 'failed' ? 'transaction.failedMessage' : `entry.explanations.${reason}`)}
        </Text>
      </Card>
      {state === 'held' && <Banner tone="warning" message={t('transaction.heldMessage')} />}
      {deductedNgwee > 0 && (
        <Banner
          message={t('transaction.deductedMessage', {
            original: formatKwacha(amountNgwee + deductedNgwee),
            deducted: formatKwacha(deductedNgwee),
          })}
        />
      )}
      <WithdrawalFailureBanner entry={entry} />
      <EntryTimeline entry={entry} />
      <EntryFacts entry={entry} />
      <EntryLinks entry={entry} />
    </>
  );
}
