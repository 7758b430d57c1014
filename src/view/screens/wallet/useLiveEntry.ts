import { api, useGetWalletTransactionQuery, type WalletTxn } from '@/shared/api';
import type { QueryResult } from '@/view/elements';

import { getEntryState } from './entries';
import { RESULT_POLL_INTERVAL_MS } from './mobileMoney';

/** Reads a wallet entry, and polls it while it is a withdrawal without a result. */
export function useLiveEntry(
  transactionId: string,
  initialEntry?: WalletTxn,
): QueryResult<WalletTxn> {
  const query = useGetWalletTransactionQuery({ transactionId });
  const entry = query.currentData ?? initialEntry;

  api.endpoints.getWalletTransaction.useQuerySubscription(
    { transactionId },
    {
      skip: entry === undefined || getEntryState(entry) !== 'sending',
      pollingInterval: RESULT_POLL_INTERVAL_MS,
    },
  );
  return query;
}
