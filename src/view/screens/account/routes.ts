import type { FeatureRoutes } from '@/navigation';

export const accountRoutes: FeatureRoutes = {
  stackScreens: [
    { name: 'Terms', phase: 'any', getComponent: () => require('./TermsScreen').TermsScreen },
    {
      name: 'PrivacyNotice',
      phase: 'any',
      getComponent: () => require('./PrivacyNoticeScreen').PrivacyNoticeScreen,
    },
  ],
  tabScreens: [{ name: 'Profile', getComponent: () => require('./ProfileScreen').ProfileScreen }],
};
