import { Linking, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';

import type { AppLauncher, DeepLinks } from '../types/system';

export const deepLinks: DeepLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

/** iOS lets an app open only its own settings page. */
function openSystemSettings(androidAction: string): Promise<void> {
  return Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings();
}

export const appLauncher: AppLauncher = {
  openAppSettings: () => Linking.openSettings(),
  openNotificationSettings: () => openSettings('notifications'),
  openLocationSettings: () => openSystemSettings('android.settings.LOCATION_SOURCE_SETTINGS'),
  openBatterySettings: () =>
    openSystemSettings('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
  openMapsApp: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'android'
        ? `geo:${lat},${lng}?q=${lat},${lng}`
        : `maps://?daddr=${lat},${lng}`,
    ),
  openDialer: phone => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
  openUrl: url => Linking.openURL(url),
};
