import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AppConfig } from '@/config';
import type { DeviceServices } from '@/services';
import type { SocketClient } from '@/shared/socket/SocketClient';

import type { Persistence } from './Persistence';
import type { createRootReducer } from './rootReducer';

/** The third argument of every thunk. */
export interface ThunkDependencies {
  config: AppConfig;
  services: DeviceServices;
  persistence: Persistence;
  socket: SocketClient;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export interface StoreApi {
  dispatch: AppDispatch;
  getState: () => RootState;
}
