import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../theme';

interface DividerProps {
  dashed?: boolean;
  /** Use `onBrandBorder` on a `Hero`. */
  color?: 'border' | 'onBrandBorder';
}

export function Divider({ dashed = false, color = 'border' }: DividerProps): ReactNode {
  const stroke = useTheme().colors[color];

  // A dashed border on a single side is not drawn consistently on Android and iOS.
  return dashed ? (
    <View aria-hidden style={styles.divider}>
      <Svg width="100%" height={1}>
        <Line x2="100%" stroke={stroke} strokeWidth={2} strokeDasharray="4 3" />
      </Svg>
    </View>
  ) : (
    <View style={[styles.divider, { backgroundColor: stroke }]} />
  );
}

const styles = StyleSheet.create({
  divider: { alignSelf: 'stretch', height: 1 },
});
