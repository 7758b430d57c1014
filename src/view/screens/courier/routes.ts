import type { FeatureRoutes } from '@/navigation';

export const courierRoutes: FeatureRoutes = {
  stackScreens: [
    { name: 'CourierJob', getComponent: () => require('./CourierJobScreen').CourierJobScreen },
  ],
};
