import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme';
import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Fills the remaining width of the parent row. */
  flex?: boolean;
  strikethrough?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  flex = false,
  strikethrough = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        flex ? styles.flex : styles.shrink,
        strikethrough && styles.strikethrough,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  flex: { flex: 1 },
  shrink: { flexShrink: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
});
