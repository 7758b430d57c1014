import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconTile, ListGroup, Note, SuccessMark } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { formatDateTime } from '@/shared/utils';
import { CenteredHeadline, getFirstName, ProblemReportRow, ReviewPrompt } from '@/view/elements';
import { SettlementCard, type JobProps } from '@/view/elements/job';

import { JobScreen } from '../components/JobScreen';
import { ReadOnlyChecklist } from '../components/ReadOnlyChecklist';
import { ReceiptList } from '../components/ReceiptList';

/** How a delivered, cancelled or failed job ended, and what it paid. */
export function ClosedStage({ job }: JobProps): ReactNode {
  const { t } = useTranslation(['job', 'common']);
  const navigation = useAppNavigation();
  const name = getFirstName(job.customer);

  return (
    <JobScreen
      job={job}
      footer={<Button label={t('common:actions.done')} onPress={() => navigation.popToTop()} />}
    >
      {job.closeReason === null ? (
        <CenteredHeadline
          artwork={<SuccessMark size={88} />}
          title={t('closed.deliveredTitle', { name })}
          message={formatDateTime(job.closedAt ?? job.createdAt)}
        />
      ) : (
        <CenteredHeadline
          artwork={<IconTile illustration="noEntry" tone="danger" size={88} round />}
          title={t(job.status === 'failed' ? 'closed.failedTitle' : 'closed.cancelledTitle')}
          message={t(`closed.reasons.${job.closeReason}`, {
            name,
            defaultValue: t('closed.otherReason'),
          })}
        />
      )}
      {job.closeNote ? <Banner title={t('closed.note')} message={job.closeNote} /> : null}
      <SettlementCard order={job} />
      {job.walletEntries.length === 0 && <Note text={t('closed.unpaid')} centered />}
      <ReviewPrompt order={job} />
      <ReceiptList job={job} />
      {job.status !== 'cancelled' && <ReadOnlyChecklist job={job} />}
      <ListGroup>
        <ProblemReportRow order={job} />
      </ListGroup>
    </JobScreen>
  );
}
