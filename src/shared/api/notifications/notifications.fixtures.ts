import { fakeApi } from '@testing';

import type { Notification } from '@/shared/api';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    type: 'order_on_the_way',
    role: 'customer',
    payload: { orderId: 'order-1', orderReference: '4F7K2' },
    read: false,
    isMuted: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function stubNotifications(items: Notification[]): void {
  const unread = items.filter(({ read }) => !read);
  fakeApi.stub('GET /notifications', { items, nextCursor: null });
  fakeApi.stub('GET /notifications/unread', { items: unread, unreadCount: unread.length });
  fakeApi.stub('POST /notifications/read', null);
}
