import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconComponent } from '../icons';
import { GradientFill } from '../surfaces/GradientFill';
import { createThemedStyles } from '../theme';
import { getHitSlop, spacing, type ColorName } from '../tokens';
import { CountBadge } from './Badge';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  neutral: 'text',
  primary: 'onAccent',
  ghost: 'textSecondary',
  danger: 'danger',
  floating: 'accent',
  overlay: 'white',
} as const satisfies Record<string, ColorName>;

export interface IconButtonProps extends Pick<TouchableProps, 'style'> {
  icon: IconComponent;
  /** The accessible name. A positive `count` is appended to it: "Notifications, 2". */
  label: string;
  onPress: () => void;
  /** `floating` is for maps; `overlay` is for photos and the camera. */
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  round?: boolean;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = 44,
  round = false,
  count = 0,
  disabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const borderRadius = Math.round(size * (round ? 0.5 : 0.32));

  return (
    <Touchable
      aria-label={count > 0 ? t('labelWithCount', { label, count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      hitSlop={getHitSlop(size)}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size, borderRadius },
        disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <GradientFill borderRadius={borderRadius} />}
      <Icon icon={icon} color={ICON_COLORS[variant]} size={size < 36 ? 16 : 20} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  neutral: { backgroundColor: colors.inset },
  primary: { backgroundColor: colors.accent },
  ghost: { backgroundColor: colors.transparent },
  danger: { backgroundColor: tones.danger.background },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  overlay: { backgroundColor: colors.scrim },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
