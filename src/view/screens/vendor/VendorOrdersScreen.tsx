import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, EmptyState, Screen } from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerNow } from '@/hooks/useServerNow';
import { useAppNavigation, type TabScreenProps } from '@/navigation';
import { useGetVendorOrderCountsQuery, type VendorOrder, type VendorStore } from '@/shared/api';
import { OPEN_STAGES, vendorOrderPages, type OrderStage } from '@/shared/api/vendorOrders';
import { formatOpeningStatus } from '@/shared/utils';
import { PagedListView, TabHeader } from '@/view/elements';

import { AlertsPrompt } from './orders/AlertsPrompt';
import { CloseOrderSheet } from './orders/CloseOrderSheet';
import { STAGE_ILLUSTRATIONS } from './orders/stageIllustrations';
import { VendorOrderCard } from './orders/VendorOrderCard';
import { PausedBanner } from './store/PausedBanner';
import { StoreGate } from './store/StoreGate';
import { useOrderAlerts } from './store/useOrderAlerts';

export function VendorOrdersScreen({
  navigation,
  route,
}: TabScreenProps<'VendorOrders'>): ReactNode {
  const { t } = useTranslation('vendor');

  return (
    <StoreGate title={t('orders.title')}>
      {store => (
        <StoreOrders
          store={store}
          stage={route.params?.stage ?? 'new'}
          onStageChange={stage => navigation.setParams({ stage })}
        />
      )}
    </StoreGate>
  );
}

interface StoreOrdersProps {
  store: VendorStore;
  stage: OrderStage;
  onStageChange: (stage: OrderStage) => void;
}

function StoreOrders({ store, stage, onStageChange }: StoreOrdersProps): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  const [orderToReject, setOrderToReject] = useState<VendorOrder>();
  const list = usePagedList(vendorOrderPages, { stage });
  const { data: counts, refetch: refetchCounts } = useGetVendorOrderCountsQuery();
  const now = useServerNow();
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
        onPress: () => onStageChange(nonEmptyStage),
      }
    : {
        label: t('products.open'),
        onPress: () => navigation.popTo('Tabs', { screen: 'VendorProducts' }),
      };

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          icon={ReceiptText}
          title={t('orders.title')}
          subtitle={
            store.openingStatus.isOpen ? store.name : formatOpeningStatus(store.openingStatus, now)
          }
        />
      }
    >
      <ChipRow
        label={t('orders.stage')}
        options={[...OPEN_STAGES, 'done' as const].map(value => ({
          value,
          label: t(`orders.stages.${value}.label`),
          count: value === 'done' ? 0 : counts?.[value],
        }))}
        value={stage}
        onChange={onStageChange}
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
            illustration={STAGE_ILLUSTRATIONS[stage]}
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
