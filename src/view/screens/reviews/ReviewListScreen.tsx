import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListGroupItem, Screen, SkeletonList } from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import type { RootScreenProps } from '@/navigation';
import { reviewPages } from '@/shared/api/reviews';
import { PagedListView, ReviewRow, StackHeader } from '@/view/elements';

import { RatingSummary } from './components/RatingSummary';

export function ReviewListScreen({ navigation, route }: RootScreenProps<'ReviewList'>): ReactNode {
  const { userId, role, name } = route.params;
  const { t } = useTranslation('reviews');
  const list = usePagedList(reviewPages, { userId, role });
  const { firstPage, items = [] } = list;

  return (
    <Screen scroll={false} header={<StackHeader title={t('list.title')} subtitle={name} />}>
      <PagedListView
        extendUnderHeader
        list={list}
        gap="none"
        header={firstPage?.ratingCount ? <RatingSummary page={firstPage} /> : null}
        skeleton={<SkeletonList heroHeight={132} rowCount={4} />}
        keyExtractor={review => review.id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            <ReviewRow review={item} />
          </ListGroupItem>
        )}
        empty={
          <EmptyState
            illustration="star"
            tone="warning"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('goBack'), variant: 'secondary', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
