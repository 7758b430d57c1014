import { useTranslation } from 'react-i18next';

import { requestConfirmation, showToast } from '@/design-system';
import { useDeviceServices } from '@/services';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { orderAlertsChosen } from '@/shared/redux/orderAlertsSlice';

interface OrderAlerts {
  /** Null until the vendor has chosen. */
  isEnabled: boolean | null;
  /** Enabling asks for the notification permission, and does nothing without it. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useOrderAlerts(): OrderAlerts {
  const { t } = useTranslation(['vendor', 'common']);
  const dispatch = useAppDispatch();
  const { appLauncher, notifier } = useDeviceServices();

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (!isEnabled || (await notifier.requestPermission()) === 'granted') {
      dispatch(orderAlertsChosen(isEnabled));
      showToast(t(isEnabled ? 'alerts.enabled' : 'alerts.disabled'));
      return;
    }
    const shouldOpenSettings = await requestConfirmation({
      title: t('alerts.blockedTitle'),
      message: t('alerts.blockedMessage'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (shouldOpenSettings) {
      await appLauncher.openNotificationSettings();
    }
  }

  return { isEnabled: useAppSelector(state => state.orderAlerts.isEnabled), setEnabled };
}
