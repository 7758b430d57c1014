import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../tokens';

/** A short row that scrolls sideways across the screen margins. It is not virtualised. */
export function HorizontalScroll(
  props: Pick<ScrollViewProps, 'children' | 'role' | 'aria-label'>,
): ReactNode {
  return (
    <ScrollView
      {...props}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    />
  );
}

// The vertical padding keeps the children's shadows and hit slop inside the scroll view's bounds.
const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
