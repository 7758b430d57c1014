import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, FieldMessage, Note, Row, Text } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxControls } from '@/hooks/useOutboxControls';
import { translateError } from '@/shared/i18n';
import { describeOutboxEntry, type OutboxEntry } from '@/shared/outbox';
import { hasRefusedReceipt, type JobProps } from '@/view/elements/job';

/** An action that the server refused, with the reason. */
export function RefusedEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation('job');
  const { retry, discard } = useOutboxControls(entry.id);

  return (
    <Card gap="sm">
      <Text variant="label">{t('queue.refused', { action: describeOutboxEntry(entry) })}</Text>
      <FieldMessage error={translateError(entry.error)} />
      <Row gap="sm">
        <Button {...discard} variant="secondary" size="small" flex />
        <Button {...retry} variant="secondary" size="small" flex />
      </Row>
    </Card>
  );
}

/** Explains why delivery and handover are disabled while the job is not synchronised. */
export function SyncNote({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const isOnline = useIsOnline();
  const count = job.queuedEntries.length;

  if (hasRefusedReceipt(job)) {
    return <Note icon={CircleAlert} color="danger" text={t('queue.refusedReceipt')} centered />;
  }
  if (count === 0) {
    return null;
  }
  return (
    <Note icon={Clock} text={t(isOnline ? 'queue.sending' : 'queue.offline', { count })} centered />
  );
}
