import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasRefusedReceipt, type JobProps } from '@/view/elements/job';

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
