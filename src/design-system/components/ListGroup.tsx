import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../surfaces/Card';
import { createThemedStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { Divider } from './Divider';

/** A card of `ListRow`s separated by dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <Card padding="none" gap="none" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a `ListGroup`, for a virtualised list whose rows are rendered separately. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.group, styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { paddingHorizontal: spacing.card },
  item: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
