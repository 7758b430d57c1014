import { useRoleUnreadCount } from '@/hooks/useUnreadMessages';
import type { FeatureRoutes } from '@/navigation';

export const ordersRoutes: FeatureRoutes = {
  stackScreens: [
    { name: 'NewRequest', getComponent: () => require('./NewRequestScreen').NewRequestScreen },
    {
      name: 'OrderTracking',
      getComponent: () => require('./OrderTrackingScreen').OrderTrackingScreen,
    },
  ],
  tabScreens: [
    {
      name: 'OrderList',
      getComponent: () => require('./OrderListScreen').OrderListScreen,
      useBadgeCount: useRoleUnreadCount,
    },
  ],
};
