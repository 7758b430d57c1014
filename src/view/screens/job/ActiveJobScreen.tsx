import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/navigation';
import { startDeliveryAction } from '@/shared/api/job';
import { findQueuedEntry, type Job } from '@/view/elements/job';

import { JobLoader } from './components/JobLoader';
import { AcceptedStage } from './stages/AcceptedStage';
import { ClosedStage } from './stages/ClosedStage';
import { DeliveryStage } from './stages/DeliveryStage';
import { HandedOverStage } from './stages/HandedOverStage';
import { ShoppingStage } from './stages/ShoppingStage';

function renderStage(job: Job): ReactNode {
  switch (job.status) {
    case 'accepted':
      return <AcceptedStage job={job} />;
    case 'shopping':
    case 'receipt_uploaded':
      return findQueuedEntry(job, startDeliveryAction) ? (
        <DeliveryStage job={job} />
      ) : (
        <ShoppingStage job={job} />
      );
    case 'delivering':
      return <DeliveryStage job={job} />;
    case 'handed_over':
      return <HandedOverStage job={job} />;
    default:
      return <ClosedStage job={job} />;
  }
}

/** A shopping request as its shopper works it, from acceptance to settlement. */
export function ActiveJobScreen({ route }: RootScreenProps<'ActiveJob'>): ReactNode {
  const { t } = useTranslation('job');

  return (
    <JobLoader orderId={route.params.orderId} title={t('title')}>
      {renderStage}
    </JobLoader>
  );
}
