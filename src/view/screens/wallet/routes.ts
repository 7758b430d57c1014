import type { FeatureRoutes } from '@/navigation';

import { PendingPaymentOpener } from './components/PendingPaymentOpener';

export const walletRoutes: FeatureRoutes = {
  stackScreens: [
    { name: 'Payment', getComponent: () => require('./PaymentScreen').PaymentScreen },
    { name: 'Withdrawal', getComponent: () => require('./WithdrawalScreen').WithdrawalScreen },
    {
      name: 'TransactionDetail',
      getComponent: () => require('./TransactionDetailScreen').TransactionDetailScreen,
    },
    {
      name: 'DigitalReceipt',
      getComponent: () => require('./DigitalReceiptScreen').DigitalReceiptScreen,
    },
  ],
  tabScreens: [{ name: 'Wallet', getComponent: () => require('./WalletScreen').WalletScreen }],
  headlessComponents: [PendingPaymentOpener],
};
