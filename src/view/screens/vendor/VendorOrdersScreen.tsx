import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, EmptyState, Screen, type IllustrationName } from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import { useAppNavigation } from '@/navigation';
import { useGetVendorOrderCountsQuery, type VendorOrder, type VendorStore } from '@/shared/api';
import { vendorOrderPages, type OrderStage } from '@/shared/api/vendorOrders';
import { PagedListView, TabHeader } from '@/view/elements';

import { AlertsPrompt } from './orders/AlertsPrompt';
import { CloseOrderSheet } from './orders/CloseOrderSheet';
import { VendorOrderCard } from './orders/VendorOrderCard';
import { PausedBanner } from './store/PausedBanner';
import { StoreGate } from './store/StoreGate';
import { useOrderAlerts } from './store/useOrderAlerts';

const OPEN_STAGES = ['new', 'preparing', 'ready'] as const;
const EMPTY_ILLUSTRATIONS: Record<OrderStage, IllustrationName> = {
  new: 'bell',
  preparing: 'basket',
  ready: 'scooter',
  done: 'receipt',
};

export function VendorOrdersScreen(): ReactNode {
  const { t } = useTranslation('vendor');

  return <StoreGate title={t('orders.title')}>{store => <StoreOrders store={store} />}</StoreGate>;
}

function StoreOrders({ store }: { store: VendorStore }): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  const [stage, setStage] = useState<OrderStage>('new');
  const [orderToReject, setOrderToReject] = useState<VendorOrder>();
  const list = usePagedList(vendorOrderPages, { stage });
  const { data: counts, refetch: refetchCounts } = useGetVendorOrderCountsQuery();
  const alerts = useOrderAlerts();

  const renderCard = useCallback(
    ({ item }: { item: VendorOrder }) => (
      <VendorOrderCard order={item} storePin={store} onReject={setOrderToReject} />
    ),
    [store],
  );

  const nonEmptyStage = OPEN_STAGES.find(name => name !== stage && counts?.[name]);
  const emptyAction = nonEmptyStage
    ? {
        label: t('orders.goToStage', { stage: t(`orders.stages.${nonEmptyStage}.label`) }),
        onPress: () => setStage(nonEmptyStage),
      }
    : {
        label: t('products.open'),
        onPress: () => navigation.popTo('Tabs', { screen: 'VendorProducts' }),
      };

  return (
    <Screen
      scroll={false}
      header={<TabHeader icon={ReceiptText} title={t('orders.title')} subtitle={store.name} />}
    >
      <ChipRow
        label={t('orders.stage')}
        options={[...OPEN_STAGES, 'done' as const].map(value => ({
          value,
          label: t(`orders.stages.${value}.label`),
          count: value === 'done' ? 0 : counts?.[value],
        }))}
        value={stage}
        onChange={setStage}
      />
      <PagedListView
        key={stage}
        list={{ ...list, refresh: () => Promise.all([list.refresh(), refetchCounts()]) }}
        renderItem={renderCard}
        keyExtractor={order => order.id}
        header={
          store.status === 'paused' ? (
            <PausedBanner />
          ) : (
            alerts.isEnabled === null && <AlertsPrompt onAnswer={alerts.setEnabled} />
          )
        }
        empty={
          <EmptyState
            illustration={EMPTY_ILLUSTRATIONS[stage]}
            title={t(`orders.stages.${stage}.emptyTitle`)}
            message={t(`orders.stages.${stage}.emptyMessage`)}
            action={{ ...emptyAction, variant: nonEmptyStage ? 'primary' : 'secondary' }}
          />
        }
      />
      {orderToReject && (
        <CloseOrderSheet
          order={orderToReject}
          action="reject"
          onClose={() => setOrderToReject(undefined)}
        />
      )}
    </Screen>
  );
}
