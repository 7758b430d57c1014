import type { FeatureRoutes } from '@/navigation';

export const courierRoutes: FeatureRoutes = {
  stackScreens: [],
};
