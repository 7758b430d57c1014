import { api } from '@/shared/api';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import { onSocketEvent } from '@/shared/socket';

import { draftChanged, selectIsThreadVisible, threadHidden } from './chatSlice';
import { addReadMark } from './thread';
import { fetchMissedPage, getThread, receiveMessage, updateThread } from './threadQuery';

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

// The counts are not refetched for each message of the thread on screen, but once when it closes.
startAppListening({
  actionCreator: threadHidden,
  effect: (_action, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Chat', 'Notification']));
  },
});
