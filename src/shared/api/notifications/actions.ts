import { api, createPagedQuery } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction } from '@/shared/outbox';

import { listCategoryTypes, type Category } from './categories';

const QUEUE_KEY = 'notifications';

api.enhanceEndpoints({
  endpoints: {
    listUnreadNotifications: { providesTags: ['Notification'] },
    markNotificationsRead: { invalidatesTags: ['Notification'] },
    markAllNotificationsRead: { invalidatesTags: ['Notification'] },
  },
});

export const notificationPages = createPagedQuery(api.endpoints.listNotifications, () => [
  'Notification',
]);

export const markNotificationsReadAction = defineOutboxAction({
  type: 'notifications/markRead',
  endpoint: api.endpoints.markNotificationsRead,
  getQueueKey: () => QUEUE_KEY,
  buildArgument: (ids: string[]) => ({ body: { ids } }),
  describe: ids => i18n.t('notifications:outbox.markRead', { count: ids.length }),
});

export const markAllNotificationsReadAction = defineOutboxAction({
  type: 'notifications/markAllRead',
  endpoint: api.endpoints.markAllNotificationsRead,
  getQueueKey: () => QUEUE_KEY,
  buildArgument: (newestCreatedAt: string) => ({ body: { newestCreatedAt } }),
  describe: () => i18n.t('notifications:outbox.markAllRead'),
});

export const muteCategoryAction = defineOutboxAction({
  type: 'notifications/muteCategory',
  endpoint: api.endpoints.updateNotificationSettings,
  getQueueKey: () => QUEUE_KEY,
  buildArgument: ({ category, isMuted }: { category: Category; isMuted: boolean }) => ({
    body: { types: listCategoryTypes(category), isMuted },
  }),
  describe: ({ category, isMuted }) =>
    i18n.t(isMuted ? 'notifications:outbox.mute' : 'notifications:outbox.unmute', {
      category: i18n.t(`notifications:categories.${category}.title`),
    }),
  updateCache: (settings, _payload, { dispatch }) =>
    dispatch(api.util.updateQueryData('getNotificationSettings', undefined, () => settings)),
});
