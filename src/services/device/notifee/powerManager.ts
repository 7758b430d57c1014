import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import type { PowerManager } from '../../types/system';

export const powerManager: PowerManager = {
  get brand() {
    return Platform.OS === 'android' ? Platform.constants.Brand.toLowerCase() : 'apple';
  },
  isBatteryOptimizationEnabled: () => notifee.isBatteryOptimizationEnabled(),
};
