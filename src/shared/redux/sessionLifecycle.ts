import { REHYDRATE } from 'redux-persist';

import { baseApi } from '@/shared/api/core/baseApi';
import { createAuthHeaders, sendRequest } from '@/shared/api/core/sendRequest';

import { startAppListening } from './listenerMiddleware';
import { accountDataErased, signedIn, signedOut, type Session, type User } from './sessionSlice';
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

/** Signs in, after erasing what another account's expired session has left on the device. */
export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    if (persistence.getAccountId() !== session.user.id) {
      await dispatch(eraseAccountData());
    }
    await persistence.selectAccount(session.user.id);
    dispatch(signedIn(session));
    await services.tokenStore.setToken(session.token);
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

function storeUser(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    services.secureStore.setItem(STORED_USER_KEY, JSON.stringify(getState().session.user));
}

/** Erases the credentials, and everything that was fetched with them. */
function eraseServerData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      persistence.flushChanges(),
      services.tokenStore.clearToken(),
      services.secureStore.removeItem(STORED_USER_KEY),
      services.imageTransport.clearCache(),
    ]);
  };
}

/** Also erases what exists only on the device: the drafts, the outbox and their photos. */
function eraseAccountData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    dispatch(accountDataErased());
    await Promise.all([
      persistence.clearAccount(),
      services.secureStore.clear(),
      services.fileStore.clear(),
      dispatch(eraseServerData()),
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
  predicate: (_action, { session }, previousState) =>
    session.user !== null && session.user !== previousState.session.user,
  effect: (_action, { dispatch }) => dispatch(storeUser()),
});

startAppListening({
  actionCreator: signedOut,
  effect: ({ payload }, { dispatch }) =>
    dispatch(payload?.isExpired ? eraseServerData() : eraseAccountData()),
});
