import { themes } from './themes';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textTertiary',
  'accent',
  'success',
  'warning',
  'danger',
  'info',
] as const;

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getLowestContrastRatio(foreground: string, backgrounds: readonly string[]) {
  const ratios = backgrounds.map(
    background => (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05),
  );
  return Math.min(...ratios.map(ratio => Math.max(ratio, 1 / ratio)));
}

describe.each(Object.values(themes))('the $name theme', ({ colors, tones, gradients }) => {
  const surfaces = [colors.canvas, colors.card, colors.inset, colors.accentTint];

  test.each([
    ...TEXT_COLORS.map(name => ({ name, foreground: colors[name], backgrounds: surfaces })),
    ...Object.entries(tones).map(([name, { foreground, background }]) => ({
      name: `the ${name} tone`,
      foreground,
      backgrounds: [background],
    })),
    { name: 'onAccent', foreground: colors.onAccent, backgrounds: gradients.accent },
    { name: 'onBrandSecondary', foreground: colors.onBrandSecondary, backgrounds: gradients.hero },
    { name: 'gold', foreground: colors.gold, backgrounds: gradients.hero },
  ])('meets the contrast minimum for $name', ({ foreground, backgrounds }) => {
    expect(getLowestContrastRatio(foreground, backgrounds)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
