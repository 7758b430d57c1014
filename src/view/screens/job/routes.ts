import type { FeatureRoutes } from '@/navigation';

export const jobRoutes: FeatureRoutes = {
  stackScreens: [],
};
