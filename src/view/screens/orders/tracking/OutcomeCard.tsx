import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, IconTile, Row, Stack, Text, useIsCompactLayout } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { Order } from '@/shared/api';
import type { OrderStatus } from '@/shared/api/orders';
import type { Artwork } from '@/view/elements';

import { RefundBanner } from './RefundBanner';
import { describeStatus } from './statusWording';

const STOPPED_ARTWORK: Artwork = { illustration: 'noEntry', tone: 'danger' };
const ARTWORK_BY_STATUS: Partial<Record<OrderStatus, Artwork>> = {
  draft: { illustration: 'phonePrompt', tone: 'warning' },
  delivered: { illustration: 'party', tone: 'success' },
  expired: { illustration: 'hourglass', tone: 'neutral' },
};

/** The state of a draft or a closed order, with its reason and its refund. */
export function OutcomeCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const { title, message } = describeStatus(order, useServerNow());
  const isCompact = useIsCompactLayout();

  return (
    <Card>
      <Row>
        <IconTile
          {...(ARTWORK_BY_STATUS[order.status] ?? STOPPED_ARTWORK)}
          size={isCompact ? 48 : 64}
        />
        <Stack gap="xxs" flex>
          <Text role="heading" variant={isCompact ? 'heading' : 'headline'} aria-live="polite">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Stack>
      </Row>
      {order.closeNote ? (
        <>
          <Divider dashed />
          <Stack gap="xxs">
            <Text variant="caption" color="textSecondary">
              {t('tracking.reason')}
            </Text>
            <Text>{order.closeNote}</Text>
          </Stack>
        </>
      ) : null}
      <RefundBanner order={order} />
    </Card>
  );
}
