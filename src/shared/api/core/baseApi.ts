import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { AppDispatch } from '@/shared/redux/types';

import { tagTypes } from '../tagTypes';
import type { ApiError } from './apiError';
import { CACHE_MAX_AGE_SECONDS, extractStoredCache } from './cacheStorage';
import { sendRequest, type ApiRequest } from './sendRequest';

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;

const baseQuery: ApiBaseQuery = (request, { dispatch, signal }) =>
  (dispatch as AppDispatch)(sendRequest({ ...request, signal }));

/** The API without endpoints. `generated.ts` injects them and exports the result as `api`. */
export const baseApi = createApi({
  baseQuery,
  tagTypes,
  endpoints: () => ({}),
  extractRehydrationInfo: extractStoredCache,
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: CACHE_MAX_AGE_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
});
