import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Note } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api, type Order } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { ReasonSheet } from '@/view/elements';

const REASONS = ['changedMind', 'mistake', 'tooSlow', 'wrongAddress'] as const;

/** Cancels an open order, or says why that is no longer possible. */
export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { run, reset, errorMessage } = useOnlineAction(api.endpoints.cancelOrder);
  const paidNgwee = order.totalNgwee - order.dueNgwee;
  const isAllowed = order.allowedActions.includes('cancel');
  const tooLateMessage = t(`tracking.cancel.tooLate.${order.type}`);

  return (
    <>
      {isAllowed ? (
        <Button
          label={t('tracking.cancel.open')}
          variant="dangerGhost"
          size="medium"
          onPress={() => {
            reset();
            setIsSheetVisible(true);
          }}
        />
      ) : (
        <Note text={tooLateMessage} centered />
      )}
      <ReasonSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('tracking.cancel.title')}
        description={
          paidNgwee > 0
            ? t('tracking.cancel.refund', { amount: formatKwacha(paidNgwee) })
            : t('tracking.cancel.unpaid')
        }
        reasons={REASONS.map(reason => t(`tracking.cancel.reasons.${reason}`))}
        confirmLabel={t('tracking.cancel.confirm')}
        onConfirm={reason => run({ orderId: order.id, body: reason ? { reason } : {} })}
        optional
        errorMessage={isAllowed ? errorMessage : tooLateMessage}
      />
    </>
  );
}
