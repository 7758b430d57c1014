import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Stack, Text } from '../components';
import { IconTile } from '../icons';
import { Card } from '../surfaces/Card';
import { radii, spacing } from '../tokens';
import { ModalWindow } from './ModalWindow';
import type { ConfirmationOptions } from './overlayStore';

interface ConfirmDialogProps extends ConfirmationOptions {
  onResult: (isConfirmed: boolean) => void;
}

/** The dialog that `requestConfirmation` opens. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  icon = destructive ? TriangleAlert : CircleQuestionMark,
  onResult,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ModalWindow label={title} visible onClose={() => onResult(false)}>
      <View style={styles.container}>
        <Card padding="xl" gap="xl" style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.question}>
            <IconTile icon={icon} tone={destructive ? 'danger' : 'accent'} size={56} round />
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </ScrollView>
          <Stack gap="sm">
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              size="medium"
              onPress={() => onResult(true)}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              size="medium"
              onPress={() => onResult(false)}
            />
          </Stack>
        </Card>
      </View>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  question: { alignItems: 'center', gap: spacing.sm },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 340, borderRadius: radii.sheet },
});
