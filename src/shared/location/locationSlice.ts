import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates, LocationErrorCode, LocationPermissionStatus } from '@/services';
import { api } from '@/shared/api';
import { signedOut } from '@/shared/redux/sessionSlice';

/** Four missed position updates. */
export const STALE_POSITION_SECONDS = 120;

type FixError = Exclude<LocationErrorCode, 'permission_denied'>;
export type LocationProblem = Exclude<LocationPermissionStatus, 'granted'> | FixError;

interface SharedPosition extends Coordinates {
  /** Server time, in milliseconds since the Unix epoch. */
  sharedAt: number;
}

interface LocationState {
  /** Null until the position is first needed. */
  permission: LocationPermissionStatus | null;
  fixError: FixError | null;
  /** The newest position that the server acknowledged. */
  sharedPosition: SharedPosition | null;
  /** The position from which the offer feed's distances were measured. */
  feedOrigin: SharedPosition | null;
}

const initialState: LocationState = {
  permission: null,
  fixError: null,
  sharedPosition: null,
  feedOrigin: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<LocationPermissionStatus>) {
      state.permission = payload;
    },
    fixReceived(state) {
      state.fixError = null;
    },
    fixFailed(state, { payload }: PayloadAction<LocationErrorCode>) {
      if (payload === 'permission_denied') {
        state.permission = 'denied';
      } else {
        state.fixError = payload;
      }
    },
    positionShared(state, { payload }: PayloadAction<SharedPosition>) {
      state.sharedPosition = payload;
      state.feedOrigin ??= payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.listOffers.matchFulfilled, state => {
        state.feedOrigin = null;
      });
  },
  selectors: {
    selectLocationProblem: ({ permission, fixError }): LocationProblem | null =>
      permission === 'granted' ? fixError : permission,
  },
});

export const { permissionRead, fixReceived, fixFailed, positionShared } = locationSlice.actions;
export const { selectLocationProblem } = locationSlice.selectors;
