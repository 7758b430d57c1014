import type { NotificationData } from '@/services';
import type { Notification } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import type { AppThunk, RootState } from '@/shared/redux/types';

import { selectIsThreadVisible } from '../chat/chatSlice';
import { alertsActions } from './alertsSlice';
import { CHAT_CATEGORIES, getCategory, type Category } from './categories';
import { getMessageText, getNotificationText } from './wording';

const MAX_MISSED_ALERT_COUNT = 5;
const MAX_MISSED_ALERT_AGE_MS = 24 * 60 * 60 * 1000;
const HEADS_UP_CATEGORIES: Category[] = ['messages', 'newOrders', 'approvals', 'orderUpdates'];

/** An order has one alert per category, which its newest notification replaces. */
export function getOrderAlertId(category: Category, orderId: string): string {
  return `${category}:${orderId}`;
}

export function getAlertId({ id, type, payload }: Notification): string {
  return payload.orderId ? getOrderAlertId(getCategory(type), payload.orderId) : id;
}

/** Returns null for the alert of another feature or of another account. */
export function parseAlertData(data: NotificationData, userId?: string): Notification | null {
  return data.notification && data.userId === userId ? JSON.parse(data.notification) : null;
}

export function selectIsShownInVisibleThread(
  state: RootState,
  { type, payload }: Notification,
): boolean {
  return (
    CHAT_CATEGORIES.includes(getCategory(type)) && selectIsThreadVisible(state, payload.orderId)
  );
}

function selectNeedsAlert(state: RootState, notification: Notification): boolean {
  return (
    !notification.isMuted &&
    !state.alerts.handledIds.includes(notification.id) &&
    !selectIsShownInVisibleThread(state, notification)
  );
}

function showAlert(
  notification: Notification,
  text = getNotificationText(notification),
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const { user } = getState().session;
    const category = getCategory(notification.type);
    if (user) {
      await services.notifier.showNotification({
        ...text,
        id: getAlertId(notification),
        channel: {
          id: category,
          name: i18n.t(`notifications:categories.${category}.title`),
          importance: HEADS_UP_CATEGORIES.includes(category) ? 'high' : 'default',
        },
        data: { userId: user.id, notification: JSON.stringify(notification) },
      });
    }
  };
}

export function showPushedAlert(notification: Notification): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { orderId = '', orderReference } = notification.payload;
    const preview = notification.type === 'message_received' && state.alerts.previews[orderId];
    if (preview) {
      dispatch(alertsActions.previewConsumed(orderId));
    }
    dispatch(alertsActions.notificationsHandled([notification.id]));
    if (selectNeedsAlert(state, notification)) {
      const text = preview ? getMessageText(preview, orderReference) : undefined;
      await dispatch(showAlert(notification, text));
    }
  };
}

/** Alerts for the notifications in `unread` (newest first) whose push this device missed. */
export function showMissedAlerts(unread: Notification[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    dispatch(alertsActions.notificationsHandled(unread.map(({ id }) => id)));
    if (!state.alerts.hasBaseline) {
      dispatch(alertsActions.baselineFetched());
      return;
    }
    const cutoff = Date.now() + state.connection.clockOffsetMs - MAX_MISSED_ALERT_AGE_MS;
    const alertIds = unread.map(getAlertId);
    const missed = unread
      .filter((notification, index) => alertIds.indexOf(getAlertId(notification)) === index)
      .filter(notification => Date.parse(notification.createdAt) > cutoff)
      .filter(notification => selectNeedsAlert(state, notification))
      .slice(0, MAX_MISSED_ALERT_COUNT);
    for (const notification of missed.reverse()) {
      await dispatch(showAlert(notification));
    }
  };
}

export function requestAlertPermissionOnce(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!getState().alerts.isPermissionRequested) {
      dispatch(alertsActions.permissionRequested());
      await services.notifier.requestPermission();
    }
  };
}

export function cancelAllAlerts(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) => services.notifier.cancelAllNotifications();
}
