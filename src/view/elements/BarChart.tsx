import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radii, Text, useTheme, type TextProps } from '@/design-system';

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.76;
const LABEL_ROW_HEIGHT = 22;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface Bar {
  key: string;
  /** Zero or more. */
  value: number;
  /** Shown above the bar while it is selected. */
  valueLabel: string;
  axisLabel?: string;
}

interface BarChartProps {
  /** The accessible name. */
  label: string;
  bars: Bar[];
  selectedIndex: number;
  /** What screen readers announce for the selected bar. */
  selectionText: string;
  onSelect: (index: number) => void;
}

/** Bars that are selected by a tap, a horizontal drag, or a screen reader's adjust gesture. */
export function BarChart({
  label,
  bars,
  selectedIndex,
  selectionText,
  onSelect,
}: BarChartProps): ReactNode {
  const { colors, gradients } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  // The first and the last bar touch the edges.
  const pitch = width / (bars.length - 1 + BAR_WIDTH_RATIO);
  const barWidth = pitch * BAR_WIDTH_RATIO;
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));

  const getCenterX = (index: number): number => index * pitch + barWidth / 2;

  function selectIndex(index: number): void {
    onSelect(Math.min(Math.max(index, 0), bars.length - 1));
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.round((nativeEvent.locationX - barWidth / 2) / pitch));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={selectionText}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedBar}
      onResponderMove={selectTouchedBar}
    >
      <View style={styles.content}>
        <View style={styles.labelRow}>
          <BarLabel centerX={getCenterX(selectedIndex)} chartWidth={width} variant="captionBold">
            {bars[selectedIndex]?.valueLabel}
          </BarLabel>
        </View>
        <Svg width={width} height={PLOT_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={gradients.accent[0]} />
              <Stop offset="1" stopColor={gradients.accent[1]} />
            </LinearGradient>
          </Defs>
          {bars.map(({ key, value }, index) => {
            const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT);
            return (
              <Rect
                key={key}
                x={index * pitch}
                y={PLOT_HEIGHT - height}
                width={barWidth}
                height={height}
                rx={Math.min(radii.badge, barWidth / 2, height / 2)}
                fill={index === selectedIndex ? `url(#${gradientId})` : colors.accentMuted}
              />
            );
          })}
        </Svg>
        <View style={styles.labelRow}>
          {bars.map(({ key, axisLabel }, index) =>
            axisLabel ? (
              <BarLabel
                key={key}
                centerX={getCenterX(index)}
                chartWidth={width}
                variant="caption"
                color="textSecondary"
              >
                {axisLabel}
              </BarLabel>
            ) : null,
          )}
        </View>
      </View>
    </View>
  );
}

interface BarLabelProps extends TextProps {
  centerX: number;
  chartWidth: number;
}

/** Centred on `centerX`, except that a label too wide for that stays inside the nearer edge. */
function BarLabel({ centerX, chartWidth, ...textProps }: BarLabelProps): ReactNode {
  const edge = centerX < chartWidth / 2 ? 'left' : 'right';
  const minWidth = 2 * Math.min(centerX, chartWidth - centerX);

  return (
    <Text
      {...textProps}
      align="center"
      maxFontSizeMultiplier={1.15}
      style={[styles.label, styles[edge], { minWidth }]}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps `locationX` relative to the chart, not to the touched child.
  content: { pointerEvents: 'none' },
  labelRow: { height: LABEL_ROW_HEIGHT, zIndex: 1 },
  label: { position: 'absolute', bottom: 1 },
  left: { left: 0 },
  right: { right: 0 },
});
