import type { FeatureRoutes } from '@/navigation';

export const walletRoutes: FeatureRoutes = {
  stackScreens: [],
};
