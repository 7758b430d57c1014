import { useCartItemCount } from '@/hooks/useCart';
import type { FeatureRoutes } from '@/navigation';

import { CartDraftWatcher } from './cart/CartDraftWatcher';

export const customerRoutes: FeatureRoutes = {
  stackScreens: [
    { name: 'Search', getComponent: () => require('./SearchScreen').SearchScreen },
    { name: 'StoreDetail', getComponent: () => require('./StoreDetailScreen').StoreDetailScreen },
    {
      name: 'ProductDetail',
      getComponent: () => require('./ProductDetailScreen').ProductDetailScreen,
    },
    { name: 'Checkout', getComponent: () => require('./CheckoutScreen').CheckoutScreen },
  ],
  tabScreens: [
    {
      name: 'CustomerHome',
      getComponent: () => require('./CustomerHomeScreen').CustomerHomeScreen,
    },
    {
      name: 'Cart',
      getComponent: () => require('./CartScreen').CartScreen,
      useBadgeCount: useCartItemCount,
    },
  ],
  headlessComponents: [CartDraftWatcher],
};
