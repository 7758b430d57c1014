import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  createThemedStyles,
  IconButton,
  radii,
  Screen,
  SkeletonList,
  spacing,
  Stack,
  useIsCompactLayout,
} from '@/design-system';
import { useOrderRoom } from '@/hooks/useOrderRoom';
import { useAppNavigation, type RootScreenProps } from '@/navigation';
import { useDeviceServices } from '@/services';
import { useGetOrderQuery, type Order } from '@/shared/api';
import { isOrderActive } from '@/shared/api/orders';
import { formatKwacha } from '@/shared/utils';
import { getOrderTitle, QueryView, StackHeader } from '@/view/elements';

import { TrackingContent } from './tracking/TrackingContent';
import { TrackingMap } from './tracking/TrackingMap';
import { useOrderAgain } from './useOrderAgain';

export function OrderTrackingScreen({ route }: RootScreenProps<'OrderTracking'>): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const { map } = useDeviceServices();
  const { orderId } = route.params;
  const query = useGetOrderQuery({ orderId });
  const order = query.currentData;
  const hasMap =
    order !== undefined && isOrderActive(order) && order.destination !== null && map.isAvailable;
  useOrderRoom(orderId);

  return (
    <Screen
      // Closing the order scrolls back to the top, where its outcome is.
      key={order?.closedAt ?? 'open'}
      header={
        <StackHeader
          title={
            order ? t('tracking.title', { reference: order.reference }) : t('tracking.loadingTitle')
          }
          subtitle={
            order &&
            (isCompact
              ? getOrderTitle(order)
              : `${getOrderTitle(order)} · ${t('common:itemCount', { count: order.itemCount })}`)
          }
          trailing={
            <IconButton
              icon={LifeBuoy}
              label={t('tracking.help')}
              onPress={() => navigation.navigate('Help')}
            />
          }
        />
      }
      footer={order && !isOrderActive(order) && <MainAction order={order} />}
      padded={false}
      extendUnderHeader={hasMap}
      onRefresh={query.refetch}
    >
      {hasMap && <TrackingMap order={order} />}
      <Stack style={[styles.content, hasMap && styles.contentOverMap]}>
        <QueryView query={query} skeleton={<SkeletonList heroHeight={200} rowCount={4} />}>
          {loadedOrder => <TrackingContent order={loadedOrder} />}
        </QueryView>
      </Stack>
    </Screen>
  );
}

function MainAction({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const repeatOrder = useOrderAgain(order);

  if (order.status !== 'draft') {
    return <Button label={t('orderAgain')} icon={RotateCcw} onPress={repeatOrder} />;
  }
  return (
    <Button
      label={
        order.payment?.status === 'pending'
          ? t('tracking.openPayment')
          : t('payAmount', { amount: formatKwacha(order.dueNgwee) })
      }
      onPress={() => navigation.navigate('Payment', { orderId: order.id })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  contentOverMap: {
    paddingTop: spacing.lg,
    backgroundColor: colors.canvas,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
}));
