import type { FeatureRoutes } from '@/navigation';

export const ordersRoutes: FeatureRoutes = {
  stackScreens: [],
};
