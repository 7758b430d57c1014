import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider, Row, Stack, Text, Touchable, useIsCompactLayout } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { OrderSummary } from '@/shared/api';
import { formatDayAndTime, formatKwacha } from '@/shared/utils';

import { AmountRow } from './AmountRow';
import { ROLE_ARTWORK, STORE_TYPE_ARTWORK } from './artwork';
import { OrderStatusBadge } from './OrderStatusBadge';
import { formatItemName, getOrderTitle } from './orderWording';
import { Thumbnail } from './Thumbnail';

interface OrderCardProps {
  order: OrderSummary;
  onPress: () => void;
  /** `earning` shows what the reader earns instead of what the customer pays. */
  amount?: 'total' | 'earning';
  /** Shown after the status, such as an unread count. */
  badge?: ReactNode;
  /** Buttons below the ticket, outside its pressable area. */
  children?: ReactNode;
}

/** The store's logo, or the illustration of the request's store type. */
export function OrderArtwork({ order }: { order: OrderSummary }): ReactNode {
  const artwork = order.storeType ? STORE_TYPE_ARTWORK[order.storeType] : ROLE_ARTWORK.vendor;

  return <Thumbnail url={order.store?.logoUrl} artwork={artwork} size={48} />;
}

/** An order as a ticket in a list. */
export function OrderCard({
  order,
  onPress,
  amount = 'total',
  badge,
  children,
}: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const isCompact = useIsCompactLayout();
  const isUnfulfilled = order.closedAt !== null && !order.isSettledAsDelivered;
  const isEarning = amount === 'earning';
  const amountColor = isEarning ? 'success' : 'text';

  return (
    <Card>
      <Touchable onPress={onPress}>
        <Stack gap="md">
          <Row gap="md">
            {!isCompact && <OrderArtwork order={order} />}
            <Stack gap="xxs" flex>
              <AmountRow
                amount={
                  <Text
                    variant="heading"
                    color={isUnfulfilled ? 'textTertiary' : amountColor}
                    strikethrough={isUnfulfilled && isEarning}
                  >
                    {formatKwacha(isEarning ? (order.earningNgwee ?? 0) : order.totalNgwee)}
                  </Text>
                }
              >
                <Text variant="title" numberOfLines={2}>
                  {getOrderTitle(order)}
                </Text>
              </AmountRow>
              <Row gap="sm" align="flex-start">
                <Text variant="caption" color="textSecondary" flex>
                  {order.reference} · {formatDayAndTime(order.createdAt, now)}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t('itemCount', { count: order.itemCount })}
                </Text>
              </Row>
            </Stack>
          </Row>
          <Divider dashed />
          <Row gap="sm" wrap>
            <OrderStatusBadge status={order.status} />
            {badge}
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.preview}>
              {order.previewItems.map(formatItemName).join(', ') || order.neighbourhood}
            </Text>
          </Row>
        </Stack>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, flexBasis: '30%' },
});
