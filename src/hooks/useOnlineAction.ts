import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useRef, useState } from 'react';

import { isTransientError, type ApiError } from '@/shared/api/core/apiError';
import { sendMutation, type MutationEndpoint } from '@/shared/api/core/mutation';
import { translateError } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/redux';

/** `error` is undefined if the call was ignored because an earlier one is still pending. */
export type ActionResult<Data> =
  { ok: true; data: Data; error?: undefined } | { ok: false; data?: undefined; error?: ApiError };

export interface OnlineAction<Argument, Result> {
  /** Never rejects. */
  run: (argument: Argument) => Promise<ActionResult<Result>>;
  isPending: boolean;
  error: ApiError | null;
  /** `error` in the user's words. */
  errorMessage: string | undefined;
  /** Clears `error`. */
  reset: () => void;
}

export type OnlineActionOf<Endpoint> =
  Endpoint extends MutationEndpoint<infer Argument, infer Result>
    ? OnlineAction<Argument, Result>
    : never;

/**
 * Runs a mutation whose outcome the user must know at once, such as paying or accepting.
 *
 * While the outcome of a call is unknown, a call with an equal argument reuses its
 * `Idempotency-Key`, so a retry after a lost response is applied only once.
 */
export function useOnlineAction<Argument, Result>(
  endpoint: MutationEndpoint<Argument, Result>,
): OnlineAction<Argument, Result> {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const isRunning = useRef(false);
  const unresolvedKeys = useRef(new Map<string, string>());

  const run = useCallback(
    async (argument: Argument): Promise<ActionResult<Result>> => {
      if (isRunning.current) {
        return { ok: false };
      }
      isRunning.current = true;
      setIsPending(true);
      setError(null);

      const serializedArgument = JSON.stringify(argument);
      const idempotencyKey = unresolvedKeys.current.get(serializedArgument) ?? nanoid();
      const result = await dispatch(sendMutation(endpoint, argument, idempotencyKey));

      if (result.error && isTransientError(result.error)) {
        unresolvedKeys.current.set(serializedArgument, idempotencyKey);
      } else {
        unresolvedKeys.current.delete(serializedArgument);
      }
      isRunning.current = false;
      setIsPending(false);
      setError(result.error ?? null);
      return result.error ? { ok: false, error: result.error } : { ok: true, data: result.data };
    },
    [dispatch, endpoint],
  );
  const reset = useCallback(() => setError(null), []);

  return { run, isPending, error, errorMessage: error ? translateError(error) : undefined, reset };
}
