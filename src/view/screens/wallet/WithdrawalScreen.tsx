import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/design-system';
import { useCurrentUser } from '@/hooks/useSession';
import { useGetWalletQuery, type WalletTxn } from '@/shared/api';
import { QueryView, StackHeader } from '@/view/elements';

import { WithdrawalForm, type WithdrawalValues } from './components/WithdrawalForm';
import { WithdrawalResult } from './components/WithdrawalResult';
import { suggestProvider } from './mobileMoney';

export function WithdrawalScreen(): ReactNode {
  const { t } = useTranslation('wallet');
  const walletQuery = useGetWalletQuery();
  const ownPhone = useCurrentUser()?.phone ?? '';
  const [requestedEntry, setRequestedEntry] = useState<WalletTxn>();
  // The values outlive `WithdrawalForm`, so that a failed withdrawal can be corrected and retried.
  const form = useForm<WithdrawalValues>({
    defaultValues: { amount: '', phone: ownPhone, provider: suggestProvider(ownPhone) },
  });
  const header = <StackHeader title={t('withdrawal.title')} subtitle={t('withdrawal.subtitle')} />;

  if (requestedEntry) {
    return (
      <WithdrawalResult
        header={header}
        requestedEntry={requestedEntry}
        onRetry={() => setRequestedEntry(undefined)}
      />
    );
  }
  if (walletQuery.data === undefined) {
    return (
      <Screen header={header}>
        <QueryView query={walletQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <FormProvider {...form}>
      <WithdrawalForm header={header} wallet={walletQuery.data} onRequested={setRequestedEntry} />
    </FormProvider>
  );
}
