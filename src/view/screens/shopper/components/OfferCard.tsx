import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Divider,
  IconTile,
  Row,
  Stack,
  Text,
  useIsCompactLayout,
} from '@/design-system';
import type { Offer } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatDistance, formatKwacha, formatRelativeTime } from '@/shared/utils';
import { STORE_TYPE_ARTWORK, type Artwork } from '@/view/elements';

const DELIVERY_ARTWORK: Record<Offer['orderType'], Artwork> = {
  catalogue: { illustration: 'parcel', tone: 'warning' },
  request: { illustration: 'bags', tone: 'purple' },
};

interface OfferCardProps {
  offer: Offer;
  now: Date;
  onAccept: (orderId: string) => Promise<void>;
}

interface OfferDescription {
  artwork: Artwork;
  title: string;
  location: string;
  terms: string;
}

function describeOffer(offer: Offer): OfferDescription {
  const { neighbourhood, orderType, storeType } = offer;
  const distance = formatDistance(offer.distanceMeters);

  if (offer.role === 'shopper' && storeType) {
    return {
      artwork: STORE_TYPE_ARTWORK[storeType],
      title: i18n.t(`storeTypes.${storeType}`),
      location: [neighbourhood, i18n.t('shopper:offer.distance', { distance })]
        .filter(Boolean)
        .join(' · '),
      terms: i18n.t('shopper:offer.cap', { amount: formatKwacha(offer.budgetCapNgwee ?? 0) }),
    };
  }
  const trip = { distance: formatDistance(offer.tripDistanceMeters ?? 0), neighbourhood };
  return {
    artwork: DELIVERY_ARTWORK[orderType],
    title: i18n.t(`shopper:offer.${orderType}`),
    location: i18n.t('shopper:offer.pickupDistance', { distance }),
    terms: i18n.t(neighbourhood ? 'shopper:offer.tripTo' : 'shopper:offer.trip', trip),
  };
}

export const OfferCard = memo(function OfferCardView({
  offer,
  now,
  onAccept,
}: OfferCardProps): ReactNode {
  const { t } = useTranslation(['shopper', 'common']);
  const { artwork, title, location, terms } = describeOffer(offer);
  const isCompact = useIsCompactLayout();
  const TermsLayout = isCompact ? Stack : Row;
  const amount = formatKwacha(offer.earningNgwee);

  return (
    <Card testID={`offer-${offer.orderId}`}>
      <Row>
        {!isCompact && <IconTile {...artwork} size={48} />}
        <Stack gap="xxs" flex>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {location}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant={isCompact ? 'heading' : 'headline'} color="success">
            {amount}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('offer.youEarn')}
          </Text>
        </Stack>
      </Row>
      <Divider dashed />
      <TermsLayout gap="sm">
        <Stack gap="xxs" flex={!isCompact}>
          <Text variant="label">
            {t('common:itemCount', { count: offer.itemCount })} ·{' '}
            {formatRelativeTime(offer.offeredAt, now)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {terms}
          </Text>
        </Stack>
        <Button
          label={t('offer.accept')}
          aria-label={t('offer.acceptLabel', { title, amount })}
          size="medium"
          style={styles.button}
          onPress={() => onAccept(offer.orderId)}
        />
      </TermsLayout>
    </Card>
  );
});

const styles = StyleSheet.create({
  button: { minWidth: 108 },
});
