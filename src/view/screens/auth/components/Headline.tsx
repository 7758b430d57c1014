import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, Row, spacing, Stack, Text, useIsCompactLayout } from '@/design-system';
import type { Artwork } from '@/view/elements';

interface HeadlineProps {
  text: string;
  /** The second line, in the accent colour. */
  accentText: string;
  introduction?: string;
  /** Shown beside the text, except in a compact layout. */
  artwork?: Artwork;
}

export function Headline({ text, accentText, introduction, artwork }: HeadlineProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const variant = isCompact ? 'headline' : 'display';

  return (
    <Row>
      <Stack gap="sm" flex style={styles.headline}>
        <Text role="heading" variant={variant}>
          {`${text}\n`}
          <Text variant={variant} color="accent">
            {accentText}
          </Text>
        </Text>
        {introduction ? <Text color="textSecondary">{introduction}</Text> : null}
      </Stack>
      {artwork && !isCompact && <IconTile {...artwork} size={64} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: spacing.xs },
});
