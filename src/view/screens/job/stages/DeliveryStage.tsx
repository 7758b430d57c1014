import KeyRound from 'lucide-react-native/icons/key-round';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Hero, Stack, Text } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { getOrderStatusLabel } from '@/view/elements';
import { ContactCard, JobOptions, useExternalApps, type JobProps } from '@/view/elements/job';

import { JobScreen } from '../components/JobScreen';
import { ReadOnlyChecklist } from '../components/ReadOnlyChecklist';
import { ReceiptList } from '../components/ReceiptList';
import { RouteMap } from '../components/RouteMap';
import { SyncNote } from '../components/SyncNote';

/** The shopper or the courier takes the goods to the customer. */
export function DeliveryStage({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const navigation = useAppNavigation();
  const { openMaps } = useExternalApps();
  const { destination, neighbourhood, customerPhone } = job;

  return (
    <JobScreen
      job={job}
      statusLabel={getOrderStatusLabel('delivering')}
      footer={
        <>
          <SyncNote job={job} />
          <Button
            label={t('delivery.enterCode')}
            icon={KeyRound}
            onPress={() => navigation.navigate('DeliveryCode', { orderId: job.id })}
          />
        </>
      }
    >
      {destination && (
        <>
          <Hero>
            <Stack gap="xxs">
              <Text variant="caption" color="onBrandSecondary">
                {neighbourhood
                  ? t('route.deliverToArea', { area: neighbourhood })
                  : t('route.destination')}
              </Text>
              <Text variant="heading" color="onBrand" selectable>
                {destination.address}
              </Text>
            </Stack>
            <Button
              label={t('route.openMaps')}
              icon={Navigation}
              variant="gold"
              size="medium"
              onPress={() => openMaps(destination)}
            />
          </Hero>
          <RouteMap
            target={{
              id: 'destination',
              kind: 'destination',
              coordinates: destination,
              label: t('route.destination'),
            }}
          />
        </>
      )}
      <ContactCard
        orderId={job.id}
        user={job.customer}
        description={t(customerPhone ? 'contact.callAllowed' : 'contact.chatOnly')}
        phone={customerPhone}
      />
      <ReceiptList job={job} />
      <ReadOnlyChecklist job={job} />
      <JobOptions job={job} exit="abandonDelivery" />
    </JobScreen>
  );
}
