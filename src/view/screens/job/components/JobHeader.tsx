import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCompactLayout } from '@/design-system';
import { formatKwacha } from '@/shared/utils';
import { ChatButton, getFirstName, getOrderStatusLabel, StackHeader } from '@/view/elements';
import type { JobProps } from '@/view/elements/job';

const MAX_TITLE_LENGTH = 22;

export interface JobHeaderProps extends JobProps {
  /** Defaults to the label of the order's status. */
  statusLabel?: string;
}

export function JobHeader({ job, statusLabel }: JobHeaderProps): ReactNode {
  const { t } = useTranslation('job');
  const isCompact = useIsCompactLayout();
  const name = getFirstName(job.customer);
  const jobKind = job.storeType && job.parties.includes('shopper') ? job.storeType : 'delivery';
  const fullTitle = t(`header.title.${jobKind}`, { name });
  const isTitleTooLong = isCompact || fullTitle.length > MAX_TITLE_LENGTH;
  const phase = job.closedAt === null ? 'open' : 'closed';

  return (
    <StackHeader
      title={isTitleTooLong ? t('header.title.short', { name }) : fullTitle}
      subtitle={t(`header.${isCompact ? 'shortSubtitle' : 'subtitle'}.${phase}`, {
        status: statusLabel ?? getOrderStatusLabel(job.status),
        amount: formatKwacha(job.earningNgwee ?? 0),
        reference: job.reference,
      })}
      trailing={<ChatButton orderId={job.id} />}
    />
  );
}
