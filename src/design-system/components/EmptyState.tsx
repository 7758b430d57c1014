import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../hooks';
import { IconTile, type IllustrationName } from '../icons';
import { spacing, type Tone } from '../tokens';
import { Button, type ButtonProps } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  illustration: IllustrationName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An illustration, a sentence and one action, centred in the available space. */
export function EmptyState({
  illustration,
  tone = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const isCompact = useIsCompactLayout();

  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile illustration={illustration} tone={tone} size={isCompact ? 80 : 144} round />
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button size="medium" style={styles.action} {...action} />}
    </Stack>
  );
}

interface ErrorStateProps {
  illustration?: IllustrationName;
  /** Names the problem. */
  message: string;
  onRetry: () => unknown;
}

/** A failed load, with a Retry button. */
export function ErrorState({
  illustration = 'warning',
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={illustration}
      tone="danger"
      title={t('errorState.title')}
      message={message}
      action={{ label: t('actions.retry'), icon: RotateCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.sm },
  text: { maxWidth: 290 },
  action: { minWidth: 168 },
});
