import { useListUnreadThreadsQuery, type UnreadThread } from '@/shared/api';
import { isCoveredByMark, markMessagesReadAction } from '@/shared/api/chat/actions';

import { useOutboxEntries } from './useOutbox';
import { useCurrentRole } from './useSession';

/** Socket events keep the counts current, so a row that scrolls into view need not refetch them. */
const QUERY_OPTIONS = { refetchOnMountOrArgChange: 600 };

function useUnreadCount(isIncluded: (thread: UnreadThread) => boolean): number {
  const { data } = useListUnreadThreadsQuery(undefined, QUERY_OPTIONS);
  const queuedMarks = useOutboxEntries(markMessagesReadAction);
  return (data?.items ?? [])
    .filter(isIncluded)
    .filter(thread => !queuedMarks.some(({ payload }) => isCoveredByMark(thread, payload)))
    .reduce((sum, thread) => sum + thread.unreadCount, 0);
}

/** Returns the number of unread messages in one order's chat. */
export function useOrderUnreadCount(orderId: string): number {
  return useUnreadCount(thread => thread.orderId === orderId);
}

/** Returns the number of unread messages across the orders of the current role. */
export function useRoleUnreadCount(): number {
  const role = useCurrentRole();
  return useUnreadCount(thread => thread.role === role);
}
