import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/design-system';
import { requestCapRaiseAction, withdrawCapRaiseAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';
import { formatKwacha } from '@/shared/utils';
import { CapRaiseCard, getFirstName } from '@/view/elements';
import {
  calculateTotals,
  findQueuedEntry,
  QueuedEntryBanner,
  type JobProps,
} from '@/view/elements/job';

/** The latest request to raise the cap, then its answer until the next receipt is added. */
export function CapRaiseStatus({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const capRaise = job.capRaises.at(-1);
  const entry =
    findQueuedEntry(job, requestCapRaiseAction) ?? findQueuedEntry(job, withdrawCapRaiseAction);

  if (entry) {
    return <QueuedEntryBanner entry={entry} />;
  }
  if (!capRaise || capRaise.status === 'withdrawn') {
    return null;
  }
  if (capRaise.status !== 'open') {
    const message = t(`capRaise.${capRaise.status}`, {
      name: getFirstName(job.customer),
      amount: formatKwacha(calculateTotals(job).capNgwee),
    });
    const hasLaterReceipt = job.receipts.some(
      receipt => Date.parse(receipt.createdAt) > Date.parse(capRaise.createdAt),
    );
    return (
      !hasLaterReceipt && (
        <Banner tone={capRaise.status === 'paid' ? 'success' : 'info'} message={message} />
      )
    );
  }
  return (
    <CapRaiseCard order={job} capRaise={capRaise}>
      <Button
        label={t('capRaise.withdraw')}
        variant="secondary"
        size="small"
        onPress={() =>
          dispatch(withdrawCapRaiseAction.enqueue({ orderId: job.id, capRaiseId: capRaise.id }))
        }
      />
    </CapRaiseCard>
  );
}
