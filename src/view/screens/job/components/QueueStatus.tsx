import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, FieldMessage, Note, Row, Text } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { translateError } from '@/shared/i18n';
import {
  describeOutboxEntry,
  discardOutboxEntry,
  retryOutboxEntry,
  type OutboxEntry,
} from '@/shared/outbox';
import { useAppDispatch } from '@/shared/redux';

import { hasRefusedReceipt, type JobProps } from '../buildJob';

/** The job's actions that the server refused, each with its reason. */
export function RefusedEntries({ job }: JobProps): ReactNode {
  const { t } = useTranslation(['job', 'common']);
  const dispatch = useAppDispatch();

  return job.refusedEntries.map(entry => (
    <Card key={entry.id} gap="sm">
      <Text variant="label">{t('queue.refused', { action: describeOutboxEntry(entry) })}</Text>
      <FieldMessage error={translateError(entry.error)} />
      <Row gap="sm">
        <Button
          label={t('queue.discard')}
          variant="secondary"
          size="small"
          flex
          onPress={() => dispatch(discardOutboxEntry(entry.id))}
        />
        <Button
          label={t('common:actions.retry')}
          variant="secondary"
          size="small"
          flex
          onPress={() => dispatch(retryOutboxEntry(entry.id))}
        />
      </Row>
    </Card>
  ));
}

/** Stands in for the result of an action until the server has accepted it. */
export function QueuedEntryBanner({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const undoAction = {
    label: t('queue.undo'),
    onPress: () => dispatch(discardOutboxEntry(entry.id)),
  };

  return (
    <Banner
      icon={Clock}
      title={t('queue.waiting')}
      message={describeOutboxEntry(entry)}
      action={entry.status === 'sending' ? undefined : undoAction}
    />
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
