import { current } from '@reduxjs/toolkit';

import { api, type ListMessagesApiArg, type Message, type MessagePage } from '@/shared/api';
import type { AppThunk, RootState } from '@/shared/redux/types';

import type { ApiResult } from '../core/apiError';
import { truncateInOfflineCache } from '../core/cacheStorage';
import { sendRequest, type ApiRequest } from '../core/sendRequest';
import { getOrderTag } from '../orders';
import { addMessages, createThread, mergeThreads, trimThread, type Thread } from './thread';

const MAX_PAGE_SIZE = 50;

function buildPageRequest({ orderId, ...params }: ListMessagesApiArg): ApiRequest {
  return { url: `/orders/${orderId}/messages`, params };
}

const threadApi = api.injectEndpoints({
  // Fast Refresh evaluates this module again.
  overrideExisting: true,
  endpoints: build => ({
    /** Fetches the newest page of an order's chat at first, and afterwards what follows it. */
    getThread: build.query<Thread, string>({
      async queryFn(orderId, { getState }, _options, baseQuery): Promise<ApiResult<Thread>> {
        const thread = selectThread(getState() as RootState, orderId);
        const range = thread && { after: thread.syncedSequence, limit: MAX_PAGE_SIZE };
        const { data, error } = await baseQuery(buildPageRequest({ orderId, ...range }));
        return error ? { error } : { data: createThread(data as MessagePage) };
      },
      merge: (draft, fetched) => mergeThreads(current(draft), fetched),
      providesTags: (_thread, _error, orderId) => [getOrderTag(orderId)],
    }),
  }),
});

export const { getThread } = threadApi.endpoints;

truncateInOfflineCache(getThread, trimThread);

export function selectThread(state: RootState, orderId: string): Thread | undefined {
  return getThread.select(orderId)(state).data;
}

/** Does nothing unless the thread is cached. */
export function updateThread(orderId: string, update: (thread: Thread) => Thread): AppThunk {
  return dispatch => {
    dispatch(threadApi.util.updateQueryData('getThread', orderId, draft => update(current(draft))));
  };
}

function waitForThreadQuery(orderId: string): AppThunk<Promise<unknown>> {
  return async dispatch => dispatch(threadApi.util.getRunningQueryThunk('getThread', orderId));
}

/** Fetches one more page if the thread is behind the server. */
export function fetchMissedPage(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(waitForThreadQuery(orderId));
    const thread = selectThread(getState(), orderId);
    if (thread && thread.syncedSequence < thread.lastSequence) {
      await dispatch(getThread.initiate(orderId, { forceRefetch: true, subscribe: false }));
    }
  };
}

/** Adds a message from the socket or from the response to a send, and fills any gap before it. */
export function receiveMessage(message: Message): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { orderId } = message;
    if (selectThread(getState(), orderId) === undefined) {
      // The first page may be in flight, and may predate the message.
      await dispatch(waitForThreadQuery(orderId));
    }
    dispatch(updateThread(orderId, thread => addMessages(thread, [message])));
    await dispatch(fetchMissedPage(orderId));
  };
}

export function fetchOlderPage(
  orderId: string,
  cursor: number,
): AppThunk<Promise<ApiResult<MessagePage>>> {
  return async (dispatch, getState) => {
    const request = buildPageRequest({ orderId, cursor, limit: MAX_PAGE_SIZE });
    const result = await dispatch(sendRequest<MessagePage>(request));
    // The page would leave a gap in a thread that was trimmed meanwhile.
    if (result.data && selectThread(getState(), orderId)?.messages[0]?.sequence === cursor) {
      dispatch(updateThread(orderId, thread => addMessages(thread, result.data.items)));
    }
    return result;
  };
}
