import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SkeletonList } from '@/design-system';
import type { RootScreenProps } from '@/navigation';
import { api, useGetOrderQuery, useGetWalletQuery } from '@/shared/api';
import { useAppDispatch } from '@/shared/redux';
import { paymentAwaited, paymentDismissed } from '@/shared/redux/pendingPaymentSlice';
import { QueryError, StackHeader } from '@/view/elements';

import { PaymentForm } from './components/PaymentForm';
import { PaymentPending } from './components/PaymentPending';
import { PaymentClosed, PaymentSuccess } from './components/PaymentResult';
import { RESULT_POLL_INTERVAL_MS } from './mobileMoney';
import { findPayable } from './payable';

/** Pays for a shopping request, a cart or a cap raise. Its stage follows from the order alone. */
export function PaymentScreen({ navigation, route }: RootScreenProps<'Payment'>): ReactNode {
  const { orderId, capRaiseId } = route.params;
  const { t } = useTranslation('wallet');
  const dispatch = useAppDispatch();
  const orderQuery = useGetOrderQuery({ orderId });
  const walletQuery = useGetWalletQuery();
  const order = orderQuery.currentData;
  const payable = order && findPayable(order, capRaiseId);
  const isPending = payable?.stage === 'pending';

  api.endpoints.getOrder.useQuerySubscription(
    { orderId },
    { skip: !isPending, pollingInterval: RESULT_POLL_INTERVAL_MS },
  );
  useEffect(() => {
    if (isPending) {
      dispatch(paymentAwaited({ orderId, capRaiseId }));
    }
  }, [capRaiseId, dispatch, isPending, orderId]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(paymentDismissed())),
    [dispatch, navigation],
  );

  const header = (
    <StackHeader
      title={t(capRaiseId ? 'payment.capRaiseTitle' : 'payment.title')}
      subtitle={order && t('orderReference', { reference: order.reference })}
    />
  );

  // The form waits for the balance, so that the amount on its button does not change under a tap.
  if (!payable || (payable.stage === 'unpaid' && walletQuery.isLoading)) {
    return (
      <Screen header={header}>
        {orderQuery.isError ? (
          <QueryError error={orderQuery.error} onRetry={orderQuery.refetch} />
        ) : (
          <SkeletonList heroHeight={180} rowCount={3} />
        )}
      </Screen>
    );
  }
  if (payable.stage === 'unpaid') {
    const wallet = walletQuery.data;
    const balanceNgwee = wallet && !wallet.withdrawalLimits.isBlocked ? wallet.availableNgwee : 0;
    return <PaymentForm header={header} payable={payable} balanceNgwee={balanceNgwee} />;
  }
  return (
    <Screen header={header}>
      {isPending && order.payment && <PaymentPending payment={order.payment} />}
      {payable.stage === 'paid' && <PaymentSuccess payable={payable} />}
      {payable.stage === 'closed' && <PaymentClosed payable={payable} />}
    </Screen>
  );
}
