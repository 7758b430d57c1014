import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import type { SpacingName } from '../tokens';
import { gapStyles } from './spacingStyles';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Fills the remaining space of the parent. */
  flex?: boolean;
}

/** Lays its children out vertically. */
export function Stack({
  gap = 'md',
  align,
  justify,
  flex = false,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layout = { alignItems: align, justifyContent: justify };

  return <View {...viewProps} style={[gapStyles[gap], layout, flex && styles.flex, style]} />;
}

export interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis by default. */
export function Row({ align = 'center', wrap = false, style, ...props }: RowProps): ReactNode {
  return <Stack {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
