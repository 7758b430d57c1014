import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Row, spacing, Stack, Text, useIsCompactLayout } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import { useAppNavigation } from '@/navigation';
import type { NearbyStore, StoreSummary } from '@/shared/api';
import { formatDistance, formatKwacha } from '@/shared/utils';
import { StoreLogo } from '@/view/elements';

import { formatStoreStatus, isTakingOrders } from '../storeStatus';

interface StoreCardProps {
  store: StoreSummary & Partial<NearbyStore>;
  /** As wide as its content, with the short opening status, for a sideways row. */
  compact?: boolean;
  /** Replaces the chevron. */
  actionLabel?: string;
}

/** Opens the store's page when pressed. */
export function StoreCard({ store, compact = false, actionLabel }: StoreCardProps): ReactNode {
  const { t } = useTranslation(['customer', 'common']);
  const navigation = useAppNavigation();
  const now = useServerNow();
  const isCompactLayout = useIsCompactLayout();
  const isOpen = isTakingOrders(store);
  const fee =
    !compact && store.feeNgwee
      ? t('store.deliveryFee', { fee: formatKwacha(store.feeNgwee) })
      : undefined;
  const facts = [
    store.ratingAvg?.toFixed(1) ?? t('store.unrated'),
    store.distanceMeters !== undefined && formatDistance(store.distanceMeters),
    !isCompactLayout && fee,
  ];
  const status = (
    <>
      {' · '}
      <Text variant="captionBold" color={isOpen ? 'success' : 'danger'}>
        {compact ? t(isOpen ? 'store.open' : 'store.closed') : formatStoreStatus(store, now)}
      </Text>
    </>
  );
  const trailing =
    actionLabel && !isCompactLayout ? (
      <Text variant="labelSmall" color="accent" style={styles.action}>
        {actionLabel}
      </Text>
    ) : (
      <Icon icon={ChevronRight} color="textSecondary" />
    );

  return (
    <Card
      padding={compact ? 'sm' : 'md'}
      style={compact && styles.compact}
      onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
    >
      <Row>
        <StoreLogo store={store} size={fee && !isCompactLayout ? 56 : 48} />
        <Stack gap="xxs" style={styles.text}>
          <Row gap="xs">
            <Text
              variant={compact || isCompactLayout ? 'label' : 'title'}
              numberOfLines={compact ? 1 : 2}
            >
              {store.name}
            </Text>
            {store.verified && (
              <View accessible role="img" aria-label={t('common:verified')}>
                <Icon icon={BadgeCheck} size={16} color="success" />
              </View>
            )}
          </Row>
          <Row gap="xs">
            <Icon icon={Star} size={12} color="star" filled />
            <Text variant="caption" color="textSecondary" numberOfLines={compact ? 1 : 2}>
              {facts.filter(Boolean).join(' · ')}
              {!fee && status}
            </Text>
          </Row>
          {fee ? (
            <Text variant="caption" color="textSecondary">
              {isCompactLayout ? fee : t(`common:storeCategories.${store.category}`)}
              {status}
            </Text>
          ) : null}
        </Stack>
        {!compact && !(fee && isCompactLayout) && trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { minWidth: 212, maxWidth: 280, paddingRight: spacing.card },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { flexShrink: 0 },
});
