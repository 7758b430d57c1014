import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a stable function that calls the `callback` of the latest render. React 19.2's
 * `useEffectEvent` keeps the first render's callback inside `memo` and `forwardRef` components.
 */
export function useLatestCallback<Arguments extends unknown[]>(
  callback: (...values: Arguments) => unknown,
): (...values: Arguments) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...values: Arguments) => latestCallback.current(...values), []);
}
