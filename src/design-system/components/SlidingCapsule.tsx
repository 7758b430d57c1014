import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { GradientFill } from '../surfaces/GradientFill';
import { durations } from '../tokens';

const SLIDE_TIMING = { duration: durations.transition };

interface SlidingCapsuleProps {
  selectedIndex: number;
  /** The `flex` value of each segment. */
  segmentWeights: number[];
  borderRadius: number;
}

function sumWeights(weights: number[]): number {
  return weights.reduce((sum, weight) => sum + weight, 0);
}

/** The selection marker behind a row of segments. Its parent must have no padding. */
export function SlidingCapsule({
  selectedIndex,
  segmentWeights,
  borderRadius,
}: SlidingCapsuleProps): ReactNode {
  const percentPerWeight = 100 / sumWeights(segmentWeights);
  const leftPercent = sumWeights(segmentWeights.slice(0, selectedIndex)) * percentPerWeight;
  const widthPercent = (segmentWeights[selectedIndex] ?? 0) * percentPerWeight;
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, SLIDE_TIMING),
    width: withTiming(`${widthPercent}%` as const, SLIDE_TIMING),
  }));

  return (
    <Animated.View style={[styles.capsule, slideStyle]}>
      <GradientFill borderRadius={borderRadius} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  capsule: { position: 'absolute', top: 0, bottom: 0 },
});
