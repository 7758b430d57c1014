import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/useSession';
import { useDeviceServices } from '@/services';
import { useGetVendorStoreQuery } from '@/shared/api';
import { useAppSelector } from '@/shared/redux';

/** Keeps the socket connected in the background while the vendor's store can receive orders. */
export function OrderAlertService(): null {
  const { t } = useTranslation('vendor');
  const { crashReporter, foregroundService } = useDeviceServices();
  const isVendor = useCurrentUser()?.roles.includes('vendor');
  const isEnabled = useAppSelector(state => state.orderAlerts.isEnabled);
  const store = useGetVendorStoreQuery(undefined, { skip: !isVendor }).data?.store;
  // It also runs outside opening hours: Android does not let it start from the background.
  const isRunning = isEnabled && store?.status === 'active';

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

  return null;
}
