import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../icons';
import { createThemedStyles } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import type { ToggleProps } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A check box and its `label`, pressable as one row. */
export function Checkbox({ label, value, onChange }: Omit<ToggleProps, 'disabled'>): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.boxChecked]}>
        {value && <Icon icon={Check} color="onAccent" size={16} strokeWidth={3} />}
      </View>
      <Text flex>{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderColor: colors.borderStrong,
    borderRadius: radii.badge,
    borderWidth: 2,
  },
  boxChecked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
