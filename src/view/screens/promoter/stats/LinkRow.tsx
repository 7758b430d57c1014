import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Stack, Text } from '@/design-system';
import type { LinkStats } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { AmountRow, Thumbnail } from '@/view/elements';

import { AvailabilityBadge } from './AvailabilityBadge';
import { getEarnedNgwee } from './getEarnedNgwee';

interface LinkRowProps {
  link: LinkStats;
  onPress: (link: LinkStats) => void;
}

export const LinkRow = memo(function LinkRowContent({ link, onPress }: LinkRowProps): ReactNode {
  const { t } = useTranslation('promoter');
  const { clickCount, orderCount, awaitingDeliveryNgwee } = link.results;
  const earnedNgwee = getEarnedNgwee(link.results);

  return (
    <Card padding="md" onPress={() => onPress(link)}>
      <Row>
        <Thumbnail url={link.product.photoUrl} size={48} />
        <AmountRow
          flex
          amount={
            <Text variant="label" color={earnedNgwee > 0 ? 'success' : 'textTertiary'}>
              {formatKwacha(earnedNgwee)}
            </Text>
          }
        >
          <Stack gap="xxs">
            <Text variant="label" numberOfLines={2}>
              {link.product.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('stats.clickCount', { count: clickCount })} ·{' '}
              {t('stats.orderCount', { count: orderCount })}
            </Text>
            {awaitingDeliveryNgwee > 0 && (
              <Text variant="captionBold" color="info">
                {t('stats.awaiting', { amount: formatKwacha(awaitingDeliveryNgwee) })}
              </Text>
            )}
            <AvailabilityBadge link={link} />
          </Stack>
        </AmountRow>
      </Row>
    </Card>
  );
});
