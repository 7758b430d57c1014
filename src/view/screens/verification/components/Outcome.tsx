import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  IconTile,
  spacing,
  Stack,
  SuccessMark,
  Text,
  type IllustrationName,
  type Tone,
} from '@/design-system';

interface OutcomeProps {
  /** Without one, a success mark is shown. */
  illustration?: IllustrationName;
  tone: Tone;
  badgeLabel: string;
  title: string;
  message: string;
}

/** The centred result of an assessment or an application. */
export function Outcome({
  illustration,
  tone,
  badgeLabel,
  title,
  message,
}: OutcomeProps): ReactNode {
  return (
    <Stack align="center" style={styles.outcome}>
      {illustration ? (
        <IconTile illustration={illustration} tone={tone} size={104} round />
      ) : (
        <SuccessMark />
      )}
      <Badge label={badgeLabel} tone={tone} />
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
  outcome: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
});
