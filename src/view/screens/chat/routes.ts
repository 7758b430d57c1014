import type { FeatureRoutes } from '@/navigation';

export const chatRoutes: FeatureRoutes = {
  stackScreens: [],
};
