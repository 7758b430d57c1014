import type { ApiError } from '@/shared/api';

/** Returns `details.retryAfterSeconds` of a `rate_limited` or `phone_locked` error. */
export function getRetryAfterSeconds(error: ApiError): number {
  return Number(error.details?.retryAfterSeconds);
}
