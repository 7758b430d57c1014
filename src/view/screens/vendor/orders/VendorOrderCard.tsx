import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, Card, Divider, Row, Stack, Text, Touchable } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import { useOrderUnreadCount } from '@/hooks/useUnreadMessages';
import { useAppNavigation } from '@/navigation';
import type { Point, VendorOrder } from '@/shared/api';
import { formatDayAndTime, formatDistance, formatKwacha, getDistanceMeters } from '@/shared/utils';
import { AmountRow, OrderStatusBadge, Thumbnail } from '@/view/elements';

import { QueueStatus } from '../components/QueueStatus';
import { AnswerButtons } from './AnswerButtons';
import { AnswerDeadline } from './AnswerDeadline';
import { getOrderPhase } from './orderPhase';
import { PreparationButton } from './PreparationButton';

interface VendorOrderCardProps {
  order: VendorOrder;
  storePin: Point;
  onReject: (order: VendorOrder) => void;
}

export const VendorOrderCard = memo(
  ({ order, storePin, onReject }: VendorOrderCardProps): ReactNode => {
    const { t } = useTranslation('vendor');
    const navigation = useAppNavigation();
    const phase = getOrderPhase(order);
    const openOrder = (): void => navigation.navigate('VendorOrderDetail', { orderId: order.id });

    function renderAction(): ReactNode {
      switch (phase) {
        case 'placed':
          return <AnswerButtons order={order} size="medium" onReject={() => onReject(order)} />;
        case 'accepted':
        case 'preparing':
          return <PreparationButton order={order} size="medium" />;
        case 'ready':
        case 'courierComing':
        case 'delivering':
          return <Button label={t(`orders.nextStep.${phase}`)} size="medium" onPress={openOrder} />;
        default:
          return null;
      }
    }
    const action = renderAction();

    return (
      <Card>
        <Touchable onPress={openOrder}>
          <OrderOverview order={order} storePin={storePin} />
        </Touchable>
        <QueueStatus queueKey={order.id} />
        {action && (
          // The key resets a pending button when the list recycles this card for another order.
          <Stack key={order.id} gap="sm">
            <Divider dashed />
            {action}
          </Stack>
        )}
      </Card>
    );
  },
);

function OrderOverview({ order, storePin }: Omit<VendorOrderCardProps, 'onReject'>): ReactNode {
  const { t } = useTranslation(['vendor', 'orders']);
  const now = useServerNow();
  const unreadCount = useOrderUnreadCount(order.id);
  const phase = getOrderPhase(order);
  const isFullyRefunded = order.refundNgwee === order.totalNgwee;
  const remainingCount = order.previewItems.reduce(
    (count, item) => count - item.quantity,
    order.itemCount,
  );
  const detail = order.destination
    ? formatDistance(getDistanceMeters(storePin, order.destination))
    : formatDayAndTime(order.createdAt, now);

  return (
    <Stack gap="sm">
      <AmountRow
        amount={
          <Stack gap="none" align="flex-end" style={styles.amount}>
            <Text
              variant="heading"
              color={isFullyRefunded ? 'textTertiary' : 'text'}
              strikethrough={isFullyRefunded}
            >
              {formatKwacha(order.earningNgwee ?? 0)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('orders.sale')}
            </Text>
          </Stack>
        }
      >
        <Text variant="title">{t('orders.reference', { reference: order.reference })}</Text>
        <Text variant="caption" color="textSecondary">
          {order.customerName} · {detail}
        </Text>
      </AmountRow>
      {order.previewItems.map(({ name, quantity, photoUrl }, index) => (
        <Row key={index}>
          <Thumbnail url={photoUrl} size={36} />
          <Text numberOfLines={2} flex>
            {t('orders:quantityOfItem', { name, quantity })}
          </Text>
        </Row>
      ))}
      {remainingCount > 0 && (
        <Text variant="labelSmall" color="accent">
          {t('orders.moreItems', { count: remainingCount })}
        </Text>
      )}
      <Row gap="sm" wrap>
        {phase === 'placed' && order.deadlineAt ? (
          <AnswerDeadline deadlineAt={order.deadlineAt} />
        ) : (
          <OrderStatusBadge status={order.status} />
        )}
        {(phase === 'findingCourier' || phase === 'courierComing') && (
          <Badge tone="purple" label={t(`orders.phases.${phase}.title`)} />
        )}
        {unreadCount > 0 && (
          <Badge
            icon={MessageCircle}
            tone="danger"
            label={t('orders.unread', { count: unreadCount })}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto' },
});
