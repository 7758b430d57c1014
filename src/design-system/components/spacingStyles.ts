import { StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '../tokens';

function createSpacingStyles(property: 'gap' | 'padding'): Record<string, ViewStyle> {
  const entries = Object.entries(spacing).map(([name, value]) => [name, { [property]: value }]);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** One static style per spacing token. */
export const gapStyles = createSpacingStyles('gap');
export const paddingStyles = createSpacingStyles('padding');
