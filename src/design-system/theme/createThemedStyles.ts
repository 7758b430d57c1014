import { StyleSheet } from 'react-native';

import type { Theme, ThemeName } from '../tokens';
import { useTheme } from './ThemeProvider';

/** Returns a hook for the current theme's style sheet. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets: Partial<Record<ThemeName, Styles>> = {};

  return function useStyles() {
    const theme = useTheme();
    return (styleSheets[theme.name] ??= StyleSheet.create(buildStyles(theme)));
  };
}
