export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  /** Padding inside a card. */
  card: 14,
  /** Also the horizontal margin of every screen. */
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  badge: 8,
  input: 12,
  tile: 14,
  button: 16,
  card: 20,
  floating: 24,
  sheet: 32,
  pill: 999,
} as const;

export type RadiusName = keyof typeof radii;

export const sizes = {
  touchTarget: 48,
  field: 52,
  header: 62,
  tabBar: 64,
} as const;

/** Returns the `hitSlop` that extends a control of `size` dp to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (sizes.touchTarget - size) / 2);
}
