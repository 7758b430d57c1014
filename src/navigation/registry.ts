import { accountRoutes } from '@/view/screens/account/routes';
import { addressesRoutes } from '@/view/screens/addresses/routes';
import { authRoutes } from '@/view/screens/auth/routes';
import { chatRoutes } from '@/view/screens/chat/routes';
import { customerRoutes } from '@/view/screens/customer/routes';
import { jobRoutes } from '@/view/screens/job/routes';
import { notificationsRoutes } from '@/view/screens/notifications/routes';
import { ordersRoutes } from '@/view/screens/orders/routes';
import { promoterRoutes } from '@/view/screens/promoter/routes';
import { reviewsRoutes } from '@/view/screens/reviews/routes';
import { shopperRoutes } from '@/view/screens/shopper/routes';
import { vendorRoutes } from '@/view/screens/vendor/routes';
import { verificationRoutes } from '@/view/screens/verification/routes';
import { walletRoutes } from '@/view/screens/wallet/routes';

const features = [
  accountRoutes,
  addressesRoutes,
  authRoutes,
  chatRoutes,
  customerRoutes,
  jobRoutes,
  notificationsRoutes,
  ordersRoutes,
  promoterRoutes,
  reviewsRoutes,
  shopperRoutes,
  vendorRoutes,
  verificationRoutes,
  walletRoutes,
];

export const stackScreens = features.flatMap(feature => feature.stackScreens);
export const tabScreens = features.flatMap(feature => feature.tabScreens ?? []);
export const headlessComponents = features.flatMap(feature => feature.headlessComponents ?? []);
export const tabHeaderActions = features.flatMap(feature => feature.tabHeaderActions ?? []);
