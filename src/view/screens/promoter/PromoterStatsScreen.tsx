import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SectionHeader, SkeletonList } from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import type { TabScreenProps } from '@/navigation';
import { useGetPromoterStatsQuery, type LinkStats } from '@/shared/api';
import { linkStatsPages } from '@/shared/api/referrals';
import { PagedListView, QueryView, TabHeader, TrendCard, type DayCount } from '@/view/elements';

import { useSheetItem } from './sharing/useSheetItem';
import { CommissionStages } from './stats/CommissionStages';
import { getEarnedNgwee } from './stats/getEarnedNgwee';
import { LinkRow } from './stats/LinkRow';
import { LinkSheet } from './stats/LinkSheet';
import { ResultsHero } from './stats/ResultsHero';

export function PromoterStatsScreen({ navigation }: TabScreenProps<'PromoterStats'>): ReactNode {
  const { t } = useTranslation('promoter');
  const [dayCount, setDayCount] = useState<DayCount>(7);
  const query = useGetPromoterStatsQuery({ dayCount });
  const links = usePagedList(linkStatsPages, {});
  const { item: selectedLink, openItem, visibility } = useSheetItem<LinkStats>();
  const refresh = (): Promise<unknown> => Promise.all([query.refetch(), links.refresh()]);
  useRefreshOnReturn(refresh);

  const renderLink = useCallback(
    ({ item }: { item: LinkStats }) => <LinkRow link={item} onPress={openItem} />,
    [openItem],
  );

  const overview = (
    <>
      {/* `data` keeps the other period on screen until the selected one has loaded. */}
      <QueryView query={{ ...query, currentData: query.data }}>
        {({ totals, earnings }) => (
          <>
            <ResultsHero title={t('stats.totalEarned')} results={totals} />
            {getEarnedNgwee(totals) > 0 && (
              <TrendCard
                title={t('stats.commission')}
                trend={earnings}
                pendingDayCount={query.isFetching ? dayCount : undefined}
                onDayCountChange={setDayCount}
              />
            )}
            <CommissionStages results={totals} />
          </>
        )}
      </QueryView>
      <SectionHeader title={t('stats.links')} />
    </>
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader icon={ChartColumn} title={t('stats.title')} subtitle={t('stats.subtitle')} />
      }
    >
      {selectedLink && <LinkSheet {...visibility} link={selectedLink} />}
      <PagedListView
        extendUnderHeader
        list={{ ...links, refresh }}
        header={Boolean(links.items?.length) && overview}
        skeleton={<SkeletonList heroHeight={170} rowCount={4} />}
        gap="sm"
        keyExtractor={link => link.code}
        renderItem={renderLink}
        empty={
          <EmptyState
            illustration="chartUp"
            title={t('stats.empty.title')}
            message={t('stats.empty.message')}
            action={{
              label: t('stats.empty.action'),
              onPress: () => navigation.navigate('PromoterCatalogue'),
            }}
          />
        }
      />
    </Screen>
  );
}
