import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '../icons';
import { createThemedStyles } from '../theme';
import { durations, radii } from '../tokens';

/** A check mark that springs in when it mounts. */
export function SuccessMark({ size = 104 }: { size?: number }): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(0);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: durations.entrance, dampingRatio: 0.55 }));
  }, [scale]);

  return (
    <View aria-hidden style={[styles.halo, { width: size, height: size, padding: size * 0.16 }]}>
      <Animated.View style={[styles.disc, springStyle]}>
        <Icon icon={Check} color="onAccent" size={size * 0.36} strokeWidth={3} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  halo: {
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.success.background,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
}));
