import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Height that the floating tab bar covers above the bottom inset; 0 outside a tab navigator. */
export const TabBarClearanceContext = createContext(0);

/** Returns the height at the bottom of the screen covered by the system bar and the tab bar. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + useContext(TabBarClearanceContext);
}
