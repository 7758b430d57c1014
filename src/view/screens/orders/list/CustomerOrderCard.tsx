import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Note, Row, Stack } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { api, type OrderSummary } from '@/shared/api';
import { isOrderActive } from '@/shared/api/orders';
import { formatKwacha, formatTime } from '@/shared/utils';
import { OrderCard, OrderAttentionBadge } from '@/view/elements';

import { useOrderAgain } from '../useOrderAgain';

const PREFETCH_OPTIONS = { ifOlderThan: 60 };

export function CustomerOrderCard({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const orderId = order.id;
  const repeatOrder = useOrderAgain(order);
  const prefetchOrder = api.usePrefetch('getOrder', PREFETCH_OPTIONS);
  const isActive = isOrderActive(order);

  // The delivery code must be readable offline, even if the order was never opened on this phone.
  useEffect(() => {
    if (isActive) {
      prefetchOrder({ orderId });
    }
  }, [isActive, order.status, orderId, prefetchOrder]);

  return (
    <OrderCard
      order={order}
      badge={<OrderAttentionBadge order={order} />}
      onPress={() => navigation.navigate('OrderTracking', { orderId })}
    >
      {order.status === 'draft' && (
        <Row gap="sm" justify="flex-end" wrap>
          <Stack style={styles.note}>
            {order.deadlineAt && (
              <Note icon={Clock} text={t('list.payBy', { time: formatTime(order.deadlineAt) })} />
            )}
          </Stack>
          <Button
            label={t('list.pay')}
            size="small"
            onPress={() => navigation.navigate('Payment', { orderId })}
          />
        </Row>
      )}
      {order.closedAt !== null && (
        <Row gap="sm" justify="flex-end" wrap>
          <Stack style={styles.note}>
            {order.refundNgwee > 0 && (
              <Note
                icon={CircleCheck}
                color="success"
                text={t('list.refunded', { amount: formatKwacha(order.refundNgwee) })}
              />
            )}
          </Stack>
          <Button
            label={t('orderAgain')}
            icon={RotateCcw}
            variant="secondary"
            size="small"
            onPress={repeatOrder}
          />
        </Row>
      )}
    </OrderCard>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1 },
});
