import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { describeOutboxEntry, discardOutboxEntry, type OutboxEntry } from '@/shared/outbox';
import { useAppDispatch } from '@/shared/redux';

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
