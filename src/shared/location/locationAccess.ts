import { LocationError, type Position } from '@/services';
import type { AppThunk } from '@/shared/redux/types';

import { fixFailed, fixReceived, permissionRead, type LocationProblem } from './locationSlice';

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

/** Opens the prompt or the settings page in which the user can resolve `problem`. */
export function resolveLocationProblem(problem: LocationProblem): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (problem === 'gps_off') {
      await services.appLauncher.openLocationSettings();
      return;
    }
    await dispatch(requestPosition());
    // After repeated refusals Android answers without showing its prompt.
    const { permission } = getState().location;
    if (permission === problem && permission !== 'denied') {
      await services.appLauncher.openAppSettings();
    }
  };
}
