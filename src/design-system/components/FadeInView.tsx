import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../tokens';

const RISE_DISTANCE = 18;

interface FadeInViewProps extends ViewProps {
  /** Staggers sibling views. */
  delayMs?: number;
}

/** A view that fades in and rises when it mounts. */
export function FadeInView({ delayMs = 0, style, ...viewProps }: FadeInViewProps): ReactNode {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durations.entrance })));
  }, [delayMs, progress]);

  return <Animated.View {...viewProps} style={[style, entranceStyle]} />;
}
