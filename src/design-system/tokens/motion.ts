/** Animation durations in milliseconds. */
export const durations = {
  press: 120,
  transition: 240,
  entrance: 420,
  pulse: 900,
} as const;

export const PRESSED_SCALE = 0.97;
