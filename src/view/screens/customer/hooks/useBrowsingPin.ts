import { useMemo } from 'react';

import { useDeliveryAddress } from '@/hooks/useDeliveryAddress';
import type { Coordinates } from '@/services';
import { useAppSelector } from '@/shared/redux';

const CENTRAL_LUSAKA: Coordinates = { lat: -15.4167, lng: 28.2833 };

/**
 * Returns the point around which stores are listed: the delivery address, else the browsing area,
 * else central Lusaka. It is null until the saved addresses are known.
 */
export function useBrowsingPin(): Coordinates | null {
  const { address, isLoading } = useDeliveryAddress();
  const area = useAppSelector(state => state.browsing.area);
  const { lat, lng } = address ?? area ?? CENTRAL_LUSAKA;

  return useMemo(() => (isLoading ? null : { lat, lng }), [isLoading, lat, lng]);
}
