// RootNavigator imports every feature, so exporting it here would create import cycles.
export { navigationRef } from './navigationRef';
export { openScreen, type ScreenTarget } from './openScreen';
export type * from './types';
export * from './useAppNavigation';
export * from './useUnsavedChangesGuard';
