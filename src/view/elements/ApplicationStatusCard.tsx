import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Hero,
  Illustration,
  Row,
  SkeletonList,
  Stack,
  Text,
  type IllustrationName,
} from '@/design-system';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGetVerificationQuery, type Application } from '@/shared/api';
import { getApplicationStage, type ApplicationStage } from '@/shared/api/verification';
import { formatDate } from '@/shared/utils';

import { ROLE_ARTWORK } from './artwork';
import { QueryView } from './QueryView';

const APPLICATION_ROUTES = {
  shopper: 'ShopperApplication',
  courier: 'CourierApplication',
} as const;

interface ApplicationStatusCardProps {
  role: keyof typeof APPLICATION_ROUTES;
}

/** A hero with the state of the user's application for `role`, which opens that application. */
export function ApplicationStatusCard({ role }: ApplicationStatusCardProps): ReactNode {
  const query = useGetVerificationQuery();

  return (
    <QueryView query={query} skeleton={<SkeletonList heroHeight={190} rowCount={0} />}>
      {verification => <StatusHero role={role} application={verification[role]} />}
    </QueryView>
  );
}

function StatusHero({
  role,
  application,
}: ApplicationStatusCardProps & { application: Application | null }): ReactNode {
  const { t } = useTranslation('verification');
  const navigation = useAppNavigation();
  const stage = getApplicationStage(application);
  const openTextKey = application?.status === 'draft' ? 'draft' : role;
  const textKey = stage === 'open' ? openTextKey : stage;
  const illustrations: Record<ApplicationStage, IllustrationName> = {
    open: ROLE_ARTWORK[role].illustration,
    submitted: 'hourglass',
    approved: 'party',
    rejected: 'memo',
  };

  return (
    <Hero gap="lg">
      <Row>
        <Stack gap="xs" flex>
          <Text role="heading" variant="headline" color="onBrand">
            {t(`statusCard.${textKey}.title`)}
          </Text>
          <Text color="onBrandSecondary">
            {t(`statusCard.${textKey}.message`, {
              date: application?.reapplyAt ? formatDate(application.reapplyAt) : '',
            })}
          </Text>
        </Stack>
        <Illustration name={illustrations[stage]} size={68} />
      </Row>
      <Button
        label={t(`statusCard.${textKey}.action`)}
        variant="gold"
        size="medium"
        trailingIcon={ArrowRight}
        onPress={() => navigation.navigate(APPLICATION_ROUTES[role])}
      />
    </Hero>
  );
}
