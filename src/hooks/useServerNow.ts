import { useEffect, useMemo, useState } from 'react';

import { useAppSelector } from '@/shared/redux';

/** Returns the server's time, updated every `intervalMs`. The device's clock may be wrong. */
export function useServerNow(intervalMs = 30_000): Date {
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return useMemo(() => new Date(deviceTime + clockOffsetMs), [clockOffsetMs, deviceTime]);
}
