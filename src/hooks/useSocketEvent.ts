import { useEffect } from 'react';

import { onSocketEvent, type SocketEventName, type SocketEventPayload } from '@/shared/socket';

import { useLatestCallback } from './useLatestCallback';

/** Calls `handler` for each `name` event while the component is mounted. */
export function useSocketEvent<Name extends SocketEventName>(
  name: Name,
  handler: (payload: SocketEventPayload<Name>) => void,
): void {
  const handleEvent = useLatestCallback(handler);
  useEffect(() => onSocketEvent(name, payload => handleEvent(payload)), [handleEvent, name]);
}
