import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useDeviceServices, type Coordinates } from '@/services';

interface ExternalApps {
  openMaps: (coordinates: Coordinates) => Promise<void>;
  openDialer: (phone: string) => Promise<void>;
}

/** Opens the maps app or the dialler, and tells the user if the phone has none. */
export function useExternalApps(): ExternalApps {
  const { t } = useTranslation('job');
  const { appLauncher } = useDeviceServices();

  return {
    openMaps: ({ lat, lng }) =>
      appLauncher.openMapsApp({ lat, lng }).catch(() => showToast(t('route.noMapsApp'), 'danger')),
    openDialer: phone =>
      appLauncher.openDialer(phone).catch(() => showToast(t('contact.noDialer'), 'danger')),
  };
}
