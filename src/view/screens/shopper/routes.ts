import { useRoleUnreadCount } from '@/hooks/useUnreadMessages';
import type { FeatureRoutes } from '@/navigation';

export const shopperRoutes: FeatureRoutes = {
  stackScreens: [
    {
      name: 'LocationConsent',
      getComponent: () => require('./LocationConsentScreen').LocationConsentScreen,
    },
    { name: 'BatteryHelp', getComponent: () => require('./BatteryHelpScreen').BatteryHelpScreen },
  ],
  tabScreens: [
    { name: 'ShopperHome', getComponent: () => require('./HomeScreens').ShopperHomeScreen },
    { name: 'CourierHome', getComponent: () => require('./HomeScreens').CourierHomeScreen },
    {
      name: 'JobList',
      getComponent: () => require('./JobListScreen').JobListScreen,
      useBadgeCount: useRoleUnreadCount,
    },
  ],
};
