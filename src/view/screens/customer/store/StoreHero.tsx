import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Divider,
  Hero,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  useIsCompactLayout,
} from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { StoreDetail } from '@/shared/api';
import { formatDistance, formatKwacha } from '@/shared/utils';
import { StoreLogo } from '@/view/elements';

interface FigureProps {
  value: string;
  caption: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function Figure({ value, caption, leading, trailing }: FigureProps): ReactNode {
  return (
    <Stack gap="none">
      <Row gap="xs">
        {leading}
        <Text variant="heading" color="onBrand">
          {value}
        </Text>
      </Row>
      <Row gap="xxs">
        <Text variant="caption" color="onBrandSecondary">
          {caption}
        </Text>
        {trailing}
      </Row>
    </Stack>
  );
}

export function StoreHero({ store }: { store: StoreDetail }): ReactNode {
  const { t } = useTranslation(['customer', 'common', 'reviews']);
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const category = t(`common:storeCategories.${store.category}`);
  const rating = store.ratingAvg?.toFixed(1) ?? t('store.unrated');
  const ratingCaption = store.ratingCount
    ? t('reviews:list.ratingCount', { count: store.ratingCount })
    : t('store.noRatings');
  const openReviews = (): void =>
    navigation.navigate('ReviewList', { userId: store.vendorId, role: 'vendor', name: store.name });

  return (
    <Hero>
      <Row>
        <StoreLogo store={store} size={isCompact ? 44 : 64} />
        <Stack gap="xs" flex>
          <Text variant={isCompact ? 'heading' : 'headline'} color="onBrand">
            {store.name}
          </Text>
          <Text color="onBrandSecondary">
            {store.neighbourhood ? `${category} · ${store.neighbourhood}` : category}
          </Text>
          {store.verified && <Badge label={t('common:verified')} tone="gold" icon={BadgeCheck} />}
        </Stack>
      </Row>
      <Divider color="onBrandBorder" />
      <Row justify="space-between" wrap>
        <Touchable
          aria-label={[t('reviews:list.title'), rating, ratingCaption].join(', ')}
          onPress={openReviews}
          hitSlop={8}
        >
          <Figure
            value={rating}
            caption={ratingCaption}
            leading={<Icon icon={Star} size={16} color="gold" filled />}
            trailing={<Icon icon={ChevronRight} size={14} color="onBrandSecondary" />}
          />
        </Touchable>
        <Figure value={formatDistance(store.distanceMeters)} caption={t('store.distance')} />
        <Figure
          value={store.feeNgwee === null ? t('store.tooFar') : formatKwacha(store.feeNgwee)}
          caption={t('store.delivery')}
        />
      </Row>
    </Hero>
  );
}
