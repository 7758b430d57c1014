import { useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { TabBarClearanceContext, useBottomClearance } from '../hooks';
import { createThemedStyles } from '../theme';
import { radii, spacing } from '../tokens';

/** The bar that holds a screen's main action: docked, or floating above the tab bar. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const isAboveTabBar = useContext(TabBarClearanceContext) > 0;
  const placement = isAboveTabBar
    ? [styles.floating, { marginBottom: clearance + spacing.sm }]
    : [styles.docked, { paddingBottom: clearance + spacing.lg }];

  return <View {...props} style={[styles.footer, placement]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
  },
  docked: {
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.floating,
    borderTopRightRadius: radii.floating,
  },
  floating: {
    marginHorizontal: spacing.md,
    borderRadius: radii.floating,
    boxShadow: shadows.header,
  },
}));
