import { createAction } from '@reduxjs/toolkit';

import type { Unsubscribe } from '@/services';
import type { SocketEvents } from '@/shared/api';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import type { AppThunk, StoreApi } from '@/shared/redux/types';

export type SocketEventName = keyof SocketEvents;
export type SocketEventPayload<Name extends SocketEventName> = NonNullable<SocketEvents[Name]>;

export const socketConnected = createAction('socket/connected');
/** The server refused the connection or closed it. */
export const socketRejected = createAction('socket/rejected');
export const socketEventReceived = createAction<{ name: string; payload: unknown }>(
  'socket/eventReceived',
);

/** Calls `handler` for each `name` event from the server. */
export function onSocketEvent<Name extends SocketEventName>(
  name: Name,
  handler: (payload: SocketEventPayload<Name>, store: StoreApi) => unknown,
): Unsubscribe {
  return startAppListening({
    actionCreator: socketEventReceived,
    effect: async ({ payload: event }, store) => {
      if (event.name === name) {
        await handler(event.payload as SocketEventPayload<Name>, store);
      }
    },
  });
}

export function emitTyping(orderId: string): AppThunk {
  return (_dispatch, _getState, { socket }) => socket.emitTyping(orderId);
}

export function subscribeToOrder(orderId: string): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { socket }) => socket.subscribeToOrder(orderId);
}
