import { LocationError, type Position } from '@/services';
import type { AppThunk } from '@/shared/redux/types';

import {
  fixFailed,
  fixReceived,
  permissionRead,
  selectLocationProblem,
  type LocationProblem,
} from './locationSlice';

/** A cold GPS start on an inexpensive phone takes longer than the service's default. */
const FIX_TIMEOUT_MS = 30_000;

/** Resolves to null after storing the problem. Never prompts. */
export function readPosition(): AppThunk<Promise<Position | null>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const position = await services.location.getCurrentPosition({ timeoutMs: FIX_TIMEOUT_MS });
      dispatch(fixReceived());
      return position;
    } catch (error) {
      if (!(error instanceof LocationError)) {
        throw error;
      }
      dispatch(fixFailed(error.code));
      return null;
    }
  };
}

/** Prompts for the precise location permission if necessary, then reads the position. */
export function requestPosition(): AppThunk<Promise<Position | null>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.location.requestPermission();
    dispatch(permissionRead(permission));
    return permission === 'granted' ? dispatch(readPosition()) : null;
  };
}

/** Opens the prompt or the settings page for `problem`. Resolves to true if it is resolved. */
export function resolveLocationProblem(problem: LocationProblem): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    // The quick settings panel switches the GPS on without the app being resumed.
    const position = await dispatch(requestPosition());
    const isUnchanged = selectLocationProblem(getState()) === problem;
    if (isUnchanged && problem === 'gps_off') {
      await services.appLauncher.openLocationSettings();
    } else if (isUnchanged && (problem === 'blocked' || problem === 'approximate')) {
      // After repeated refusals Android answers without showing its prompt.
      await services.appLauncher.openAppSettings();
    }
    return position !== null;
  };
}
