import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Skeleton, SkeletonGroup } from '@/design-system';
import type { Coordinates } from '@/services';
import { useGetShopperAvailabilityQuery } from '@/shared/api';

const POLLING_OPTIONS = { pollingInterval: 30_000 };

export function ShopperAvailability({ pin: { lat, lng } }: { pin: Coordinates }): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const query = useGetShopperAvailabilityQuery({ lat, lng }, POLLING_OPTIONS);
  const count = query.currentData?.shopperCount;

  if (query.isError) {
    return (
      <Banner
        message={t('request.availability.unknown')}
        action={{ label: t('common:actions.retry'), onPress: query.refetch }}
      />
    );
  }
  if (count === undefined) {
    return (
      <SkeletonGroup>
        <Skeleton height={70} radius="button" />
      </SkeletonGroup>
    );
  }
  return count > 0 ? (
    <Banner
      tone="success"
      title={t('request.availability.online', { count })}
      message={t('request.availability.onlineMessage')}
    />
  ) : (
    <Banner
      tone="warning"
      title={t('request.availability.none')}
      message={t('request.availability.noneMessage')}
    />
  );
}
