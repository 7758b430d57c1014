import type { AppThunk } from '@/shared/redux/types';

import { toApiError, type ApiResult } from './apiError';

/** A generated mutation, such as `api.endpoints.acceptOrder`. */
export interface MutationEndpoint<Argument, Result> {
  initiate(argument: Argument, options: { track: false }): AppThunk<{ unwrap(): Promise<Result> }>;
}

export function sendMutation<Argument, Result>(
  endpoint: MutationEndpoint<Argument, Result>,
  argument: Argument,
  idempotencyKey: string,
): AppThunk<Promise<ApiResult<Result>>> {
  return dispatch =>
    dispatch(
      endpoint.initiate({ ...argument, 'Idempotency-Key': idempotencyKey }, { track: false }),
    )
      .unwrap()
      .then(
        data => ({ data }),
        (error: unknown) => ({ error: toApiError(error) }),
      );
}
