import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, showToast, type ButtonProps } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { api, type VendorOrder } from '@/shared/api';
import { markReadyAction, startPreparingAction } from '@/shared/api/vendorOrders';
import { translateError } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/redux';

interface ActionProps {
  order: VendorOrder;
  size: ButtonProps['size'];
}

/** The answer to a placed order. */
export function AnswerButtons({
  order,
  size,
  onReject,
}: ActionProps & { onReject: () => void }): ReactNode {
  const { t } = useTranslation('vendor');
  const { run } = useOnlineAction(api.endpoints.acceptOrder);
  // A list keeps showing the placed order until it has refetched.
  const [isAccepted, setIsAccepted] = useState(false);

  async function acceptOrder(): Promise<void> {
    const { ok, error } = await run({ orderId: order.id });
    if (ok) {
      setIsAccepted(true);
      showToast(t('orders.accepted', { reference: order.reference }), 'success');
    } else if (error) {
      showToast(translateError(error), 'danger');
    }
  }

  return (
    <Row gap="sm">
      <Button
        label={t('orders.reject.open')}
        variant="secondary"
        size={size}
        flex
        disabled={isAccepted}
        onPress={onReject}
      />
      <Button
        label={t('orders.accept')}
        size={size}
        flex
        disabled={isAccepted}
        onPress={acceptOrder}
      />
    </Row>
  );
}

/** The next step of an accepted order, counting the steps that are still in the outbox. */
export function PreparationButton({ order, size }: ActionProps): ReactNode {
  const { t } = useTranslation('vendor');
  const dispatch = useAppDispatch();
  const [startEntry, readyEntry] = [
    useOutboxEntries(startPreparingAction, order.id),
    useOutboxEntries(markReadyAction, order.id),
  ].map(entries => entries.find(({ status }) => status !== 'refused'));
  const canStart = order.allowedActions.includes('start_preparing') && !startEntry;
  const action = canStart ? startPreparingAction : markReadyAction;
  const isSending = startEntry?.status === 'sending' || readyEntry?.status === 'sending';

  return (
    <Button
      label={t(canStart ? 'orders.startPreparing' : 'orders.markReady')}
      size={size}
      loading={isSending}
      disabled={readyEntry !== undefined && !isSending}
      onPress={() => dispatch(action.enqueue({ orderId: order.id, reference: order.reference }))}
    />
  );
}
