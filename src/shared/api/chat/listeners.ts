import { api, type ApiError } from '@/shared/api';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import type { AppThunk } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';

import { evictOrder } from '../orders';
import { draftChanged, selectIsThreadVisible, threadHidden } from './chatSlice';
import { addReadMark } from './thread';
import {
  fetchMissedPage,
  getThread,
  receiveMessage,
  selectThread,
  updateThread,
} from './threadQuery';

import './actions';

api.enhanceEndpoints({ endpoints: { listUnreadThreads: { providesTags: ['Chat'] } } });

startAppListening({
  matcher: getThread.matchFulfilled,
  effect: ({ meta }, { dispatch }) => dispatch(fetchMissedPage(meta.arg.originalArgs)),
});

onSocketEvent('message:new', (message, { dispatch, getState }) => {
  const isOwn = message.senderId === getState().session.user?.id;
  if (!isOwn && !selectIsThreadVisible(getState(), message.orderId)) {
    dispatch(api.util.invalidateTags(['Chat']));
  }
  return dispatch(receiveMessage(message));
});

onSocketEvent('message:read', (mark, { dispatch, getState }) => {
  dispatch(updateThread(mark.orderId, thread => addReadMark(thread, mark)));
  const isOwn = mark.userId === getState().session.user?.id;
  if (isOwn && !selectIsThreadVisible(getState(), mark.orderId)) {
    dispatch(api.util.invalidateTags(['Chat', 'Notification']));
  }
});

onSocketEvent('order:removed', ({ orderId }, { dispatch }) =>
  dispatch(draftChanged({ orderId, text: '' })),
);

/** Erases the thread of an order that the user lost while `order:removed` could not reach them. */
function evictIfRemoved(orderId: string, error: ApiError | undefined): AppThunk {
  return (dispatch, getState) => {
    if (error?.code === 'order_not_found' && selectThread(getState(), orderId)) {
      dispatch(evictOrder(orderId));
    }
  };
}

startAppListening({
  matcher: getThread.matchRejected,
  effect: ({ meta, payload }, { dispatch }) =>
    dispatch(evictIfRemoved(meta.arg.originalArgs, payload)),
});

startAppListening({
  matcher: api.endpoints.getOrder.matchRejected,
  effect: ({ meta, payload }, { dispatch }) =>
    dispatch(evictIfRemoved(meta.arg.originalArgs.orderId, payload)),
});

// The counts are not refetched for each message of the thread on screen, but once when it closes.
startAppListening({
  actionCreator: threadHidden,
  effect: (_action, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Chat', 'Notification']));
  },
});
