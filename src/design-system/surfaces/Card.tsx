import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { gapStyles, paddingStyles } from '../components/spacingStyles';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme';
import { radii, type SpacingName } from '../tokens';

export interface CardProps extends ViewProps {
  padding?: SpacingName;
  gap?: SpacingName;
  /** Draws the accent border and tint. */
  highlighted?: boolean;
  /** Takes an equal share of the parent row. */
  flex?: boolean;
  /** Makes the whole card one button, which must not contain another. */
  onPress?: () => void;
}

export function Card({
  padding = 'card',
  gap = 'md',
  highlighted = false,
  flex = false,
  onPress,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    paddingStyles[padding],
    gapStyles[gap],
    flex && styles.flex,
    style,
  ];
  // The highlight is an overlay so that its wider border does not move the content.
  const content = (
    <>
      {highlighted && <View style={styles.highlight} />}
      {children}
    </>
  );

  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  highlight: {
    position: 'absolute',
    inset: -1,
    backgroundColor: colors.accentTint,
    borderColor: colors.accent,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  flex: { flex: 1 },
}));
