import { REHYDRATE } from 'redux-persist';

import { baseApi } from '@/shared/api/core/baseApi';
import { createAuthHeaders, sendRequest } from '@/shared/api/core/sendRequest';

import { startAppListening } from './listenerMiddleware';
import { signedIn, signedOut, type Session, type User } from './sessionSlice';
import type { AppThunk } from './types';

export const STORED_USER_KEY = 'user.v1';

/** Reads the session from the keychain. A missing or unreadable user is fetched again. */
export function loadStoredSession(): AppThunk<Promise<Session | null>> {
  return async (dispatch, _getState, { services }) => {
    const token = await services.tokenStore.getToken();
    if (token === null) {
      return null;
    }
    const storedUser = await services.secureStore.getItem(STORED_USER_KEY);
    if (storedUser !== null) {
      return { token, user: JSON.parse(storedUser) as User };
    }
    const headers = createAuthHeaders(token);
    const { data: user } = await dispatch(sendRequest<User>({ url: '/me', headers }));
    return user ? { token, user } : null;
  };
}

/** Ends the session on this device at once, and on the server if it can be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    const revocation = dispatch(sendRequest({ url: '/auth/sign-out', method: 'POST' }));
    dispatch(signedOut());
    await revocation;
  };
}

function storeToken({ token, user }: Session): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence, services }) => {
    persistence.selectAccount(user.id);
    return services.tokenStore.setToken(token);
  };
}

function storeUser(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    services.secureStore.setItem(STORED_USER_KEY, JSON.stringify(getState().session.user));
}

function eraseAccountData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      persistence.clearAccount(),
      services.tokenStore.clearToken(),
      services.secureStore.clear(),
      services.imageTransport.clearCache(),
    ]);
  };
}

function reportUnreadableState(key: unknown): AppThunk {
  return (_dispatch, _getState, { services }) =>
    services.crashReporter.recordError(new Error(`Stored state key=${key} is unreadable`));
}

startAppListening({
  predicate: action => action.type === REHYDRATE && action.err !== undefined,
  effect: ({ key }, { dispatch }) => dispatch(reportUnreadableState(key)),
});

startAppListening({
  actionCreator: signedIn,
  effect: ({ payload }, { dispatch }) => dispatch(storeToken(payload)),
});

startAppListening({
  predicate: (_action, { session }, previousState) =>
    session.user !== null && session.user !== previousState.session.user,
  effect: (_action, { dispatch }) => dispatch(storeUser()),
});

startAppListening({
  actionCreator: signedOut,
  effect: (_action, { dispatch }) => dispatch(eraseAccountData()),
});
