import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '../hooks';
import { Icon, type IconComponent } from '../icons';
import { createThemedStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { SlidingCapsule } from './SlidingCapsule';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

/** A single choice among two to four short options. */
export function SegmentedControl<const Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const selectedIndex = options.findIndex(option => option.value === value);

  return (
    <View style={styles.track}>
      <Row role="radiogroup" aria-label={label} gap="none">
        <SlidingCapsule
          selectedIndex={selectedIndex}
          segmentWeights={options.map(() => 1)}
          borderRadius={radii.input}
        />
        {options.map((option, index) => {
          const color = index === selectedIndex ? 'onAccent' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={index === selectedIndex}
              onPress={() => onChange(option.value)}
              hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
              style={styles.segment}
            >
              {option.icon && !isCompact && <Icon icon={option.icon} color={color} size={16} />}
              <Text variant="labelSmall" color={color} numberOfLines={1}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { padding: spacing.xs, borderRadius: radii.button, backgroundColor: colors.inset },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
  },
}));
