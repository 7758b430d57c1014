import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Hero, ProgressBar, Row, Text, TextButton } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { requestCapRaiseAction, withdrawCapRaiseAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';
import { formatKwacha } from '@/shared/utils';
import { CapRaiseCard, getFirstName } from '@/view/elements';
import {
  calculateTotals,
  findQueuedEntry,
  QueuedEntryBanner,
  type Job,
  type JobProps,
} from '@/view/elements/job';

import { HeroAmounts } from './HeroAmounts';

export function canRequestCapRaise(job: Job): boolean {
  return (
    job.allowedActions.includes('request_cap_raise') && !findQueuedEntry(job, requestCapRaiseAction)
  );
}

/** The running total against the cap. */
export function BudgetHero({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const navigation = useAppNavigation();
  const { capNgwee, spentNgwee } = calculateTotals(job);
  const isOverCap = spentNgwee > capNgwee;
  const amount = formatKwacha(Math.abs(capNgwee - spentNgwee));

  return (
    <>
      <Hero gap="sm">
        <HeroAmounts
          primary={{ label: t('budget.spent'), amountNgwee: spentNgwee }}
          secondary={{ label: t('budget.cap'), amountNgwee: capNgwee }}
        />
        <ProgressBar
          label={t('budget.progress')}
          progress={spentNgwee / capNgwee}
          color="gold"
          trackColor="onBrandBorder"
        />
        <Row justify="space-between" gap="xs" wrap>
          <Text variant={isOverCap ? 'captionBold' : 'caption'} color="onBrand">
            {t(isOverCap ? 'budget.over' : 'budget.left', { amount })}
          </Text>
          {canRequestCapRaise(job) && (
            <TextButton
              label={t('budget.askToRaise')}
              variant="captionBold"
              color="gold"
              onPress={() => navigation.navigate('CapRaise', { orderId: job.id })}
            />
          )}
        </Row>
      </Hero>
      {isOverCap && canRequestCapRaise(job) && (
        <Banner tone="warning" message={t('budget.overWarning', { amount })} />
      )}
    </>
  );
}

/** The latest request to raise the cap, while it is queued, open or declined. */
export function CapRaiseStatus({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const capRaise = job.capRaises.at(-1);
  const entry =
    findQueuedEntry(job, requestCapRaiseAction) ?? findQueuedEntry(job, withdrawCapRaiseAction);

  if (entry) {
    return <QueuedEntryBanner entry={entry} />;
  }
  if (capRaise?.status === 'declined') {
    const amount = formatKwacha(calculateTotals(job).capNgwee);
    return (
      <Banner message={t('capRaise.declined', { name: getFirstName(job.customer), amount })} />
    );
  }
  if (capRaise?.status !== 'open') {
    return null;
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
