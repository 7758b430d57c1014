import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  Row,
  Screen,
  SkeletonList,
  useIsCompactLayout,
} from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import { useCurrentUser } from '@/hooks/useSession';
import { useAppNavigation } from '@/navigation';
import { useGetSalesReportQuery, type SalesReport, type VendorStore } from '@/shared/api';
import { formatOpeningStatus } from '@/shared/utils';
import {
  QueryView,
  StatTile,
  StoreLogo,
  TabHeader,
  TrendCard,
  type DayCount,
} from '@/view/elements';

import { OpenOrders } from './dashboard/OpenOrders';
import { RecentReviews } from './dashboard/RecentReviews';
import { TopProducts } from './dashboard/TopProducts';
import { PausedBanner } from './store/PausedBanner';
import { StoreGate } from './store/StoreGate';

export function VendorDashboardScreen(): ReactNode {
  const { t } = useTranslation('vendor');

  return <StoreGate title={t('dashboard.title')}>{store => <Dashboard store={store} />}</StoreGate>;
}

function Dashboard({ store }: { store: VendorStore }): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  const [dayCount, setDayCount] = useState<DayCount>(7);
  const query = useGetSalesReportQuery({ dayCount });

  return (
    <Screen header={<StoreHeader store={store} />} onRefresh={query.refetch}>
      {store.status === 'paused' && <PausedBanner />}
      <OpenOrders />
      <QueryView
        // `data` keeps the other period on screen until the selected one has loaded.
        query={{ ...query, currentData: query.data }}
        skeleton={<SkeletonList heroHeight={280} rowCount={3} />}
        isEmpty={report => !report.hasSales}
        empty={
          <EmptyState
            illustration="chartUp"
            title={t('dashboard.empty.title')}
            message={t('dashboard.empty.message')}
            action={{
              label: t('products.add'),
              onPress: () => navigation.navigate('ProductEditor'),
            }}
          />
        }
      >
        {report => (
          <>
            <TrendCard
              title={t('dashboard.revenue')}
              trend={report.revenue}
              pendingDayCount={query.isFetching ? dayCount : undefined}
              onDayCountChange={setDayCount}
            />
            <ReportDetails report={report} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function StoreHeader({ store }: { store: VendorStore }): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  const now = useServerNow();
  const isCompact = useIsCompactLayout();

  return (
    <TabHeader
      leading={!isCompact && <StoreLogo store={store} />}
      title={store.name}
      subtitle={
        store.status === 'paused'
          ? t('status.paused')
          : formatOpeningStatus(store.openingStatus, now)
      }
      trailing={
        <IconButton
          icon={Settings}
          label={t('setup.edit.title')}
          onPress={() => navigation.navigate('StoreSetup')}
        />
      }
    />
  );
}

function ReportDetails({ report }: { report: SalesReport }): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  const userId = useCurrentUser()?.id ?? '';
  const openReviews = (): void => navigation.navigate('ReviewList', { userId, role: 'vendor' });

  return (
    <>
      <Row align="stretch">
        <StatTile
          icon={ReceiptText}
          value={report.revenue.orderCount}
          label={t('dashboard.orders', { count: report.revenue.orderCount })}
        />
        <StatTile
          icon={Star}
          tone="warning"
          value={report.ratingAvg?.toFixed(1) ?? t('dashboard.unrated')}
          label={t('dashboard.ratings', { count: report.ratingCount })}
          onPress={openReviews}
        />
      </Row>
      {report.topProducts.length > 0 && <TopProducts products={report.topProducts} />}
      <RecentReviews userId={userId} onSeeAll={openReviews} />
    </>
  );
}
