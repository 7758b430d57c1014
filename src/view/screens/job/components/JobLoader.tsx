import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SkeletonList } from '@/design-system';
import { useQueueEntries } from '@/hooks/useOutbox';
import { useGetOrderQuery } from '@/shared/api';
import { evictOrder } from '@/shared/api/orders';
import { useAppDispatch } from '@/shared/redux';
import { isAccessError, QueryError, StackHeader } from '@/view/elements';
import { buildJob, type Job } from '@/view/elements/job';

import { useFindJobAction } from '../hooks/useFindJobAction';
import { ClosedStage } from '../stages/ClosedStage';

interface JobLoaderProps {
  orderId: string;
  /** The header's title while there is no job to show. */
  title: string;
  /** Renders the whole screen for a job that is active or delivered. */
  children: (job: Job) => ReactNode;
}

/** Loads a job, and takes over the screen while it is loading, cancelled or no longer the user's. */
export function JobLoader({ orderId, title, children }: JobLoaderProps): ReactNode {
  const dispatch = useAppDispatch();
  const { currentData: order, error, refetch } = useGetOrderQuery({ orderId });
  const entries = useQueueEntries(orderId);
  const job = useMemo(() => order && buildJob(order, entries), [order, entries]);
  const isRemoved = isAccessError(error);

  // The phone misses `order:removed` if it is offline at that moment.
  useEffect(() => {
    if (isRemoved && order) {
      dispatch(evictOrder(order.id));
    }
  }, [dispatch, isRemoved, order]);

  if (job && !isRemoved) {
    return job.closedAt && job.status !== 'delivered' ? <ClosedStage job={job} /> : children(job);
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      {isRemoved && <RemovedJob />}
      {!isRemoved && error !== undefined && <QueryError error={error} onRetry={refetch} />}
      {error === undefined && <SkeletonList heroHeight={140} rowCount={4} />}
    </Screen>
  );
}

function RemovedJob(): ReactNode {
  const { t } = useTranslation('job');
  const findJobAction = useFindJobAction();

  return (
    <EmptyState
      illustration="hourglass"
      title={t('removed.title')}
      message={t('removed.message')}
      action={findJobAction}
    />
  );
}
