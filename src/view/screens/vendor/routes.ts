import type { FeatureRoutes } from '@/navigation';

import { useOrdersBadgeCount } from './orders/useOrdersBadgeCount';
import { OpeningStatusRefresher } from './store/OpeningStatusRefresher';
import { OrderAlertService } from './store/OrderAlertService';

export const vendorRoutes: FeatureRoutes = {
  stackScreens: [
    { name: 'StoreSetup', getComponent: () => require('./StoreSetupScreen').StoreSetupScreen },
    {
      name: 'ProductEditor',
      getComponent: () => require('./ProductEditorScreen').ProductEditorScreen,
    },
    {
      name: 'VendorOrderDetail',
      getComponent: () => require('./VendorOrderDetailScreen').VendorOrderDetailScreen,
    },
  ],
  tabScreens: [
    {
      name: 'VendorDashboard',
      getComponent: () => require('./VendorDashboardScreen').VendorDashboardScreen,
    },
    {
      name: 'VendorOrders',
      getComponent: () => require('./VendorOrdersScreen').VendorOrdersScreen,
      useBadgeCount: useOrdersBadgeCount,
    },
    {
      name: 'VendorProducts',
      getComponent: () => require('./VendorProductsScreen').VendorProductsScreen,
    },
  ],
  headlessComponents: [OpeningStatusRefresher, OrderAlertService],
};
