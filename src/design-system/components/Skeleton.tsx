import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '../surfaces/Card';
import { useTheme } from '../theme';
import { durations, radii, spacing, type RadiusName } from '../tokens';
import { Row, Stack } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: RadiusName;
}

/** A static placeholder block. Compose blocks inside one `SkeletonGroup`. */
export function Skeleton({ width, height = 14, radius = 'badge' }: SkeletonProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.skeleton }}
    />
  );
}

/** Pulses its children with a single animation, and is announced as "Loading". */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: durations.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The placeholder for a card with a tile, two lines of text and a value. */
function SkeletonRow(): ReactNode {
  return (
    <Card>
      <Row>
        <Skeleton width={48} height={48} radius="tile" />
        <Stack gap="sm" flex>
          <Skeleton width="75%" />
          <Skeleton width="50%" height={10} />
        </Stack>
        <Skeleton width={44} height={18} />
      </Row>
    </Card>
  );
}

interface SkeletonListProps {
  rowCount?: number;
  /** Adds a hero placeholder of this height above the rows. */
  heroHeight?: number;
}

export function SkeletonList({ rowCount = 5, heroHeight }: SkeletonListProps): ReactNode {
  return (
    <SkeletonGroup>
      {heroHeight !== undefined && <Skeleton height={heroHeight} radius="floating" />}
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </SkeletonGroup>
  );
}

/** The placeholder for a product card. */
function SkeletonTile(): ReactNode {
  return (
    <Card flex padding="sm" gap="sm">
      <Skeleton height={104} radius="tile" />
      <Skeleton width="80%" />
      <Skeleton width="55%" height={10} />
      <Skeleton width="35%" height={22} />
    </Card>
  );
}

/** The placeholder for a two-column product grid. */
export function SkeletonGrid({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          <SkeletonTile />
          <SkeletonTile />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
