import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, showToast, type ButtonProps } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api, type VendorOrder } from '@/shared/api';
import { translateError } from '@/shared/i18n';

interface AnswerButtonsProps {
  order: VendorOrder;
  size: ButtonProps['size'];
  onReject: () => void;
}

/** The answer to a placed order. */
export function AnswerButtons({ order, size, onReject }: AnswerButtonsProps): ReactNode {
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
