import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, Stack, Text } from '@/design-system';

interface CenteredHeadlineProps {
  artwork: ReactNode;
  title: string;
  message: string;
}

/** Centred artwork, a heading and one sentence at the top of a screen. */
export function CenteredHeadline({ artwork, title, message }: CenteredHeadlineProps): ReactNode {
  return (
    <Stack align="center" style={styles.headline}>
      {artwork}
      <Stack gap="xs">
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  headline: { padding: spacing.sm },
});
