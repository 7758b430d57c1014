import type { FeatureRoutes } from '@/navigation';

export const addressesRoutes: FeatureRoutes = {
  stackScreens: [],
};
