import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note, Row, Stack, TextButton } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQueueEntries } from '@/hooks/useOutbox';
import { useOutboxControls } from '@/hooks/useOutboxControls';
import { translateError } from '@/shared/i18n';
import { describeOutboxEntry, type OutboxEntry } from '@/shared/outbox';

/** Shows the newest queued action of a product or an order. */
export function QueueStatus({ queueKey }: { queueKey: string }): ReactNode {
  const [entry] = useQueueEntries(queueKey).slice(-1);

  return entry && <EntryStatus entry={entry} />;
}

/** Shows nothing while `entry` is being sent normally. */
export function EntryStatus({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation('vendor');
  const isOnline = useIsOnline();
  const { retry, discard } = useOutboxControls(entry.id);
  const action = describeOutboxEntry(entry);

  if (entry.status !== 'refused') {
    const isWaiting = !isOnline || entry.failureCount > 0;
    return isWaiting && <Note icon={CloudUpload} text={t('saving.waiting', { action })} />;
  }
  return (
    <Stack gap="sm">
      <Note
        role="alert"
        color="danger"
        text={t('saving.refused', { action, reason: translateError(entry.error) })}
      />
      <Row gap="xl">
        <TextButton {...retry} />
        <TextButton {...discard} color="danger" />
      </Row>
    </Stack>
  );
}
