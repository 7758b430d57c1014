import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../tokens';
import type { ButtonAction } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  /** The secondary style, for day separators and menu groups. */
  small?: boolean;
  action?: ButtonAction;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  small = false,
  action,
  trailing,
}: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Text
        role="heading"
        flex
        variant={small ? 'label' : 'heading'}
        color={small ? 'textSecondary' : 'text'}
      >
        {title}
      </Text>
      {trailing}
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xxs },
});
