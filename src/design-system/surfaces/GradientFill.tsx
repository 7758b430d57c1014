import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme';
import type { GradientName } from '../tokens';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface GradientFillProps {
  gradient?: GradientName;
  borderRadius: number;
}

/** Fills its parent with a theme gradient. Render it as the parent's first child. */
export function GradientFill({ gradient = 'accent', borderRadius }: GradientFillProps): ReactNode {
  const { gradients } = useTheme();

  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
