import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/design-system';

/** `aspectRatio` is width over height; `cornerRatio` is the corner radius over the width. */
const FRAME_SHAPES = {
  card: { aspectRatio: 1.5, maxWidthRatio: 0.92, cornerRatio: 0.05 },
  face: { aspectRatio: 0.76, maxWidthRatio: 0.72, cornerRatio: 0.5 },
  receipt: { aspectRatio: 0.58, maxWidthRatio: 0.8, cornerRatio: 0.05 },
};
const MAX_HEIGHT_RATIO = 0.92;

export type PhotoFrame = keyof typeof FRAME_SHAPES;

function buildOutline(frame: PhotoFrame, bounds: LayoutRectangle): string {
  const { aspectRatio, maxWidthRatio, cornerRatio } = FRAME_SHAPES[frame];
  const width = Math.min(
    bounds.width * maxWidthRatio,
    bounds.height * MAX_HEIGHT_RATIO * aspectRatio,
  );
  const height = width / aspectRatio;
  const radius = width * cornerRatio;
  const [edgeWidth, edgeHeight] = [width - 2 * radius, height - 2 * radius];
  const arc = `a${radius},${radius} 0 0 1`;

  return [
    `M${(bounds.width - edgeWidth) / 2},${(bounds.height - height) / 2}`,
    `h${edgeWidth} ${arc} ${radius},${radius}`,
    `v${edgeHeight} ${arc} ${-radius},${radius}`,
    `h${-edgeWidth} ${arc} ${-radius},${-radius}`,
    `v${-edgeHeight} ${arc} ${radius},${-radius}z`,
  ].join(' ');
}

/** Dims the viewfinder outside an outline in the shape of `frame`. */
export function FrameGuide({ frame }: { frame: PhotoFrame }): ReactNode {
  const { colors } = useTheme();
  const [bounds, setBounds] = useState<LayoutRectangle>();
  const outline = bounds && buildOutline(frame, bounds);

  return (
    <View
      aria-hidden
      pointerEvents="none"
      onLayout={event => setBounds(event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {bounds && (
        <Svg width={bounds.width} height={bounds.height}>
          <Path
            d={`M0,0 H${bounds.width} V${bounds.height} H0z ${outline}`}
            fill={colors.black}
            fillOpacity={0.5}
            fillRule="evenodd"
          />
          <Path d={outline} fill="none" stroke={colors.gold} strokeWidth={3} />
        </Svg>
      )}
    </View>
  );
}
