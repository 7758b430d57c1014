import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen } from '@/design-system';
import { api } from '@/shared/api';
import { useAppDispatch } from '@/shared/redux';
import { LocationProblemBanner } from '@/view/elements';
import { isAwaitingCourier } from '@/view/elements/job';

import { useFindJobAction } from '../hooks/useFindJobAction';
import { JobHeader, type JobHeaderProps } from './JobHeader';
import { RefusedEntryCard } from './RefusedEntryCard';

interface JobScreenProps extends JobHeaderProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** The scaffold of every stage of a shopper's or courier's job. */
export function JobScreen({ job, statusLabel, footer, children }: JobScreenProps): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const findJobAction = useFindJobAction();
  const isOpen = job.closedAt === null;

  const refreshJob = (): Promise<unknown> =>
    dispatch(
      api.endpoints.getOrder.initiate(
        { orderId: job.id },
        { subscribe: false, forceRefetch: true },
      ),
    );

  return (
    <Screen
      // Both change from far down the screen and show at its top. A remount resets the scroll.
      key={`${job.abandonedAt}:${isAwaitingCourier(job)}`}
      header={<JobHeader job={job} statusLabel={statusLabel} />}
      footer={footer}
      onRefresh={refreshJob}
    >
      {isOpen && job.abandonedAt !== null && (
        <Banner
          tone="warning"
          title={t('abandon.reportedTitle')}
          message={t('abandon.reportedMessage')}
          action={findJobAction}
        />
      )}
      {isOpen && <LocationProblemBanner />}
      {job.refusedEntries.map(entry => (
        <RefusedEntryCard key={entry.id} entry={entry} />
      ))}
      {children}
    </Screen>
  );
}
