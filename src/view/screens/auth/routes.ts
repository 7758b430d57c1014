import type { FeatureRoutes } from '@/navigation';

// The first screen of each phase is that phase's initial route.
export const authRoutes: FeatureRoutes = {
  stackScreens: [
    {
      name: 'SignIn',
      phase: 'signedOut',
      getComponent: () => require('./SignInScreen').SignInScreen,
    },
    {
      name: 'SignInCode',
      phase: 'signedOut',
      getComponent: () => require('./SignInCodeScreen').SignInCodeScreen,
    },
    {
      name: 'RolePicker',
      phase: 'onboarding',
      getComponent: () => require('./RolePickerScreen').RolePickerScreen,
    },
    {
      name: 'NameEntry',
      phase: 'onboarding',
      getComponent: () => require('./NameEntryScreen').NameEntryScreen,
    },
  ],
};
