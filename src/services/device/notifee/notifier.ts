import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationData, Notifier } from '../../types/notifications';
import { createNotificationPermission } from '../permissions';
import { ANDROID_APPEARANCE } from './appearance';

const IMPORTANCE_LEVELS = { default: AndroidImportance.DEFAULT, high: AndroidImportance.HIGH };

/** Notifee parses titles and bodies as HTML on Android, and they can hold users' text. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

function readData({ data = {} }: Notification): NotificationData | null {
  const entries = Object.entries(data).map(([key, value]) => [key, String(value)]);
  // The foreground service's notification has no data, and pressing it only opens the app.
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

export function createNotifier(): Notifier {
  const pressListeners = new Set<(data: NotificationData) => void>();
  // Notifee keeps returning the latest press as the initial notification, which a remounted app
  // would open a second time.
  let isLatestPressHandled = false;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const data = type === EventType.PRESS && detail.notification && readData(detail.notification);
    if (data) {
      isLatestPressHandled = false;
      pressListeners.forEach(listener => listener(data));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createNotificationPermission(),

    async showNotification({ id, channel, title, body, data }) {
      // Android 8 and later take these from the channel; Android 7 takes them from the notification.
      const alertOptions = {
        importance: IMPORTANCE_LEVELS[channel.importance],
        sound: 'default',
        visibility: AndroidVisibility.PRIVATE,
      };
      await notifee.createChannel({ id: channel.id, name: channel.name, ...alertOptions });
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        android: {
          ...ANDROID_APPEARANCE,
          ...alertOptions,
          ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } } : {}),
          channelId: channel.id,
          showTimestamp: true,
        },
        ios: { sound: 'default', threadId: channel.id },
      });
    },

    cancelNotification: id => notifee.cancelNotification(id),

    cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),

    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
        isLatestPressHandled = true;
      };
    },

    async getInitialNotification() {
      const initial = isLatestPressHandled ? null : await notifee.getInitialNotification();
      return initial ? readData(initial.notification) : null;
    },
  };
}
