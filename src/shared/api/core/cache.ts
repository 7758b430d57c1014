import type { Middleware } from '@reduxjs/toolkit';
import type { QueryCacheKey } from '@reduxjs/toolkit/query/react';

import type { AppThunk, RootState } from '@/shared/redux/types';

import type { CacheTag } from '../tagTypes';
import { baseApi } from './baseApi';
import { isReadableOffline } from './cacheStorage';

const { onOnline, removeQueryResult } = baseApi.internalActions;

/**
 * RTK Query removes an invalidated entry that no screen is showing, which would leave nothing to
 * read offline. This middleware keeps the entry; the next screen that shows it refetches it.
 */
export const cacheRetentionMiddleware: Middleware<object, RootState> = store => next => action => {
  const isRetained =
    removeQueryResult.match(action) &&
    !('isEviction' in action) &&
    isReadableOffline(store.getState().api.queries[action.payload.queryCacheKey]);
  return isRetained ? action : next(action);
};

/** Removes the entries that provide `tags` from memory and from disk. */
export function evictQueries(tags: CacheTag[]): AppThunk {
  return (dispatch, getState) => {
    for (const entry of baseApi.util.selectInvalidatedBy(getState(), tags)) {
      const queryCacheKey = entry.queryCacheKey as QueryCacheKey;
      dispatch({ ...removeQueryResult({ queryCacheKey }), isEviction: true });
    }
  };
}

export function waitForRunningQueries(): AppThunk<Promise<unknown>> {
  return dispatch => Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
}

/** Refetches every query that a mounted component uses. */
export function refetchActiveQueries(): AppThunk<Promise<void>> {
  return async dispatch => {
    // A running query is not refetched, although its response may predate a missed event.
    await dispatch(waitForRunningQueries());
    dispatch(onOnline());
  };
}
