import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CodeDisplay, Hero, ListGroup, Stack, Text } from '@/design-system';
import { useGetPresenceQuery } from '@/shared/api';
import {
  AddressRow,
  DestinationRow,
  JobOptions,
  useExternalApps,
  type JobProps,
} from '@/view/elements/job';

import { JobScreen } from '../components/JobScreen';
import { RouteMap } from '../components/RouteMap';

/** The courier goes to the shopper or the store, and reads out their code to get the goods. */
export function PickupStage({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const { openMaps } = useExternalApps();
  const { pickup } = job;
  const senderName = job.store?.name ?? job.shopper?.name;
  const pickupTitle = t('courier.collectFrom', { name: senderName });

  return (
    <JobScreen
      job={job}
      statusLabel={t('courier.pickupStatus')}
      footer={
        pickup && (
          <Button
            label={t('courier.openPickup')}
            icon={Navigation}
            onPress={() => openMaps(pickup)}
          />
        )
      }
    >
      <Hero>
        <Stack gap="xxs">
          <Text variant="title" color="onBrand">
            {t('courier.code')}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {t('courier.codeHint', { name: senderName })}
          </Text>
        </Stack>
        <CourierCode />
      </Hero>
      <ListGroup>
        {pickup && (
          <AddressRow
            icon={Package}
            tone="teal"
            title={pickupTitle}
            subtitle={t('courier.parcel', { reference: job.reference, count: job.itemCount })}
            coordinates={pickup}
          />
        )}
        <DestinationRow job={job} />
      </ListGroup>
      {pickup && (
        <RouteMap
          target={{ id: 'pickup', kind: 'store', coordinates: pickup, label: pickupTitle }}
        />
      )}
      <JobOptions job={job} exit="releaseDelivery" />
    </JobScreen>
  );
}

function CourierCode(): ReactNode {
  const { t } = useTranslation('job');
  const { data: presence, isFetching, refetch } = useGetPresenceQuery();

  return presence?.courierCode ? (
    <CodeDisplay label={t('courier.code')} code={presence.courierCode} />
  ) : (
    <Button
      label={t('courier.loadCode')}
      variant="gold"
      size="medium"
      loading={isFetching}
      onPress={refetch}
    />
  );
}
