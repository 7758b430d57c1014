import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePendingAction } from '../hooks';
import { Icon, type IconComponent } from '../icons';
import { GradientFill } from '../surfaces/GradientFill';
import { createThemedStyles, useTheme } from '../theme';
import { getHitSlop, radii, spacing, type ColorName } from '../tokens';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  gold: 'onGold',
  ghost: 'accent',
  danger: 'onBrand',
  dangerGhost: 'danger',
} as const satisfies Record<string, ColorName>;

const DIMENSIONS = {
  large: { minHeight: 56, borderRadius: 28, paddingHorizontal: spacing.lg },
  medium: { minHeight: 48, borderRadius: radii.button, paddingHorizontal: 20 },
  small: { minHeight: 40, borderRadius: radii.tile, paddingHorizontal: spacing.card },
};

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonAction {
  label: string;
  /** If it returns a promise, the button is loading, and ignores presses, until that settles. */
  onPress: () => unknown;
}

export interface ButtonProps extends ButtonAction, Pick<TouchableProps, 'aria-label' | 'style'> {
  variant?: ButtonVariant;
  size?: keyof typeof DIMENSIONS;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
  /** Takes an equal share of the parent row. */
  flex?: boolean;
  /** Fills a wrapping row without becoming narrower than its label. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  flex = false,
  grow = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = loading || isPending;
  const isGhost = variant === 'ghost' || variant === 'dangerGhost';
  const dimensions = DIMENSIONS[size];
  const color = disabled ? 'textTertiary' : LABEL_COLORS[variant];
  const iconSize = size === 'large' ? 20 : 18;

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      hitSlop={getHitSlop(dimensions.minHeight)}
      style={[
        styles.button,
        dimensions,
        !isGhost && styles[disabled ? 'disabled' : variant],
        flex && styles.flex,
        grow && styles.grow,
        style,
      ]}
    >
      {variant === 'primary' && !disabled && (
        <GradientFill borderRadius={dimensions.borderRadius} />
      )}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} color={color} size={iconSize} />}
        <Text variant={size === 'large' ? 'title' : 'label'} color={color} align="center">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { justifyContent: 'center', paddingVertical: spacing.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  flex: { flex: 1, paddingHorizontal: spacing.xs },
  grow: { flexGrow: 1, paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  gold: { backgroundColor: colors.gold },
  danger: { backgroundColor: colors.dangerFill },
  disabled: { backgroundColor: colors.inset },
}));
