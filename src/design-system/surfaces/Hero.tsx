import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { gapStyles } from '../components/spacingStyles';
import { createThemedStyles } from '../theme';
import { radii, type SpacingName } from '../tokens';
import { GradientFill } from './GradientFill';

const DISC_SIZE = 220;

interface HeroProps extends ViewProps {
  gap?: SpacingName;
}

/** The screen's one gradient card. Text on it uses `onBrand`, `onBrandSecondary` or `gold`. */
export function Hero({ gap = 'md', style, children, ...viewProps }: HeroProps): ReactNode {
  const styles = useStyles();

  return (
    <View {...viewProps} style={[styles.hero, gapStyles[gap], style]}>
      <View style={styles.backdrop}>
        <GradientFill gradient="hero" borderRadius={radii.floating} />
        <View style={styles.disc} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  hero: {
    backgroundColor: colors.navy,
    borderRadius: radii.floating,
    boxShadow: shadows.hero,
    padding: 18,
  },
  backdrop: { position: 'absolute', inset: 0, borderRadius: radii.floating, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    top: -DISC_SIZE / 2,
    right: -DISC_SIZE / 2,
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandTint,
  },
}));
