// Tracking is driven by the store, because Android unmounts React when the app is swiped away.
import type { Coordinates, Unsubscribe } from '@/services';
import { api } from '@/shared/api';
import {
  goOfflineAction,
  selectHasLocationConsent,
  selectOnlineRole,
  selectTrackingReason,
  type TrackingReason,
} from '@/shared/api/presence';
import { i18n } from '@/shared/i18n';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import type { AppThunk, RootState } from '@/shared/redux/types';

import { readPosition } from './locationAccess';
import { fixFailed, fixReceived, permissionRead, positionShared } from './locationSlice';

const GPS_ALERT_ID = 'gps-off';

function selectPermittedReason(state: RootState): TrackingReason | null {
  return state.location.permission === 'granted' ? selectTrackingReason(state) : null;
}

function selectIsTracking(state: RootState): boolean {
  return selectPermittedReason(state) !== null;
}

function selectIsGpsAlertNeeded(state: RootState): boolean {
  return state.location.fixError === 'gps_off' && selectIsTracking(state);
}

/** A failed request is not retried: the next fix replaces it. */
function sendPosition({ lat, lng }: Coordinates): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A fix's own timestamp is satellite time or device time, depending on its provider.
    const sharedAt = Date.now() + getState().connection.clockOffsetMs;
    const body = { lat, lng, recordedAt: new Date(sharedAt).toISOString() };
    const { data } = await dispatch(
      api.endpoints.updatePosition.initiate({ body }, { track: false }),
    );
    if (data?.isTrackingNeeded) {
      dispatch(positionShared({ lat, lng, sharedAt }));
    } else if (data) {
      dispatch(api.util.invalidateTags(['Presence']));
    }
  };
}

function watchPosition(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) =>
    services.location.watchPosition(
      position => {
        dispatch(fixReceived());
        dispatch(sendPosition(position));
      },
      error => dispatch(fixFailed(error.code)),
    );
}

function synchronizeForegroundService(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) => {
    const reason = selectPermittedReason(getState());
    return reason === null
      ? services.foregroundService.stop('locationSharing')
      : services.foregroundService.start('locationSharing', {
          title: i18n.t(`shopper:service.${reason}.title`),
          body: i18n.t(`shopper:service.${reason}.body`),
          channelName: i18n.t('shopper:service.channel'),
        });
  };
}

function synchronizeGpsAlert(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    selectIsGpsAlertNeeded(getState())
      ? services.notifier.showNotification({
          id: GPS_ALERT_ID,
          channel: { id: 'location', name: i18n.t('shopper:problem.channel'), importance: 'high' },
          title: i18n.t('shopper:problem.gps_off.title'),
          body: i18n.t('shopper:problem.gps_off.message'),
          data: {},
        })
      : services.notifier.cancelNotification(GPS_ALERT_ID);
}

/** Picks up changes made in the system settings. */
function refreshLocationAccess(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const permission = await services.location.getPermission();
    dispatch(permissionRead(permission));
    if (permission !== 'granted' && selectOnlineRole(getState())) {
      await dispatch(goOfflineAction.enqueue(null));
    } else if (permission === 'granted' && getState().location.fixError) {
      await dispatch(readPosition());
    }
  };
}

startAppListening({
  predicate: (_action, state, previousState) => {
    const hasResumed = state.connection.isForeground && !previousState.connection.isForeground;
    return hasResumed
      ? state.location.permission !== null && selectHasLocationConsent(state)
      : selectTrackingReason(state) !== null && selectTrackingReason(previousState) === null;
  },
  effect: (_action, { dispatch }) => dispatch(refreshLocationAccess()),
});

startAppListening({
  predicate: (_action, state, previousState) =>
    selectPermittedReason(state) !== selectPermittedReason(previousState),
  effect: (_action, { dispatch }) => dispatch(synchronizeForegroundService()),
});

startAppListening({
  predicate: (_action, state, previousState) =>
    selectIsTracking(state) && !selectIsTracking(previousState),
  effect: async (_action, { condition, dispatch }) => {
    const stopWatching = dispatch(watchPosition());
    await condition((_nextAction, state) => !selectIsTracking(state));
    stopWatching();
  },
});

startAppListening({
  predicate: (_action, state, previousState) =>
    selectIsGpsAlertNeeded(state) !== selectIsGpsAlertNeeded(previousState),
  effect: (_action, { dispatch }) => dispatch(synchronizeGpsAlert()),
});
