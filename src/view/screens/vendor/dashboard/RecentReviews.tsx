import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, SectionHeader } from '@/design-system';
import { useListReviewsQuery } from '@/shared/api';
import { ReviewRow } from '@/view/elements';

const REVIEW_COUNT = 3;

interface RecentReviewsProps {
  userId: string;
  onSeeAll: () => void;
}

export function RecentReviews({ userId, onSeeAll }: RecentReviewsProps): ReactNode {
  const { t } = useTranslation(['vendor', 'common']);
  const { data } = useListReviewsQuery({ userId, role: 'vendor', limit: REVIEW_COUNT });

  if (!data?.items.length) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.recentReviews')}
        action={{ label: t('common:actions.seeAll'), onPress: onSeeAll }}
      />
      <ListGroup>
        {data.items.map(review => (
          <ReviewRow key={review.id} review={review} numberOfLines={3} />
        ))}
      </ListGroup>
    </>
  );
}
