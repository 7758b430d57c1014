import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { GradientFill } from '../surfaces/GradientFill';
import { durations } from '../tokens';

interface SlidingCapsuleProps {
  selectedIndex: number;
  segmentCount: number;
  borderRadius: number;
}

/** The selection marker behind equal-width segments. Its parent must have no padding. */
export function SlidingCapsule({
  selectedIndex,
  segmentCount,
  borderRadius,
}: SlidingCapsuleProps): ReactNode {
  const position = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: durations.transition }),
  );
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));

  return (
    <Animated.View style={[styles.capsule, { width: `${100 / segmentCount}%` }, slideStyle]}>
      <GradientFill borderRadius={borderRadius} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  capsule: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
