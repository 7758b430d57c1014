import { api, type Notification } from '@/shared/api';
import { isCatchUpNeeded } from '@/shared/redux/connectionListeners';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import { signedOut } from '@/shared/redux/sessionSlice';
import type { AppThunk } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';

import { evictOrder } from '../orders';
import {
  cancelAllAlerts,
  selectIsShownInVisibleThread,
  showMissedAlerts,
  showPushedAlert,
} from './alerts';
import { alertsActions } from './alertsSlice';

import './actions';

const { listUnreadNotifications } = api.endpoints;

/** A device that missed a `job_removed` notification also missed its `order:removed` event. */
function evictLostJobs(unread: Notification[]): AppThunk {
  return (dispatch, getState) => {
    for (const { id, type, payload } of unread) {
      if (type === 'job_removed' && payload.orderId && !getState().alerts.handledIds.includes(id)) {
        dispatch(evictOrder(payload.orderId));
      }
    }
  };
}

// A stored notification holds no text, so its alert takes the text from the preceding event.
onSocketEvent('message:new', (message, { dispatch, getState }) => {
  if (message.senderId !== getState().session.user?.id) {
    dispatch(alertsActions.previewReceived(message));
  }
});

onSocketEvent('notification:new', (notification, { dispatch, getState }) => {
  const isMessage = notification.type === 'message_received';
  if (!(isMessage && selectIsShownInVisibleThread(getState(), notification))) {
    dispatch(api.util.invalidateTags(['Notification']));
  }
  return dispatch(showPushedAlert(notification));
});

startAppListening({
  matcher: listUnreadNotifications.matchFulfilled,
  effect: async ({ payload, meta }, { dispatch, getState }) => {
    // The cache ignores the response to a request that a previous user made.
    if (listUnreadNotifications.select()(getState()).requestId === meta.requestId) {
      dispatch(evictLostJobs(payload.items));
      await dispatch(showMissedAlerts(payload.items));
    }
  },
});

// Behind a foreground service the screens may be unmounted, and then nothing else refetches.
startAppListening({
  predicate: isCatchUpNeeded,
  effect: (_action, { dispatch, getState }) => {
    const { connection, session } = getState();
    if (session.token !== null && !connection.isForeground) {
      dispatch(
        listUnreadNotifications.initiate(undefined, { forceRefetch: true, subscribe: false }),
      );
    }
  },
});

startAppListening({
  actionCreator: signedOut,
  effect: (_action, { dispatch }) => dispatch(cancelAllAlerts()),
});
