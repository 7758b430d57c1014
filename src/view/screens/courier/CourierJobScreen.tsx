import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/navigation';

import type { Job } from '../job/buildJob';
import { JobLoader } from '../job/components/JobLoader';
import { ClosedStage } from '../job/stages/ClosedStage';
import { DeliveryStage } from '../job/stages/DeliveryStage';
import { PickupStage } from './PickupStage';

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
  const { t } = useTranslation('courier');

  return (
    <JobLoader orderId={route.params.orderId} title={t('job.title')}>
      {renderStage}
    </JobLoader>
  );
}
