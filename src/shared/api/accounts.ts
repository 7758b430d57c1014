import { api, excludeFromOfflineCache } from '@/shared/api';
import { isCatchUpNeeded } from '@/shared/redux/connectionListeners';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import { startSession } from '@/shared/redux/sessionLifecycle';
import { userUpdated, type User } from '@/shared/redux/sessionSlice';
import type { AppThunk } from '@/shared/redux/types';
import { onSocketEvent, socketRejected } from '@/shared/socket';

const { getMe, updateMe, verifyCode } = api.endpoints;

function refreshCurrentUser(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A running request would be shared, although its response may predate the change.
    await dispatch(api.util.getRunningQueryThunk('getMe', undefined));
    if (getState().session.token !== null) {
      await dispatch(getMe.initiate(undefined, { forceRefetch: true, subscribe: false }));
    }
  };
}

export function applyUserChange(user: User): AppThunk {
  return dispatch => {
    // A slower response to an earlier request would undo the change.
    dispatch(api.util.getRunningQueryThunk('getMe', undefined))?.abort();
    dispatch(userUpdated(user));
  };
}

// The session stores the user in the keychain.
excludeFromOfflineCache(getMe);

startAppListening({
  matcher: verifyCode.matchFulfilled,
  effect: ({ payload }, { dispatch }) => dispatch(startSession(payload)),
});

startAppListening({
  matcher: getMe.matchFulfilled,
  effect: ({ payload }, { dispatch }) => {
    dispatch(userUpdated(payload));
  },
});

startAppListening({
  matcher: updateMe.matchFulfilled,
  effect: ({ payload }, { dispatch }) => dispatch(applyUserChange(payload)),
});

// If the socket was rejected because the session ended, this request's 401 signs the user out.
startAppListening({
  predicate: (action, state, previousState) =>
    socketRejected.match(action) || isCatchUpNeeded(action, state, previousState),
  effect: (_action, { dispatch }) => dispatch(refreshCurrentUser()),
});

onSocketEvent('account:updated', (user, { dispatch }) => dispatch(applyUserChange(user)));
