import Bike from 'lucide-react-native/icons/bike';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, requestConfirmation } from '@/design-system';
import { useLocationSharing } from '@/hooks/useLocationSharing';
import { useAppNavigation } from '@/navigation';
import {
  offerToCouriersAction,
  startDeliveryAction,
  withdrawCourierOfferAction,
} from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';
import type { JobProps } from '@/view/elements/job';

/** The ways to send off a packed order. They are disabled while an earlier action is queued. */
export function DispatchActions({ job }: JobProps): ReactNode {
  const { t } = useTranslation('vendor');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const ensureLocationSharing = useLocationSharing();
  const target = { orderId: job.id };
  const disabled = job.queuedEntries.length > 0;

  async function startDelivery(): Promise<void> {
    if (await ensureLocationSharing()) {
      await dispatch(startDeliveryAction.enqueue(target));
    }
  }

  async function withdrawOffer(): Promise<void> {
    const confirmation = job.courier && {
      title: t('detail.withdrawTitle', { courierName: job.courier.name }),
      message: t('detail.withdrawMessage'),
      confirmLabel: t('detail.withdrawConfirm'),
      destructive: true,
    };
    if (confirmation === null || (await requestConfirmation(confirmation))) {
      await dispatch(withdrawCourierOfferAction.enqueue(target));
    }
  }

  const [primaryAction, secondaryAction] = job.allowedActions.includes('offer_to_couriers')
    ? [
        {
          label: t('detail.findCourier'),
          icon: Bike,
          onPress: () => dispatch(offerToCouriersAction.enqueue(target)),
        },
        { label: t('detail.deliverMyself'), onPress: startDelivery },
      ]
    : [
        {
          label: t(job.courier ? 'detail.handOver' : 'detail.handOverToAnyCourier'),
          icon: Handshake,
          onPress: () => navigation.navigate('Handover', target),
        },
        { label: t('detail.withdrawOffer'), onPress: withdrawOffer },
      ];

  return (
    <>
      <Button {...secondaryAction} variant="secondary" disabled={disabled} />
      <Button {...primaryAction} disabled={disabled} />
    </>
  );
}
