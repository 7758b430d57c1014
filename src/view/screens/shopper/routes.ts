import type { FeatureRoutes } from '@/navigation';

export const shopperRoutes: FeatureRoutes = {
  stackScreens: [],
};
