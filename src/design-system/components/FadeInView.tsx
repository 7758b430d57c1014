import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../tokens';

const RISE_DISTANCE = 18;

/** A view that fades in and rises when it mounts. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactNode {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.entrance }));
  }, [progress]);

  return <Animated.View {...viewProps} style={[style, entranceStyle]} />;
}
