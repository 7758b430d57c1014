import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {
  durations,
  FadeInView,
  IconTile,
  spacing,
  Stack,
  Text,
  type IllustrationName,
} from '@/design-system';

export const RESULT_MARK_SIZE = 128;

interface ResultHeadingProps {
  mark: ReactNode;
  title: string;
  message: string;
}

/** The state of a transfer, announced to screen readers when it changes. */
export function ResultHeading({ mark, title, message }: ResultHeadingProps): ReactNode {
  return (
    <FadeInView style={styles.heading}>
      {mark}
      <Stack gap="xs" aria-live="polite">
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
    </FadeInView>
  );
}

/** The pulsing mark of a transfer that is in progress. */
export function PendingMark({ illustration }: { illustration: IllustrationName }): ReactNode {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1.06, { duration: durations.pulse }), -1, true));
  }, [scale]);

  return (
    <Animated.View style={pulseStyle}>
      <IconTile illustration={illustration} size={RESULT_MARK_SIZE} round />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
});
