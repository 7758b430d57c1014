import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Stack, Text, TextButton, useIsCompactLayout } from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import { useAppNavigation } from '@/navigation';
import { orderPages } from '@/shared/api/orders';
import { formatKwacha } from '@/shared/utils';
import {
  getOrderTitle,
  OrderArtwork,
  OrderStatusBadge,
  OrderAttentionBadge,
} from '@/view/elements';

/** The newest order under way, or else the newest unpaid one, with a link to any others. */
export function OpenOrders(): ReactNode {
  const { t } = useTranslation(['customer', 'common']);
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const { items: orders = [] } = usePagedList(orderPages, { role: 'customer', isOpen: true });
  const order = orders.find(({ status }) => status !== 'draft') ?? orders[0];

  if (order === undefined) {
    return null;
  }
  return (
    <Stack gap="sm">
      <Card
        padding="md"
        onPress={() => navigation.navigate('OrderTracking', { orderId: order.id })}
      >
        <Row>
          {!isCompact && <OrderArtwork order={order} />}
          <Stack gap="xs" flex>
            <Text variant="title" numberOfLines={1}>
              {getOrderTitle(order)}
            </Text>
            <Row gap="sm" wrap>
              <OrderStatusBadge status={order.status} />
              <OrderAttentionBadge order={order} />
              <Text variant="caption" color="textSecondary">
                {t('common:itemCount', { count: order.itemCount })} ·{' '}
                {formatKwacha(order.totalNgwee)}
              </Text>
            </Row>
          </Stack>
          <Icon icon={ChevronRight} color="accent" />
        </Row>
      </Card>
      {orders.length > 1 && (
        <Row justify="center">
          <TextButton
            label={t('home.moreOrders')}
            variant="labelSmall"
            onPress={() => navigation.navigate('Tabs', { screen: 'OrderList' })}
          />
        </Row>
      )}
    </Stack>
  );
}
