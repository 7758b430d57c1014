import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getHitSlop, typography, type ColorName, type TextVariant } from '../tokens';
import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends ButtonAction, Pick<TouchableProps, 'aria-label' | 'role'> {
  color?: ColorName;
  variant?: TextVariant;
}

/** An inline action with no padding. Hit slop extends it to the minimum touch target. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  variant = 'label',
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      hitSlop={getHitSlop(typography[variant].lineHeight)}
      style={styles.button}
    >
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
