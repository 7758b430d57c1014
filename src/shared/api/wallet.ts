import { api, createPagedQuery, invalidateAfterRunningQueries } from '@/shared/api';
import { onSocketEvent } from '@/shared/socket';

api.enhanceEndpoints({
  endpoints: {
    getWallet: { providesTags: ['Wallet'] },
    getWalletTransaction: { providesTags: ['Wallet'] },
    requestWithdrawal: { invalidatesTags: ['Wallet'] },
  },
});

export const walletTransactionPages = createPagedQuery(api.endpoints.listWalletTransactions, () => [
  'Wallet',
]);

onSocketEvent('wallet:updated', (_entry, { dispatch }) =>
  dispatch(invalidateAfterRunningQueries(['Wallet'])),
);
