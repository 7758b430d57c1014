import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Hero, ProgressBar, Row, Text, TextButton } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { formatKwacha } from '@/shared/utils';
import { calculateTotals, canRequestCapRaise, type JobProps } from '@/view/elements/job';

import { CapRaiseStatus } from './CapRaiseStatus';
import { HeroAmounts } from './HeroAmounts';

/** The running total against the cap, and any request to raise it. */
export function BudgetSection({ job }: JobProps): ReactNode {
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
      <CapRaiseStatus job={job} />
      {isOverCap && canRequestCapRaise(job) && (
        <Banner tone="warning" message={t('budget.overWarning', { amount })} />
      )}
    </>
  );
}
