const sharedColors = {
  /** Text and icons on the hero gradient or on `brand`. */
  onBrand: '#FFFFFF',
  onBrandSecondary: '#DBE4FF',
  /** Dividers and tracks on the hero gradient. */
  onBrandBorder: 'rgba(255, 255, 255, 0.2)',
  onBrandTint: 'rgba(255, 255, 255, 0.11)',
  gold: '#F5C451',
  onGold: '#040814',
  online: '#10B981',
  dangerFill: '#B91C1C',
  /** Backdrop of the camera and the photo viewer. */
  black: '#000000',
  white: '#FFFFFF',
  /** Text on `white`, in both themes. */
  navy: '#172E6E',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  canvas: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: 'rgba(15, 23, 42, 0.1)',
  borderStrong: '#8492A6',
  text: '#0F172A',
  textSecondary: '#475569',
  textTertiary: '#5B6B82',
  accent: '#1E3A8A',
  onAccent: '#FFFFFF',
  accentTint: '#EFF6FF',
  /** Unselected chart bars. */
  accentMuted: '#D3DFFB',
  brand: '#2343A0',
  success: '#047857',
  warning: '#9A5B04',
  danger: '#B91C1C',
  info: '#0369A1',
  star: '#E8A317',
  skeleton: '#E6EBF2',
  scrim: 'rgba(4, 8, 20, 0.55)',
  toast: '#0F172A',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...sharedColors,
  canvas: '#040814',
  card: '#0D1730',
  inset: '#132040',
  border: 'rgba(148, 163, 184, 0.16)',
  borderStrong: '#64748B',
  text: '#F8FAFC',
  textSecondary: '#B4C0D3',
  textTertiary: '#8B9BB4',
  accent: '#F5C451',
  onAccent: '#040814',
  accentTint: '#17264D',
  accentMuted: '#243765',
  brand: '#254AB0',
  success: '#34D399',
  warning: '#F5C451',
  danger: '#F87171',
  info: '#60A5FA',
  star: '#F5C451',
  skeleton: '#1A294D',
  scrim: 'rgba(0, 0, 0, 0.7)',
  toast: '#243765',
};

export type Tone =
  'accent' | 'success' | 'warning' | 'danger' | 'info' | 'purple' | 'teal' | 'neutral';

/** Each foreground has a contrast ratio of at least 4.5:1 on its background. */
export type Tones = Record<Tone, { foreground: string; background: string }>;

export const lightTones: Tones = {
  accent: { foreground: lightColors.accent, background: lightColors.accentTint },
  success: { foreground: lightColors.success, background: '#E3F7EE' },
  warning: { foreground: lightColors.warning, background: '#FEF6DF' },
  danger: { foreground: lightColors.danger, background: '#FEF0F0' },
  info: { foreground: lightColors.info, background: '#E8F5FE' },
  purple: { foreground: '#7E22CE', background: '#F7F0FF' },
  teal: { foreground: '#0F766E', background: '#E4F8F5' },
  neutral: { foreground: lightColors.textSecondary, background: lightColors.inset },
};

export const darkTones: Tones = {
  accent: { foreground: darkColors.accent, background: darkColors.accentTint },
  success: { foreground: darkColors.success, background: '#0F3034' },
  warning: { foreground: darkColors.warning, background: '#2F2C2B' },
  danger: { foreground: darkColors.danger, background: '#331E31' },
  info: { foreground: darkColors.info, background: '#11284B' },
  purple: { foreground: '#D8B4FE', background: '#261E4A' },
  teal: { foreground: '#5EEAD4', background: '#0E2E3F' },
  neutral: { foreground: darkColors.textSecondary, background: darkColors.inset },
};

export type GradientName = 'accent' | 'hero';
export type Gradients = Record<GradientName, readonly [string, string, ...string[]]>;

export const lightGradients: Gradients = {
  accent: ['#254AB0', '#172E6E'],
  hero: ['#12245A', '#1C3987', '#254AB0'],
};

export const darkGradients: Gradients = { ...lightGradients, accent: ['#FCDF8A', '#F0B232'] };
