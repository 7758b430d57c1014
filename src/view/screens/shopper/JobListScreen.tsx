import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import { useCurrentRole } from '@/hooks/useSession';
import type { TabScreenProps } from '@/navigation';
import { WORK_HOME_ROUTES } from '@/navigation/tabs';
import { orderPages } from '@/shared/api/orders';
import { PagedListView, ROLE_ARTWORK, TabHeader } from '@/view/elements';

import { JobCard } from './components/JobCard';

export function JobListScreen({ navigation }: TabScreenProps<'JobList'>): ReactNode {
  const { t } = useTranslation('shopper');
  const role = useCurrentRole() === 'courier' ? 'courier' : 'shopper';
  const list = usePagedList(orderPages, { role });

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          icon={ClipboardList}
          title={t('jobs.title')}
          subtitle={t(`${role}.jobsSubtitle`)}
        />
      }
    >
      <PagedListView
        extendUnderHeader
        list={list}
        keyExtractor={order => order.id}
        renderItem={({ item }) => <JobCard role={role} order={item} />}
        empty={
          <EmptyState
            {...ROLE_ARTWORK[role]}
            title={t('jobs.emptyTitle')}
            message={t('jobs.emptyMessage')}
            action={{
              label: t(`${role}.findWork`),
              onPress: () => navigation.navigate(WORK_HOME_ROUTES[role]),
            }}
          />
        }
      />
    </Screen>
  );
}
