import type { FeatureRoutes } from '@/navigation';

import { NotificationBell } from './components/NotificationBell';

export const notificationsRoutes: FeatureRoutes = {
  stackScreens: [],
  tabHeaderActions: [NotificationBell],
};
