import type { FeatureRoutes } from '@/navigation';

export const reviewsRoutes: FeatureRoutes = {
  stackScreens: [],
};
