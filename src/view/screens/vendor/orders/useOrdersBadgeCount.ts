import { useRoleUnreadCount } from '@/hooks/useUnreadMessages';
import { useGetVendorOrderCountsQuery } from '@/shared/api';

/** Counts what waits for the vendor: new orders and unread messages. */
export function useOrdersBadgeCount(): number {
  const { data: counts } = useGetVendorOrderCountsQuery();
  return useRoleUnreadCount() + (counts?.new ?? 0);
}
