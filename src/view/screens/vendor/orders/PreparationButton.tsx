import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showToast, type ButtonProps } from '@/design-system';
import { useOutboxEntries } from '@/hooks/useOutbox';
import type { VendorOrder } from '@/shared/api';
import { markReadyAction, startPreparingAction } from '@/shared/api/vendorOrders';
import { useAppDispatch } from '@/shared/redux';

interface PreparationButtonProps {
  order: VendorOrder;
  size: ButtonProps['size'];
}

/** The next step of an accepted order, counting the steps that are still in the outbox. */
export function PreparationButton({ order, size }: PreparationButtonProps): ReactNode {
  const { t } = useTranslation('vendor');
  const dispatch = useAppDispatch();
  const [startEntry, readyEntry] = [
    useOutboxEntries(startPreparingAction, order.id),
    useOutboxEntries(markReadyAction, order.id),
  ].map(entries => entries.find(({ status }) => status !== 'refused'));
  const canStart = order.allowedActions.includes('start_preparing') && !startEntry;
  const isSending = startEntry?.status === 'sending' || readyEntry?.status === 'sending';
  const target = { orderId: order.id, reference: order.reference };

  async function markReady(): Promise<void> {
    await dispatch(markReadyAction.enqueue(target));
    showToast(t('orders.markedReady', target));
  }

  return (
    <Button
      label={t(canStart ? 'orders.startPreparing' : 'orders.markReady')}
      size={size}
      loading={isSending}
      disabled={readyEntry !== undefined && !isSending}
      onPress={canStart ? () => dispatch(startPreparingAction.enqueue(target)) : markReady}
    />
  );
}
