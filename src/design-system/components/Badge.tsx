import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconComponent } from '../icons';
import { createThemedStyles, useTheme } from '../theme';
import { radii, spacing, type Tone } from '../tokens';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  /** `gold` is a solid fill, for use over photos. */
  tone?: Tone | 'gold';
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

/** A short status on a tint. It is as wide as its label in a row or a column. */
export function Badge({ label, tone = 'accent', icon: Glyph, style }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { foreground, background } =
    tone === 'gold' ? { foreground: colors.onGold, background: colors.gold } : tones[tone];

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {Glyph && <Glyph size={14} color={foreground} style={styles.icon} />}
        <Text variant="captionBold" style={{ color: foreground }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** An unread count, absent at zero. The parent control includes `count` in its accessible name. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();

  return count > 0 ? (
    <View aria-hidden style={[styles.count, style]}>
      <Text variant="captionBold" color="white" maxFontSizeMultiplier={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  icon: { flexShrink: 0 },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
}));
