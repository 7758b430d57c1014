import { useMemo } from 'react';

import { useOutboxEntries } from '@/hooks/useOutbox';
import { useListUnreadNotificationsQuery, type Notification } from '@/shared/api';
import {
  markAllNotificationsReadAction,
  markNotificationsReadAction,
} from '@/shared/api/notifications/actions';

interface UnreadNotifications {
  /** The newest page of them. */
  items: Notification[];
  unreadCount: number;
  isUnread: (notification: Notification) => boolean;
}

/** Returns the unread notifications, less those whose read mark is still in the outbox. */
export function useUnreadNotifications(): UnreadNotifications {
  const { data } = useListUnreadNotificationsQuery();
  const marks = useOutboxEntries(markNotificationsReadAction);
  const cutoff = useOutboxEntries(markAllNotificationsReadAction).at(-1)?.payload;

  return useMemo(() => {
    const markedIds = new Set(marks.flatMap(({ payload }) => payload));
    const isUnread = ({ id, read, createdAt }: Notification): boolean =>
      !read && !markedIds.has(id) && !(cutoff && Date.parse(createdAt) <= Date.parse(cutoff));
    const items = data?.items.filter(isUnread) ?? [];
    const olderCount = data && !cutoff ? data.unreadCount - data.items.length : 0;
    return { items, unreadCount: items.length + olderCount, isUnread };
  }, [cutoff, data, marks]);
}
