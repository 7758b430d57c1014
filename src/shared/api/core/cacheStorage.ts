import type { UnknownAction } from '@reduxjs/toolkit';
import {
  QueryStatus,
  type CombinedState,
  type EndpointDefinitions,
  type QueryCacheKey,
} from '@reduxjs/toolkit/query/react';
import { createTransform, REHYDRATE, type PersistedState } from 'redux-persist';

import type { tagTypes } from '../tagTypes';
import { isTransientError, toApiError } from './apiError';

/** Increment when a stored response would no longer match its generated type. */
export const CACHE_VERSION = 1;
export const CACHE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60;
export const CACHE_MAX_ENTRY_COUNT = 150;
/** Keeps the stored value well under Android's limit of 2 MB per row. */
export const CACHE_MAX_CHARACTER_COUNT = 600_000;
const CACHE_KEY = 'api';
const WRITE_INTERVAL_MS = 1000;

type CacheState = CombinedState<EndpointDefinitions, (typeof tagTypes)[number], typeof CACHE_KEY>;
type CacheEntry = NonNullable<CacheState['queries'][string]>;
type StoredCache = Pick<CacheState, 'queries' | 'mutations' | 'provided'>;

const excludedEndpointNames = new Set<string>();
const truncatorsByEndpointName = new Map<string, (data: unknown) => unknown>();

/** Keeps the responses of `endpoints` off the disk, for sensitive or short-lived data. */
export function excludeFromOfflineCache(...endpoints: { name: string }[]): void {
  endpoints.forEach(({ name }) => excludedEndpointNames.add(name));
}

/** Stores only what `truncate` returns, for a response that grows in the cache. */
export function truncateInOfflineCache<Data>(
  endpoint: { name: string; Types: { ResultType: Data } },
  truncate: (data: Data) => Data,
): void {
  truncatorsByEndpointName.set(endpoint.name, data => truncate(data as Data));
}

/** Returns true if `entry` holds recent data that the API has not refused since. */
export function isReadableOffline(entry: CacheEntry | undefined): entry is CacheEntry {
  return (
    entry?.data !== undefined &&
    !excludedEndpointNames.has(entry.endpointName ?? '') &&
    Date.now() - (entry.fulfilledTimeStamp ?? 0) < CACHE_MAX_AGE_SECONDS * 1000 &&
    (entry.error === undefined || isTransientError(toApiError(entry.error)))
  );
}

function truncateToFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: [pages[0]], pageParams: [pageParams[0]] } : data;
}

/** A pending or failed refetch is stored as the last successful result. */
function toStoredEntry(entry: CacheEntry): CacheEntry {
  const truncate = truncatorsByEndpointName.get(entry.endpointName ?? '') ?? truncateToFirstPage;
  const data = truncate(entry.data);
  return { ...entry, data, error: undefined, status: QueryStatus.fulfilled } as CacheEntry;
}

/** Returns the most recently fetched entries that fit within the limits. */
function selectStoredCache({ queries, provided }: CacheState): StoredCache {
  const newestEntries = Object.entries(queries)
    .flatMap(([key, entry]) => (isReadableOffline(entry) ? [{ key, entry }] : []))
    .sort((a, b) => (b.entry.fulfilledTimeStamp ?? 0) - (a.entry.fulfilledTimeStamp ?? 0))
    .slice(0, CACHE_MAX_ENTRY_COUNT);

  const stored: StoredCache = {
    queries: {},
    mutations: {},
    // Rehydration rebuilds the index by tag from `keys`.
    provided: { keys: {} } as CacheState['provided'],
  };
  let characterCount = 0;
  for (const { key, entry } of newestEntries) {
    const storedEntry = toStoredEntry(entry);
    const entryLength = JSON.stringify(storedEntry).length;
    if (characterCount + entryLength <= CACHE_MAX_CHARACTER_COUNT) {
      characterCount += entryLength;
      stored.queries[key] = storedEntry;
      stored.provided.keys[key as QueryCacheKey] = provided.keys[key as QueryCacheKey] ?? [];
    }
  }
  return stored;
}

export const cachePersistConfig = {
  key: CACHE_KEY,
  version: CACHE_VERSION,
  throttle: WRITE_INTERVAL_MS,
  whitelist: ['queries'],
  transforms: [
    createTransform((_queries, _key, state: CacheState) => selectStoredCache(state), null, {
      whitelist: ['queries'],
    }),
  ],
  // RTK Query merges the stored entries itself, through `extractStoredCache`.
  stateReconciler: false as const,
  migrate: async (stored: PersistedState): Promise<PersistedState> =>
    stored?._persist.version === CACHE_VERSION ? stored : undefined,
};

export function extractStoredCache(action: UnknownAction): CacheState | undefined {
  return action.type === REHYDRATE && action.key === CACHE_KEY
    ? (action.payload as { queries: CacheState } | undefined)?.queries
    : undefined;
}
