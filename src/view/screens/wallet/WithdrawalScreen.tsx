import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, SkeletonList } from '@/design-system';
import { useCurrentUser } from '@/hooks/useSession';
import { api, useGetWalletQuery, type WalletTxn } from '@/shared/api';
import { QueryView, StackHeader } from '@/view/elements';

import { WithdrawalForm, type WithdrawalValues } from './components/WithdrawalForm';
import { WithdrawalResult } from './components/WithdrawalResult';
import { suggestProvider } from './mobileMoney';

const RECENT_WITHDRAWAL_COUNT = 5;

export function WithdrawalScreen(): ReactNode {
  const { t } = useTranslation('wallet');
  const walletQuery = useGetWalletQuery();
  const [listEntries] = api.endpoints.listWalletTransactions.useLazyQuery();
  const ownPhone = useCurrentUser()?.phone ?? '';
  const [requestedEntry, setRequestedEntry] = useState<WalletTxn>();
  // The values outlive `WithdrawalForm`, so that a failed withdrawal can be corrected and retried.
  const form = useForm<WithdrawalValues>({ defaultValues: loadDefaultValues });
  const header = <StackHeader title={t('withdrawal.title')} subtitle={t('withdrawal.subtitle')} />;

  /** Suggests the account of the last paid withdrawal, or else the user's own number. */
  async function loadDefaultValues(): Promise<WithdrawalValues> {
    const { data } = await listEntries({ kind: 'withdrawal', limit: RECENT_WITHDRAWAL_COUNT });
    const account = data?.items.find(entry => entry.status === 'paid')?.withdrawal;
    return {
      amount: '',
      phone: account?.msisdn ?? ownPhone,
      provider: account?.provider ?? suggestProvider(ownPhone),
    };
  }

  if (requestedEntry) {
    return (
      <WithdrawalResult
        header={header}
        requestedEntry={requestedEntry}
        onRetry={() => setRequestedEntry(undefined)}
      />
    );
  }
  if (form.formState.isLoading || walletQuery.data === undefined) {
    const skeleton = <SkeletonList heroHeight={200} rowCount={2} />;
    return (
      <Screen header={header}>
        <QueryView query={walletQuery} skeleton={skeleton}>
          {() => skeleton}
        </QueryView>
      </Screen>
    );
  }
  return (
    <FormProvider {...form}>
      <WithdrawalForm header={header} wallet={walletQuery.data} onRequested={setRequestedEntry} />
    </FormProvider>
  );
}
