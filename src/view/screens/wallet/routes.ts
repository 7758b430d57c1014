import type { FeatureRoutes } from '@/navigation';

import { PendingPaymentOpener } from './components/PendingPaymentOpener';

export const walletRoutes: FeatureRoutes = {
  stackScreens: [{ name: 'Payment', getComponent: () => require('./PaymentScreen').PaymentScreen }],
  tabScreens: [{ name: 'Wallet', getComponent: () => require('./WalletScreen').WalletScreen }],
  headlessComponents: [PendingPaymentOpener],
};
