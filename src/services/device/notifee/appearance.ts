import type { NotificationAndroid } from '@notifee/react-native';

export const ANDROID_APPEARANCE: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#1E3A8A',
  // Without a press action, pressing the notification does not open the app.
  pressAction: { id: 'default' },
};
