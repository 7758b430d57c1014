import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useCurrentUser } from '@/hooks/useSession';
import { enqueueReadMark } from '@/shared/api/chat/actions';
import { threadHidden, threadShown } from '@/shared/api/chat/chatSlice';
import { getReadSequence, trimThread, type Thread } from '@/shared/api/chat/thread';
import { getThread, updateThread } from '@/shared/api/chat/threadQuery';
import { useAppDispatch } from '@/shared/redux';

/** Covers a network that blocks sockets, and a lost event that no later message would reveal. */
const POLL_INTERVAL_MS = 30_000;

interface ThreadState {
  thread: Thread | undefined;
  error: unknown;
  refetch: () => unknown;
}

function findLastUnreadSequence(thread: Thread, userId: string | undefined): number | undefined {
  const readSequence = getReadSequence(thread, userId);
  return thread.messages
    .filter(({ sequence }) => readSequence < sequence && sequence <= thread.syncedSequence)
    .filter(({ senderId }) => senderId !== userId)
    .at(-1)?.sequence;
}

/** Keeps an order's thread current, and marks it read while it is on screen. */
export function useThread(orderId: string): ThreadState {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser()?.id;
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const { thread, error, refetch } = getThread.useQuery(orderId, {
    pollingInterval: isVisible ? POLL_INTERVAL_MS : 0,
    selectFromResult: result => ({ thread: result.currentData, error: result.error }),
  });
  const unreadSequence = thread && findLastUnreadSequence(thread, userId);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    dispatch(threadShown(orderId));
    return () => {
      dispatch(threadHidden(orderId));
    };
  }, [dispatch, isVisible, orderId]);

  useEffect(() => {
    if (isVisible && unreadSequence !== undefined) {
      dispatch(enqueueReadMark({ orderId, sequence: unreadSequence }));
    }
  }, [dispatch, isVisible, orderId, unreadSequence]);

  useEffect(() => () => dispatch(updateThread(orderId, trimThread)), [dispatch, orderId]);

  return { thread, error, refetch };
}
