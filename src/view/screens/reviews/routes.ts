import type { FeatureRoutes } from '@/navigation';

export const reviewsRoutes: FeatureRoutes = {
  stackScreens: [
    {
      name: 'ReviewEditor',
      getComponent: () => require('./ReviewEditorScreen').ReviewEditorScreen,
    },
    { name: 'ReviewList', getComponent: () => require('./ReviewListScreen').ReviewListScreen },
  ],
};
