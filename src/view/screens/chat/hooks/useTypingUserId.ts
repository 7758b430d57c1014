import { useEffect, useState } from 'react';

import { useSocketEvent } from '@/hooks/useSocketEvent';

/** Longer than the interval at which the composer repeats `typing`. */
const TYPING_TIMEOUT_MS = 5000;

/** Returns the id of the party who is typing in the order's chat. */
export function useTypingUserId(orderId: string): string | undefined {
  const [lastEvent, setLastEvent] = useState<{ userId: string }>();

  useSocketEvent('typing', event => {
    if (event.orderId === orderId) {
      setLastEvent(event);
    }
  });
  useSocketEvent('message:new', message => {
    if (message.orderId === orderId) {
      setLastEvent(event => (event?.userId === message.senderId ? undefined : event));
    }
  });
  useEffect(() => {
    const timer = lastEvent && setTimeout(() => setLastEvent(undefined), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastEvent]);

  return lastEvent?.userId;
}
