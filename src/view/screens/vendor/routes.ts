import type { FeatureRoutes } from '@/navigation';

export const vendorRoutes: FeatureRoutes = {
  stackScreens: [],
};
