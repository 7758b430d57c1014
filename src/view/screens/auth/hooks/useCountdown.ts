import { useEffect, useState } from 'react';

import { getSecondsUntil } from '@/shared/utils';

/**
 * Returns `[remainingSeconds, startCountdown]`. It counts towards a deadline, so it stays correct
 * after timers were paused in the background.
 */
export function useCountdown(initialSeconds: number): [number, (seconds: number) => void] {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, getSecondsUntil(deadline, Date.now()))),
      1000,
    );
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  function startCountdown(seconds: number): void {
    setDeadline(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, startCountdown];
}
