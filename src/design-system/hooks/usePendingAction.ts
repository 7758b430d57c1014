import { useRef, useState } from 'react';

/**
 * Returns `[runAction, isPending]`. While a promise returned by `action` is unsettled, `isPending`
 * is true and further calls are ignored.
 */
export function usePendingAction(action: (() => unknown) | undefined): [() => void, boolean] {
  const [isPending, setIsPending] = useState(false);
  // State lags by one render, so two presses in the same frame are told apart by a ref.
  const isRunning = useRef(false);

  function runAction(): void {
    if (isRunning.current) {
      return;
    }
    const result = action?.();
    if (result instanceof Promise) {
      isRunning.current = true;
      setIsPending(true);
      result.finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
    }
  }

  return [runAction, isPending];
}
