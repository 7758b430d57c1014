import {
  darkColors,
  darkGradients,
  darkTones,
  lightColors,
  lightGradients,
  lightTones,
  type Colors,
  type Gradients,
  type Tones,
} from './colors';
import { darkShadows, lightShadows, type Shadows } from './shadows';

export type ThemeName = 'light' | 'dark';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  tones: Tones;
  gradients: Gradients;
  shadows: Shadows;
}

export const themes: Record<ThemeName, Theme> = {
  light: {
    name: 'light',
    colors: lightColors,
    tones: lightTones,
    gradients: lightGradients,
    shadows: lightShadows,
  },
  dark: {
    name: 'dark',
    colors: darkColors,
    tones: darkTones,
    gradients: darkGradients,
    shadows: darkShadows,
  },
};
