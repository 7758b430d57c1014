import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/useSession';
import { useDeviceServices } from '@/services';
import { useGetVendorStoreQuery } from '@/shared/api';
import { useAppSelector } from '@/shared/redux';

/** Covers the error of the clock offset, so that the server has passed the same moment. */
const REFETCH_MARGIN_MS = 5000;

/** Keeps the socket connected in the background while the vendor's store can receive orders. */
export function OrderAlertService(): null {
  const { t } = useTranslation('vendor');
  const { crashReporter, foregroundService } = useDeviceServices();
  const isVendor = useCurrentUser()?.roles.includes('vendor');
  const isEnabled = useAppSelector(state => state.orderAlerts.isEnabled);
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const { data, refetch } = useGetVendorStoreQuery(undefined, { skip: !isVendor });
  const store = data?.store;
  // It also runs outside opening hours: Android does not let it start from the background.
  const isRunning = isEnabled && store?.status === 'active';
  const nextChangeAt = store?.openingStatus.opensAt ?? store?.openingStatus.closesAt;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const notification = {
      title: t('alerts.serviceTitle'),
      body: t('alerts.serviceBody'),
      channelName: t('alerts.title'),
    };
    foregroundService
      .start('orderAlerts', notification)
      .catch(error => crashReporter.recordError(error));
    return () => {
      foregroundService.stop('orderAlerts');
    };
  }, [crashReporter, foregroundService, isRunning, t]);

  // The cached opening status expires when the store next opens or closes.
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
