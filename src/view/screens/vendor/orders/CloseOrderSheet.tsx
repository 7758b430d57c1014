import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api, type Order, type OrderSummary, type RejectOrderApiArg } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { ReasonSheet } from '@/view/elements';

const ENDPOINTS = { reject: api.endpoints.rejectOrder, cancel: api.endpoints.cancelOrder };

export type ClosingAction = keyof typeof ENDPOINTS;

interface CloseOrderSheetProps {
  order: OrderSummary;
  action: ClosingAction;
  onClose: () => void;
}

/** Rejects a new order or cancels an accepted one. Both need a reason, and refund the customer. */
export function CloseOrderSheet({ order, action, onClose }: CloseOrderSheetProps): ReactNode {
  const { t } = useTranslation('vendor');
  const { run, errorMessage } = useOnlineAction<RejectOrderApiArg, Order>(ENDPOINTS[action]);
  const { id: orderId, reference, customerName } = order;

  async function closeOrder(reason: string): Promise<void> {
    const { ok } = await run({ orderId, body: { reason } });
    if (ok) {
      onClose();
      showToast(t(`orders.${action}.done`, { reference }), 'info');
    }
  }

  return (
    <ReasonSheet
      visible
      title={t(`orders.${action}.title`, { reference })}
      description={t('orders.closeDescription', {
        customerName,
        amount: formatKwacha(order.totalNgwee),
      })}
      reasons={t(`orders.${action}.reasons`, { returnObjects: true })}
      confirmLabel={t(`orders.${action}.confirm`)}
      errorMessage={errorMessage}
      onConfirm={closeOrder}
      onClose={onClose}
    />
  );
}
