import { useEffect } from 'react';

import { useCurrentUser } from '@/hooks/useSession';
import { useGetVendorStoreQuery } from '@/shared/api';
import { useAppSelector } from '@/shared/redux';

/** Covers the error of the clock offset, so that the server has passed the same moment. */
const REFETCH_MARGIN_MS = 5000;

/** Refetches the vendor's store when it next opens or closes, which outdates `openingStatus`. */
export function OpeningStatusRefresher(): null {
  const isVendor = useCurrentUser()?.roles.includes('vendor');
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const { data, refetch } = useGetVendorStoreQuery(undefined, { skip: !isVendor });
  const openingStatus = data?.store?.openingStatus;
  const nextChangeAt = openingStatus?.opensAt ?? openingStatus?.closesAt;

  useEffect(() => {
    if (!nextChangeAt) {
      return undefined;
    }
    const delayMs = Date.parse(nextChangeAt) - (Date.now() + clockOffsetMs);
    const timer = setTimeout(refetch, Math.max(0, delayMs) + REFETCH_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [clockOffsetMs, nextChangeAt, refetch]);

  return null;
}
