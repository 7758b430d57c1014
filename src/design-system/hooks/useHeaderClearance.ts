import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../tokens';

/** Returns the height at the top of the screen covered by the status bar and the header. */
export function useHeaderClearance(): number {
  return useSafeAreaInsets().top + spacing.sm + sizes.header;
}
