import { useState } from 'react';

import type { LocationUpdate, Order, Position } from '@/shared/api';

import { useSocketEvent } from './useSocketEvent';

function isNewerPosition(position: Position, other: Position | null): boolean {
  return other === null || Date.parse(position.recordedAt) > Date.parse(other.recordedAt);
}

/**
 * Returns the latest position of the order's shopper or delivery agent. Updates stay out of the
 * order cache, so they re-render only the calling component. The screen calls `useOrderRoom`.
 */
export function useAgentPosition(order: Order): Position | null {
  const [update, setUpdate] = useState<(LocationUpdate & { revision: number }) | null>(null);
  // Another revision of the order may have another agent, or none.
  const position =
    update?.orderId === order.id &&
    update.revision === order.revision &&
    isNewerPosition(update, order.position)
      ? update
      : order.position;

  useSocketEvent('location:update', event => {
    if (event.orderId === order.id && isNewerPosition(event, position)) {
      setUpdate({ ...event, revision: order.revision });
    }
  });

  return position;
}
