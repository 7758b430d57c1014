import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Stack, Text, useIsCompactLayout } from '@/design-system';
import { useAgentPosition } from '@/hooks/useAgentPosition';
import { useServerNow } from '@/hooks/useServerNow';
import type { Order, Point, Position } from '@/shared/api';
import { isInTransit } from '@/shared/api/orders';
import { STALE_POSITION_SECONDS } from '@/shared/location/locationSlice';
import {
  formatDistance,
  formatRelativeTime,
  getDistanceMeters,
  getSecondsUntil,
} from '@/shared/utils';

import { describeStatus } from './statusWording';

/** What is happening to an active order. */
export function StatusHeadline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const isCompact = useIsCompactLayout();
  const position = useAgentPosition(order);
  const { title, message } = describeStatus(order, useServerNow());
  const isStalled = order.abandonedAt !== null || order.overdueAt !== null;
  // After a handover, the message explains why the name has changed.
  const isPositionSufficient = position && isInTransit(order) && order.status !== 'handed_over';

  return (
    <>
      <Stack gap="xxs">
        <Text role="heading" variant={isCompact ? 'heading' : 'headline'} aria-live="polite">
          {isStalled ? t('tracking.stalled.title') : title}
        </Text>
        {!isStalled && !isPositionSufficient && <Text color="textSecondary">{message}</Text>}
        {position && order.destination && (
          <PositionAge position={position} destination={order.destination} />
        )}
      </Stack>
      {isStalled && (
        <Banner
          tone="warning"
          message={t(order.abandonedAt ? 'tracking.stalled.abandoned' : 'tracking.stalled.overdue')}
        />
      )}
    </>
  );
}

function PositionAge({
  position,
  destination,
}: {
  position: Position;
  destination: Point;
}): ReactNode {
  const { t } = useTranslation('orders');
  const now = useServerNow(1000);
  const isStale = -getSecondsUntil(position.recordedAt, now) > STALE_POSITION_SECONDS;

  return (
    <Text variant="caption" color={isStale ? 'warning' : 'textSecondary'}>
      {t(isStale ? 'tracking.stalePosition' : 'tracking.position', {
        distance: formatDistance(getDistanceMeters(position, destination)),
        age: formatRelativeTime(position.recordedAt, now),
      })}
    </Text>
  );
}
