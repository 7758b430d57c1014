import type { FeatureRoutes } from '@/navigation';

import { NotificationBell } from './components/NotificationBell';
import { NotificationRouter } from './components/NotificationRouter';
import { VisibleOrderObserver } from './components/VisibleOrderObserver';

export const notificationsRoutes: FeatureRoutes = {
  stackScreens: [
    {
      name: 'NotificationList',
      getComponent: () => require('./NotificationListScreen').NotificationListScreen,
    },
    {
      name: 'NotificationSettings',
      getComponent: () => require('./NotificationSettingsScreen').NotificationSettingsScreen,
    },
    { name: 'Outbox', getComponent: () => require('./OutboxScreen').OutboxScreen },
  ],
  headlessComponents: [NotificationRouter, VisibleOrderObserver],
  tabHeaderActions: [NotificationBell],
};
