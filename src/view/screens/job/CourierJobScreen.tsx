import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/navigation';
import type { Job } from '@/view/elements/job';

import { JobLoader } from './components/JobLoader';
import { ClosedStage } from './stages/ClosedStage';
import { DeliveryStage } from './stages/DeliveryStage';
import { PickupStage } from './stages/PickupStage';

function renderStage(job: Job): ReactNode {
  if (job.closedAt !== null) {
    return <ClosedStage job={job} />;
  }
  return job.allowedActions.includes('deliver') ? (
    <DeliveryStage job={job} />
  ) : (
    <PickupStage job={job} />
  );
}

/** An order of either type as its courier works it: pickup, then delivery. */
export function CourierJobScreen({ route }: RootScreenProps<'CourierJob'>): ReactNode {
  const { t } = useTranslation('job');

  return (
    <JobLoader orderId={route.params.orderId} title={t('courier.title')}>
      {renderStage}
    </JobLoader>
  );
}
