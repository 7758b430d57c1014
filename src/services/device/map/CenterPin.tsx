import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import type { BaseMapProps } from '../../types/map';
import { MAP_COLORS } from './mapColors';

/** A pin whose tip is at the centre of its parent. */
export function CenterPin({ colorScheme }: Pick<BaseMapProps, 'colorScheme'>): ReactElement {
  const colors = MAP_COLORS[colorScheme];
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={48} height={112} viewBox="-24 -56 48 112">
        <Ellipse rx={11} ry={4.5} fill={colors.accent} opacity={0.25} />
        <Path
          d="M0 0C-6-8-19-18-19-32a19 19 0 0 1 38 0C19-18 6-8 0 0Z"
          fill={colors.accent}
          stroke={colors.onMarker}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cy={-32} r={7} fill={colors.onMarker} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
