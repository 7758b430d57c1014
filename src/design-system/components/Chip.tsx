import type { ReactNode } from 'react';

import { Icon, Illustration, type IconComponent, type IllustrationName } from '../icons';
import { GradientFill } from '../surfaces/GradientFill';
import { createThemedStyles } from '../theme';
import { getHitSlop, radii, spacing } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 40;

export interface ChipContent {
  label: string;
  /** Shown after the label when positive. */
  count?: number;
  icon?: IconComponent;
  illustration?: IllustrationName;
}

interface ChipProps extends ChipContent {
  onPress: () => void;
  /** Makes the chip a radio. Omit it for a chip that triggers an action. */
  selected?: boolean;
}

export function Chip({
  label,
  count = 0,
  icon,
  illustration,
  onPress,
  selected,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'text';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      style={[styles.chip, selected ? styles.selected : styles.unselected]}
    >
      {selected && <GradientFill borderRadius={radii.card} />}
      {icon && <Icon icon={icon} color={color} size={16} />}
      {illustration && <Illustration name={illustration} size={22} />}
      <Text variant="labelSmall" color={color}>
        {count > 0 ? `${label} ${count}` : label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    borderRadius: radii.card,
  },
  unselected: {
    paddingHorizontal: spacing.card - 1,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
  },
  selected: { paddingHorizontal: spacing.card, backgroundColor: colors.accent },
}));
