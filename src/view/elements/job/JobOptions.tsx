import Flag from 'lucide-react-native/icons/flag';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, showToast } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation';
import { abandonJobAction, releaseDeliveryAction, releaseJobAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';

import { ProblemReportRow } from '../ProblemReportRow';
import { ReasonSheet } from '../ReasonSheet';
import { findQueuedEntry, type JobProps } from './buildJob';
import { QueuedEntryBanner } from './QueuedEntryBanner';

/** The ways to give up a job. A release removes the user from the order; abandoning does not. */
const EXITS = {
  releaseJob: { action: releaseJobAction, kind: 'release', icon: Undo },
  releaseDelivery: { action: releaseDeliveryAction, kind: 'release', icon: Undo },
  abandonShopping: { action: abandonJobAction, kind: 'abandon', icon: Flag },
  abandonDelivery: { action: abandonJobAction, kind: 'abandon', icon: Flag },
} as const;

interface JobOptionsProps extends JobProps {
  exit: keyof typeof EXITS;
  /** Further `ListRow`s, shown first. */
  children?: ReactNode;
}

/** The secondary actions at the end of a job's screen. */
export function JobOptions({ job, exit, children }: JobOptionsProps): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { action, kind, icon } = EXITS[exit];
  const entry = findQueuedEntry(job, action);

  async function enqueueExit(reason: string): Promise<void> {
    await dispatch(action.enqueue({ orderId: job.id, body: { reason } }));
    setIsSheetVisible(false);
    if (kind === 'release' && isOnline) {
      showToast(t('release.done'));
      navigation.popToTop();
    }
  }

  return (
    <>
      <ListGroup>
        {children}
        <ProblemReportRow order={job} />
        {!entry && job.abandonedAt === null && (
          <ListRow
            icon={icon}
            tone="danger"
            title={t(`${kind}.action`)}
            subtitle={t(`${kind}.summary`)}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListGroup>
      {entry && <QueuedEntryBanner entry={entry} />}
      <ReasonSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t(`${kind}.title`)}
        description={t(`${kind}.description`)}
        reasons={Object.values(t(`exitReasons.${exit}`, { returnObjects: true }))}
        confirmLabel={t(`${kind}.confirm`)}
        onConfirm={enqueueExit}
      />
    </>
  );
}
