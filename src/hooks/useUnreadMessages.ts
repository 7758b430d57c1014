import { useListUnreadThreadsQuery } from '@/shared/api';

import { useCurrentRole } from './useSession';

const QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

/** Returns the number of unread messages in one order's chat. */
export function useOrderUnreadCount(orderId: string): number {
  const { data } = useListUnreadThreadsQuery(undefined, QUERY_OPTIONS);
  return data?.items.find(thread => thread.orderId === orderId)?.unreadCount ?? 0;
}

/** Returns the number of unread messages across the orders of the current role. */
export function useRoleUnreadCount(): number {
  const role = useCurrentRole();
  const { data } = useListUnreadThreadsQuery(undefined, QUERY_OPTIONS);
  return (data?.items ?? [])
    .filter(thread => thread.role === role)
    .reduce((sum, thread) => sum + thread.unreadCount, 0);
}
