import type { FeatureRoutes } from '@/navigation';

export const notificationsRoutes: FeatureRoutes = {
  stackScreens: [],
};
