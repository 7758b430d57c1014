import type { FeatureRoutes } from '@/navigation';

export const accountRoutes: FeatureRoutes = {
  stackScreens: [
    {
      name: 'ProfileEditor',
      getComponent: () => require('./ProfileEditorScreen').ProfileEditorScreen,
    },
    {
      name: 'ProblemReport',
      getComponent: () => require('./ProblemReportScreen').ProblemReportScreen,
    },
    {
      name: 'DataDeletion',
      getComponent: () => require('./DataDeletionScreen').DataDeletionScreen,
    },
    { name: 'Help', getComponent: () => require('./HelpScreen').HelpScreen },
    { name: 'Terms', phase: 'any', getComponent: () => require('./TermsScreen').TermsScreen },
    {
      name: 'PrivacyNotice',
      phase: 'any',
      getComponent: () => require('./PrivacyNoticeScreen').PrivacyNoticeScreen,
    },
  ],
  tabScreens: [{ name: 'Profile', getComponent: () => require('./ProfileScreen').ProfileScreen }],
};
