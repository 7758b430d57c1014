import { api, createPagedQuery } from '@/shared/api';
import { onSocketEvent } from '@/shared/socket';

import { getOrderTag } from './orders';

api.enhanceEndpoints({
  endpoints: {
    getDigitalReceipt: {
      providesTags: (_receipt, _error, { orderId }) => ['Wallet', getOrderTag(orderId)],
    },
    getWallet: { providesTags: ['Wallet'] },
    getWalletTransaction: { providesTags: ['Wallet'] },
    requestWithdrawal: { invalidatesTags: ['Wallet'] },
  },
});

export const walletTransactionPages = createPagedQuery(api.endpoints.listWalletTransactions, () => [
  'Wallet',
]);

onSocketEvent('wallet:updated', (_entry, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Wallet'])),
);
