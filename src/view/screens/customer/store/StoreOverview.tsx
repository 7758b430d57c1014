import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { StoreDetail } from '@/shared/api';

import { StoreProblemBanner } from '../components/StoreProblemBanner';
import { OpeningHoursRow } from './OpeningHoursRow';
import { StoreHero } from './StoreHero';

export function StoreOverview({ store }: { store: StoreDetail }): ReactNode {
  const { t } = useTranslation(['customer', 'reviews']);
  const navigation = useAppNavigation();
  const openReviews = (): void =>
    navigation.navigate('ReviewList', { userId: store.vendorId, role: 'vendor', name: store.name });

  return (
    <>
      <StoreHero store={store} onOpenReviews={openReviews} />
      <StoreProblemBanner store={store} isTooFar={store.feeNgwee === null} />
      <ListGroup>
        <OpeningHoursRow store={store} />
        <ListRow
          icon={Star}
          tone="warning"
          title={t('reviews:list.title')}
          subtitle={
            store.ratingCount
              ? t('store.reviewsHint', { count: store.ratingCount })
              : t('reviews:list.emptyTitle')
          }
          onPress={openReviews}
        />
      </ListGroup>
    </>
  );
}
