import type { FeatureRoutes } from '@/navigation';

export const promoterRoutes: FeatureRoutes = {
  stackScreens: [],
};
