import './features';
import './connectionListeners';
import '@/shared/outbox/outboxListeners';

import { configureStore, type Store } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import type { AppConfig } from '@/config';
import type { DeviceServices } from '@/services';
import { baseApi } from '@/shared/api/core/baseApi';
import { cacheRetentionMiddleware } from '@/shared/api/core/cache';
import { locateOutboxPhotos } from '@/shared/outbox/outboxThunks';
import { SocketClient } from '@/shared/socket/SocketClient';

import { foregroundChanged, networkChanged } from './connectionSlice';
import { listenerMiddleware } from './listenerMiddleware';
import { Persistence } from './Persistence';
import { createRootReducer } from './rootReducer';
import { loadStoredSession } from './sessionLifecycle';
import { sessionRestored } from './sessionSlice';
import type { AppThunk, RootState, StoreApi, ThunkDependencies } from './types';

export type AppStore = StoreApi & Store<RootState>;

function restoreState(store: AppStore): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const session = await dispatch(loadStoredSession());
    await (session ? persistence.selectAccount(session.user.id) : persistence.restoreAccount());
    await persistence.rehydrateStore(store);
    dispatch(locateOutboxPhotos());
    dispatch(sessionRestored(session));
  };
}

function subscribeToDevice(): AppThunk {
  return (dispatch, _getState, { persistence, services }) => {
    services.connectivity.subscribe(isConnected => dispatch(networkChanged(isConnected)));
    AppState.addEventListener('change', status => {
      dispatch(foregroundChanged(status === 'active'));
      // Android stops timers in the background and may end the process without notice.
      persistence.flushChanges();
    });
  };
}

function createAppStore(services: DeviceServices, config: AppConfig): AppStore {
  const persistence = new Persistence(services);
  const socket = new SocketClient(config, action => store.dispatch(action));
  const extraArgument: ThunkDependencies = { config, services, persistence, socket };

  const store: AppStore = configureStore({
    reducer: createRootReducer(persistence),
    middleware: getDefaultMiddleware =>
      // Both checks traverse the whole cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(cacheRetentionMiddleware, baseApi.middleware),
    // The default batches on animation frames, which stop in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  store.dispatch(subscribeToDevice());
  store.dispatch(restoreState(store));
  return store;
}

const stores = new WeakMap<DeviceServices, AppStore>();

/**
 * Returns the store of `services`, starting it on the first call. It lives as long as the process:
 * Android unmounts the React tree with its activity while a foreground service keeps running.
 */
export function getAppStore(services: DeviceServices, config: AppConfig): AppStore {
  const store = stores.get(services) ?? createAppStore(services, config);
  stores.set(services, store);
  return store;
}
