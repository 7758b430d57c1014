import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, requestConfirmation, Row, Stack, Text } from '@/design-system';
import { offerToCouriersAction, withdrawCourierOfferAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';
import { getFirstName, UserAvatar } from '@/view/elements';
import {
  findQueuedEntry,
  isAwaitingCourier,
  QueuedEntryBanner,
  type Job,
  type JobProps,
} from '@/view/elements/job';

function getOfferState(job: Job): 'available' | 'offered' | 'accepted' | null {
  if (isAwaitingCourier(job)) {
    return job.courier ? 'accepted' : 'offered';
  }
  return job.allowedActions.includes('offer_to_couriers') ? 'available' : null;
}

/** Offers a packed request to nearby couriers, shows who accepted, and takes the offer back. */
export function CourierOfferCard({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const state = getOfferState(job);
  const target = { orderId: job.id };
  const name = job.courier ? getFirstName(job.courier) : '';
  const entry =
    findQueuedEntry(job, offerToCouriersAction) ?? findQueuedEntry(job, withdrawCourierOfferAction);

  async function withdrawOffer(): Promise<void> {
    const isConfirmed =
      state === 'offered' ||
      (await requestConfirmation({
        title: t('courierOffer.withdrawTitle', { name }),
        message: t('courierOffer.withdrawMessage', { name }),
        confirmLabel: t('courierOffer.withdrawConfirm'),
        destructive: true,
      }));
    if (isConfirmed) {
      await dispatch(withdrawCourierOfferAction.enqueue(target));
    }
  }

  if (entry) {
    return <QueuedEntryBanner entry={entry} />;
  }
  if (state === null) {
    return null;
  }
  const action =
    state === 'available'
      ? {
          label: t('courierOffer.offer'),
          onPress: () => dispatch(offerToCouriersAction.enqueue(target)),
        }
      : { label: t('courierOffer.withdraw'), onPress: withdrawOffer };

  return (
    <Card>
      <Row>
        {job.courier ? (
          <UserAvatar user={job.courier} size={48} />
        ) : (
          <IconTile illustration="scooter" tone="teal" size={48} />
        )}
        <Stack gap="xxs" flex aria-live="polite">
          <Text variant="title">{t(`courierOffer.${state}.title`, { name })}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`courierOffer.${state}.message`)}
          </Text>
        </Stack>
      </Row>
      <Button variant="secondary" size="medium" {...action} />
    </Card>
  );
}
