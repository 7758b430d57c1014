import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider, FieldMessage, Hero, ListGroup, ListRow, Note } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api } from '@/shared/api';
import { releaseJobAction } from '@/shared/api/job';
import { formatKwacha, formatTime } from '@/shared/utils';
import { calculateTotals, findQueuedEntry, JobOptions, type JobProps } from '@/view/elements/job';

import { HeroAmounts } from '../components/HeroAmounts';
import { JobScreen } from '../components/JobScreen';
import { ReadOnlyChecklist } from '../components/ReadOnlyChecklist';
import { StoreRow } from '../components/StoreRow';

/** The shopper reads the list, then starts shopping or releases the job. */
export function AcceptedStage({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const { run: startShopping, errorMessage } = useOnlineAction(api.endpoints.startShopping);
  const { capNgwee } = calculateTotals(job);

  return (
    <JobScreen
      job={job}
      footer={
        <>
          <FieldMessage error={errorMessage} />
          <Button
            label={t('accepted.start')}
            disabled={findQueuedEntry(job, releaseJobAction) !== undefined}
            onPress={() => startShopping({ orderId: job.id })}
          />
        </>
      }
    >
      <Hero>
        <HeroAmounts
          primary={{ label: t('youEarn'), amountNgwee: job.earningNgwee ?? 0 }}
          secondary={{ label: t('budget.cap'), amountNgwee: capNgwee }}
        />
        <Divider color="onBrandBorder" />
        {job.deadlineAt !== null && (
          <Note
            icon={Clock}
            color="gold"
            bold
            text={t('accepted.deadline', { time: formatTime(job.deadlineAt) })}
          />
        )}
      </Hero>
      <ListGroup>
        <StoreRow job={job} />
        <ListRow
          icon={Wallet}
          tone="success"
          title={t('accepted.ownMoney', { amount: formatKwacha(capNgwee) })}
          subtitle={t('accepted.paidBack')}
        />
        <ListRow
          icon={MapPin}
          title={
            job.neighbourhood
              ? t('route.deliverToArea', { area: job.neighbourhood })
              : t('route.deliverNearby')
          }
          subtitle={t('accepted.addressLater')}
        />
      </ListGroup>
      <ReadOnlyChecklist job={job} />
      <JobOptions job={job} exit="releaseJob" />
    </JobScreen>
  );
}
