import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, durations, radii, Row, spacing } from '@/design-system';

import { useTypingUserId } from '../hooks/useTypingUserId';

const DOT_DELAYS_MS = [0, 140, 280];

/** Decorative: the header names who is typing. */
export function TypingBubble({ orderId }: { orderId: string }): ReactNode {
  const styles = useStyles();

  return useTypingUserId(orderId) === undefined ? null : (
    <Row aria-hidden gap="xs" style={styles.bubble}>
      {DOT_DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </Row>
  );
}

function Dot({ delayMs }: { delayMs: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(0.35, { duration: durations.entrance });
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    marginBottom: spacing.sm,
    padding: spacing.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
}));
