import type { UnknownAction } from '@reduxjs/toolkit';

import { getBackoffDelayMs } from '@/shared/api/core/backoff';
import { refetchActiveQueries } from '@/shared/api/core/cache';
import { sendRequest } from '@/shared/api/core/sendRequest';
import { socketConnected } from '@/shared/socket';

import { selectIsOnline } from './connectionSlice';
import { startAppListening } from './listenerMiddleware';
import type { AppThunk, RootState } from './types';

/** Merges the triggers of one reconnection into one round of requests. */
const CATCH_UP_DEBOUNCE_MS = 300;
const HEALTH_CHECK_MIN_DELAY_MS = 3000;

export function hasEnteredForeground(state: RootState, previousState: RootState): boolean {
  return state.connection.isForeground && !previousState.connection.isForeground;
}

function hasResumed(state: RootState, previousState: RootState): boolean {
  return (
    (selectIsOnline(state) && !selectIsOnline(previousState)) ||
    hasEnteredForeground(state, previousState)
  );
}

/** A listener predicate: true on a reconnection and on a return to the foreground. */
export function isCatchUpNeeded(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    state.connection.hasNetwork &&
    (socketConnected.match(action) || hasResumed(state, previousState))
  );
}

function selectSocketToken({ connection, session }: RootState): string | null {
  return connection.hasNetwork ? session.token : null;
}

function synchronizeSocket(): AppThunk {
  return (_dispatch, getState, { socket }) => {
    const token = selectSocketToken(getState());
    if (token === null) {
      socket.disconnect();
    } else {
      socket.connect(token);
    }
  };
}

function isHealthCheckNeeded({ connection }: RootState): boolean {
  return connection.hasNetwork && !connection.isServerReachable;
}

startAppListening({
  predicate: (_action, state, previousState) =>
    selectSocketToken(state) !== selectSocketToken(previousState) ||
    hasResumed(state, previousState),
  effect: (_action, { dispatch }) => dispatch(synchronizeSocket()),
});

startAppListening({
  predicate: isCatchUpNeeded,
  effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
    cancelActiveListeners();
    await delay(CATCH_UP_DEBOUNCE_MS);
    await dispatch(refetchActiveQueries());
  },
});

// The device reports no change when a data bundle is topped up or the server comes back.
startAppListening({
  predicate: (_action, state, previousState) =>
    isHealthCheckNeeded(state) !== isHealthCheckNeeded(previousState),
  effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
    cancelActiveListeners();
    for (let failureCount = 1; isHealthCheckNeeded(getState()); failureCount += 1) {
      await delay(HEALTH_CHECK_MIN_DELAY_MS + getBackoffDelayMs(failureCount));
      await dispatch(sendRequest({ url: '/health' }));
    }
  },
});
