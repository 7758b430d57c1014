import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

import {
  Badge,
  durations,
  EmptyState,
  FadeInView,
  SectionHeader,
  SkeletonList,
  useIsCompactLayout,
} from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerNow } from '@/hooks/useServerNow';
import { useListOffersQuery } from '@/shared/api';
import type { WorkRole } from '@/shared/api/presence';
import { QueryView } from '@/view/elements';

import { useAcceptOffer } from '../hooks/useAcceptOffer';
import { OfferCard } from './OfferCard';

const EXIT_ANIMATION = FadeOut.duration(durations.transition);
const MOVE_ANIMATION = LinearTransition.duration(durations.transition);

/** The live offers in range. The server returns at most 20, so the list is not virtualised. */
export function OfferFeed({ role }: { role: WorkRole }): ReactNode {
  const { t } = useTranslation(['shopper', 'common']);
  const query = useListOffersQuery({ role });
  const acceptOffer = useAcceptOffer(role);
  const isConnected = useIsOnline();
  const now = useServerNow();
  const { items = [], hasMore, radiusMeters = 0 } = query.currentData ?? {};
  const kilometers = radiusMeters / 1000;
  const offerCount = `${items.length}${hasMore ? '+' : ''}`;
  const countLabel = useIsCompactLayout()
    ? offerCount
    : t('feed.count', { offerCount, kilometers });

  return (
    <>
      <SectionHeader
        title={t(`${role}.feedTitle`)}
        trailing={items.length > 0 && <Badge label={countLabel} />}
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={4} />}
        isEmpty={feed => feed.items.length === 0}
        empty={
          <EmptyState
            illustration="compass"
            title={isConnected ? t(`${role}.feedEmptyTitle`) : t('feed.disconnectedTitle')}
            message={
              isConnected ? t('feed.emptyMessage', { kilometers }) : t('feed.disconnectedMessage')
            }
            action={{
              label: t('common:actions.refresh'),
              variant: 'secondary',
              onPress: query.refetch,
            }}
          />
        }
      >
        {feed =>
          feed.items.map(offer => (
            <Animated.View key={offer.orderId} exiting={EXIT_ANIMATION} layout={MOVE_ANIMATION}>
              <FadeInView>
                <OfferCard offer={offer} now={now} onAccept={acceptOffer} />
              </FadeInView>
            </Animated.View>
          ))
        }
      </QueryView>
    </>
  );
}
