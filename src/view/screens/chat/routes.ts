import type { FeatureRoutes } from '@/navigation';

export const chatRoutes: FeatureRoutes = {
  stackScreens: [
    { name: 'Chat', getComponent: () => require('./ChatScreen').ChatScreen },
    { name: 'PhotoViewer', getComponent: () => require('./PhotoViewerScreen').PhotoViewerScreen },
  ],
};
