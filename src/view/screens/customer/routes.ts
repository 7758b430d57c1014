import type { FeatureRoutes } from '@/navigation';

export const customerRoutes: FeatureRoutes = {
  stackScreens: [],
};
