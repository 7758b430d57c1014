import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { themes, type Theme, type ThemeName } from '../tokens';

export type ThemePreference = 'system' | ThemeName;

const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Resolves `preference` to a theme, provides it and matches the status bar to it. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemThemeName : preference];

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
