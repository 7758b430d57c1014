import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, Row, Screen, SuccessMark } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { WalletTxn } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';

import { describeAccount } from '../mobileMoney';
import { useLiveEntry } from '../useLiveEntry';
import { EntryFacts } from './EntryFacts';
import { PendingMark, RESULT_MARK_SIZE, ResultHeading } from './ResultHeading';
import { WithdrawalFailureBanner } from './WithdrawalFailureBanner';

const MARKS = {
  pending: <PendingMark illustration="coin" />,
  paid: <SuccessMark size={RESULT_MARK_SIZE} />,
  failed: <IconTile icon={Undo2} tone="danger" size={RESULT_MARK_SIZE} round />,
};

interface WithdrawalResultProps {
  header: ReactNode;
  requestedEntry: WalletTxn;
  onRetry: () => void;
}

export function WithdrawalResult({
  header,
  requestedEntry,
  onRetry,
}: WithdrawalResultProps): ReactNode {
  const { t } = useTranslation(['wallet', 'common']);
  const navigation = useAppNavigation();
  const entry = useLiveEntry(requestedEntry.id, requestedEntry).currentData ?? requestedEntry;
  const status = entry.status === 'paid' || entry.status === 'failed' ? entry.status : 'pending';
  const values = {
    amount: formatKwacha(entry.amountNgwee),
    provider: entry.withdrawal && describeAccount(entry.withdrawal).provider,
  };

  return (
    <Screen
      header={header}
      footer={
        <Row>
          <Button
            flex
            label={t('common:actions.done')}
            variant={status === 'paid' ? 'primary' : 'secondary'}
            onPress={navigation.goBack}
          />
          {status === 'failed' && (
            <Button flex label={t('withdrawal.tryAgain')} onPress={onRetry} />
          )}
        </Row>
      }
    >
      <ResultHeading
        mark={MARKS[status]}
        title={t(`withdrawal.${status}Title`, values)}
        message={t(`withdrawal.${status}Message`, values)}
      />
      <WithdrawalFailureBanner entry={entry} />
      <EntryFacts entry={entry} />
    </Screen>
  );
}
