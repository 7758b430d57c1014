import type { FeatureRoutes } from '@/navigation';

import { PendingClickHandler } from './links/PendingClickHandler';

export const promoterRoutes: FeatureRoutes = {
  stackScreens: [
    {
      name: 'ReferralLink',
      getComponent: () => require('./ReferralLinkScreen').ReferralLinkScreen,
    },
  ],
  tabScreens: [
    {
      name: 'PromoterCatalogue',
      getComponent: () => require('./PromoterCatalogueScreen').PromoterCatalogueScreen,
    },
    {
      name: 'PromoterStats',
      getComponent: () => require('./PromoterStatsScreen').PromoterStatsScreen,
    },
  ],
  headlessComponents: [PendingClickHandler],
};
