import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Stack, SuccessMark, Text } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { formatKwacha } from '@/shared/utils';

import type { Payable } from '../payable';
import { RESULT_MARK_SIZE, ResultHeading } from './ResultHeading';

const SUCCESS_DURATION_MS = 1800;

/** Returns to the order's tracking or chat if payment was opened from it, or opens tracking. */
function useContinueToOrder(orderId: string): () => void {
  const navigation = useAppNavigation();

  return useCallback(() => {
    const { routes, index } = navigation.getState();
    const previousParams = routes[index - 1]?.params;
    if (previousParams && 'orderId' in previousParams && previousParams.orderId === orderId) {
      navigation.goBack();
    } else {
      navigation.replace('OrderTracking', { orderId });
    }
  }, [navigation, orderId]);
}

export function PaymentSuccess({ payable }: { payable: Payable }): ReactNode {
  const { order, capRaise, totalNgwee } = payable;
  const { t } = useTranslation('wallet');
  const continueToOrder = useContinueToOrder(order.id);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(continueToOrder, SUCCESS_DURATION_MS);
      return () => clearTimeout(timer);
    }, [continueToOrder]),
  );

  return (
    <Stack flex gap="none" justify="center">
      <ResultHeading
        mark={<SuccessMark size={RESULT_MARK_SIZE} />}
        title={t('payment.success.title')}
        message={t(`payment.success.${capRaise ? 'capRaise' : order.type}`)}
      />
      <Text variant="metric" align="center">
        {formatKwacha(totalNgwee)}
      </Text>
    </Stack>
  );
}

function getClosedCause({
  order,
  capRaise,
}: Payable): 'capRaise' | 'expired' | 'outOfStock' | 'order' {
  if (capRaise) {
    return 'capRaise';
  }
  if (order.status === 'expired') {
    return 'expired';
  }
  return order.closeReason === 'out_of_stock' ? 'outOfStock' : 'order';
}

export function PaymentClosed({ payable }: { payable: Payable }): ReactNode {
  const { t } = useTranslation('wallet');
  const continueToOrder = useContinueToOrder(payable.order.id);

  return (
    <EmptyState
      illustration="hourglass"
      tone="warning"
      title={t(`payment.closed.${getClosedCause(payable)}`)}
      message={t('payment.closed.message')}
      action={{ label: t('payment.viewOrder'), onPress: continueToOrder }}
    />
  );
}
