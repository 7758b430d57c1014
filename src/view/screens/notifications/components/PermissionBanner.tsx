import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { usePermission } from '@/hooks/usePermission';
import { useDeviceServices } from '@/services';

/** Shown while the system blocks the app's notifications. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { appLauncher, notifier } = useDeviceServices();
  const { permission, requestPermission } = usePermission(notifier);
  if (permission === null || permission === 'granted') {
    return null;
  }
  const actions = {
    denied: { label: t('permission.allow'), onPress: requestPermission },
    blocked: {
      label: t('common:actions.openSettings'),
      onPress: () => appLauncher.openNotificationSettings(),
    },
  };

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('permission.title')}
      message={t('permission.message')}
      action={actions[permission]}
    />
  );
}
