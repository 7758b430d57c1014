/** The request got no answer from the API, so it may or may not have been applied. */
export const NETWORK_ERROR_CODE = 'network_error';
const UNEXPECTED_ERROR_CODE = 'unexpected_error';

export interface ApiError {
  /** The HTTP status, or null if there was no response. */
  status: number | null;
  code: string;
  /** Technical English. `translateError` returns the text for the user. */
  message: string;
  fields?: Record<string, string[]>;
  details?: Record<string, unknown>;
}

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

function isErrorBody(value: unknown): value is Omit<ApiError, 'status'> {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

function isApiError(value: unknown): value is ApiError {
  return isErrorBody(value) && 'status' in value;
}

export function createNetworkError(message: string): ApiError {
  return { status: null, code: NETWORK_ERROR_CODE, message };
}

export function createResponseError(status: number, body: unknown): ApiError {
  return isErrorBody(body)
    ? { ...body, status }
    : { status, code: UNEXPECTED_ERROR_CODE, message: `HTTP ${status} without an error body` };
}

/** Narrows a query's `error` or a caught value to an `ApiError`. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error)
    ? error
    : { status: null, code: UNEXPECTED_ERROR_CODE, message: String(error) };
}

/** Returns true if the same request may succeed later, and false if the API refused it. */
export function isTransientError({ status, code }: ApiError): boolean {
  return status === null
    ? code === NETWORK_ERROR_CODE
    : status >= 500 || status === 408 || status === 429;
}
