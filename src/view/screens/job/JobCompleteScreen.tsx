import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FadeInView,
  Hero,
  Illustration,
  Row,
  Screen,
  Stack,
  SuccessMark,
  Text,
  useIsCompactLayout,
} from '@/design-system';
import { useAppNavigation, type RootScreenProps } from '@/navigation';
import { formatKwacha } from '@/shared/utils';
import { CenteredHeadline, getFirstName, ReviewPrompt } from '@/view/elements';
import { calculateEarnings, SettlementCard, type JobProps } from '@/view/elements/job';

import { JobLoader } from './components/JobLoader';

export function JobCompleteScreen({ route }: RootScreenProps<'JobComplete'>): ReactNode {
  const { t } = useTranslation('job');

  return (
    <JobLoader orderId={route.params.orderId} title={t('complete.title')}>
      {job => <CompletedJob job={job} />}
    </JobLoader>
  );
}

function CompletedJob({ job }: JobProps): ReactNode {
  const { t } = useTranslation(['job', 'common']);
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  // A vendor returns to the order's detail screen.
  const closeScreen = (): void =>
    job.parties.includes('vendor') ? navigation.goBack() : navigation.popToTop();

  return (
    <Screen
      footer={
        <Row gap="sm" wrap>
          <Button
            label={t('complete.openWallet')}
            variant="secondary"
            grow
            onPress={() => navigation.popTo('Tabs', { screen: 'Wallet' })}
          />
          <Button label={t('common:actions.done')} grow onPress={closeScreen} />
        </Row>
      }
    >
      <CenteredHeadline
        artwork={<SuccessMark />}
        title={t('complete.title')}
        message={t('complete.message', {
          name: getFirstName(job.customer),
          reference: job.reference,
        })}
      />
      <FadeInView>
        <Hero>
          <Row>
            <Stack accessible gap="none" flex>
              <Text variant="caption" color="onBrandSecondary">
                {t('complete.earned')}
              </Text>
              <Text variant="metric" color="gold">
                {formatKwacha(calculateEarnings(job))}
              </Text>
            </Stack>
            {!isCompact && <Illustration name="party" size={56} />}
          </Row>
        </Hero>
      </FadeInView>
      <SettlementCard order={job} />
      <ReviewPrompt order={job} />
    </Screen>
  );
}
