import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/design-system';
import type { Order } from '@/shared/api';
import { reportNothingAvailableAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';
import { getFirstName } from '@/view/elements';

/** Returns the function that, after a confirmation, closes `order` with a full refund. */
export function useNothingAvailableReport(order: Order): () => Promise<void> {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('nothingAvailable.title'),
      message: t('nothingAvailable.message', { name: getFirstName(order.customer) }),
      confirmLabel: t('nothingAvailable.confirm'),
      cancelLabel: t('nothingAvailable.cancel'),
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(reportNothingAvailableAction.enqueue({ orderId: order.id }));
    }
  };
}
