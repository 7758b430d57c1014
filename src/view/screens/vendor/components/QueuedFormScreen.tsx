import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, ProgressBar, Row, Screen, Stack, Text } from '@/design-system';
import { retryOutboxEntry, type OutboxEntry } from '@/shared/outbox';
import { useAppDispatch } from '@/shared/redux';

import type { QueuedSave } from '../hooks/useQueuedSave';

interface QueuedFormScreenProps {
  header: ReactNode;
  save: QueuedSave;
  submitLabel: string;
  onSubmit: () => Promise<void>;
  /** The first validation error, repeated above the button because its field may be off screen. */
  validationMessage: string | undefined;
  children: ReactNode;
}

/** A form that is saved through the outbox. It is read-only while its entry is being sent. */
export function QueuedFormScreen({
  header,
  save,
  submitLabel,
  onSubmit,
  validationMessage,
  children,
}: QueuedFormScreenProps): ReactNode {
  const { entry, errorMessage, leaveScreen } = save;
  const footer = entry ? (
    <SaveProgress entry={entry} onLeave={leaveScreen} />
  ) : (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {validationMessage ? (
        <Text aria-hidden variant="captionBold" color="danger" align="center">
          {validationMessage}
        </Text>
      ) : null}
      <Button label={submitLabel} onPress={onSubmit} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Stack style={entry && styles.readOnly}>{children}</Stack>
    </Screen>
  );
}

function SaveProgress({ entry, onLeave }: { entry: OutboxEntry; onLeave: () => void }): ReactNode {
  const { t } = useTranslation(['vendor', 'common']);
  const dispatch = useAppDispatch();
  const isDelayed = entry.status === 'delayed';
  const photoNumber = entry.photos.findIndex(photo => photo.media === undefined) + 1;
  const progressText =
    photoNumber > 0
      ? t('saving.uploading', { photoNumber, photoCount: entry.photos.length })
      : t('saving.sending');

  return (
    <Stack gap="sm">
      <Text aria-live="polite" variant="label" color={isDelayed ? 'warning' : 'text'}>
        {isDelayed ? t('saving.delayed') : progressText}
      </Text>
      {entry.photos.length > 0 && (
        <ProgressBar label={progressText} progress={entry.uploadProgress} />
      )}
      <Row gap="sm">
        <Button
          label={t('saving.leave')}
          variant="secondary"
          size="medium"
          flex
          onPress={onLeave}
        />
        {isDelayed && (
          <Button
            label={t('common:actions.retry')}
            size="medium"
            onPress={() => dispatch(retryOutboxEntry(entry.id))}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  readOnly: { pointerEvents: 'none' },
});
