import type { FeatureRoutes } from '@/navigation';

export const verificationRoutes: FeatureRoutes = {
  stackScreens: [],
};
