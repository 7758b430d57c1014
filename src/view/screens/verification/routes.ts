import type { FeatureRoutes } from '@/navigation';

export const verificationRoutes: FeatureRoutes = {
  stackScreens: [
    {
      name: 'ShopperApplication',
      getComponent: () => require('./ApplicationScreens').ShopperApplicationScreen,
    },
    {
      name: 'CourierApplication',
      getComponent: () => require('./ApplicationScreens').CourierApplicationScreen,
    },
    {
      name: 'IdentityVerification',
      getComponent: () => require('./ApplicationScreens').IdentityVerificationScreen,
    },
  ],
};
