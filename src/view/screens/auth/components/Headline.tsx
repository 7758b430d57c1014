import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, Stack, Text } from '@/design-system';

interface HeadlineProps {
  text: string;
  /** The second line, in the accent colour. */
  accentText: string;
  introduction?: string;
}

export function Headline({ text, accentText, introduction }: HeadlineProps): ReactNode {
  return (
    <Stack gap="sm" style={styles.headline}>
      <Text role="heading" variant="display">
        {`${text}\n`}
        <Text variant="display" color="accent">
          {accentText}
        </Text>
      </Text>
      {introduction ? <Text color="textSecondary">{introduction}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  headline: { flexShrink: 1, paddingVertical: spacing.xs },
});
