import type { FeatureRoutes } from '@/navigation';

export const addressesRoutes: FeatureRoutes = {
  stackScreens: [
    { name: 'AddressList', getComponent: () => require('./AddressListScreen').AddressListScreen },
    {
      name: 'AddressPicker',
      getComponent: () => require('./AddressPickerScreen').AddressPickerScreen,
    },
  ],
};
