export { NETWORK_ERROR_CODE, toApiError, type ApiError } from './core/apiError';
export { evictQueries } from './core/cache';
export { excludeFromOfflineCache } from './core/cacheStorage';
export { applyFieldErrors } from './core/fieldErrors';
export { createPagedQuery } from './core/pagedQuery';
export * from './generated';
