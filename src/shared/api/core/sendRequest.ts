import axios, { isAxiosError, isCancel, type AxiosResponse } from 'axios';

import { responseMissed, responseReceived } from '@/shared/redux/connectionSlice';
import { signedOut } from '@/shared/redux/sessionSlice';
import type { AppThunk } from '@/shared/redux/types';

import { createNetworkError, createResponseError, type ApiResult } from './apiError';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
  headers?: Record<string, string | undefined>;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  onUploadProgress?: (progress: number) => void;
}

// Expo's fetch rejects React Native's file parts, so every request uses XMLHttpRequest.
const httpClient = axios.create({
  adapter: 'xhr',
  paramsSerializer: { indexes: null },
  validateStatus: null,
});

export function createAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

function readResponse<Data>(
  { status, headers, data }: AxiosResponse<Data>,
  requestToken: string | null,
): AppThunk<ApiResult<Data>> {
  return (dispatch, getState) => {
    const serverTime = Date.parse(String(headers['x-server-time']));
    if (Number.isNaN(serverTime)) {
      // A Wi-Fi sign-in page or an operator's top-up page answered instead of the API. Its 4xx
      // must neither refuse a queued action nor end the session.
      dispatch(responseMissed());
      return { error: createNetworkError(`HTTP ${status} without an X-Server-Time header`) };
    }

    dispatch(responseReceived({ clockOffsetMs: serverTime - Date.now() }));
    if (status === 401 && requestToken !== null && requestToken === getState().session.token) {
      // A deleted account has no next sign-in to keep its drafts and outbox for.
      const isDeleted = Boolean(getState().session.user?.deletionRequestedAt);
      dispatch(signedOut(isDeleted ? undefined : { isExpired: true }));
    }
    return status < 300 ? { data } : { error: createResponseError(status, data) };
  };
}

/** Sends one request with the session token. A 401 for that token ends the session. */
export function sendRequest<Data>(request: ApiRequest): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { config }) => {
    const { body, headers, timeoutMs = DEFAULT_TIMEOUT_MS, onUploadProgress, ...rest } = request;
    const { token } = getState().session;
    if (!getState().connection.hasNetwork) {
      return { error: createNetworkError('The device has no network') };
    }
    try {
      const response = await httpClient.request<Data>({
        ...rest,
        baseURL: config.apiUrl,
        data: body,
        headers: { ...createAuthHeaders(token), ...headers },
        timeout: timeoutMs,
        onUploadProgress: onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
      });
      return dispatch(readResponse(response, token));
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      const { message } = error;
      if (!isCancel(error)) {
        dispatch(responseMissed());
      }
      return { error: createNetworkError(message) };
    }
  };
}
