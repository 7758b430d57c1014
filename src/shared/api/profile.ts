import { api } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction } from '@/shared/outbox';

api.enhanceEndpoints({
  endpoints: {
    getDeletionState: { providesTags: ['Deletion', 'Dispute', 'OrderList', 'Wallet'] },
    requestDeletion: { invalidatesTags: ['Deletion', 'OrderList', 'Presence', 'Store'] },
    cancelDeletion: { invalidatesTags: ['Deletion'] },
    confirmClosingPayout: { invalidatesTags: ['Deletion', 'Wallet'] },
  },
});

/** Saves `name` if it is given, and replaces the photo if one is enqueued with it. */
export const saveProfileAction = defineOutboxAction({
  type: 'profile/save',
  endpoint: api.endpoints.updateMe,
  getQueueKey: () => 'profile',
  buildArgument: (profile: { name?: string; isPhotoRemoved: boolean }, { media }) => ({
    body: { name: profile.name, photoId: profile.isPhotoRemoved ? null : media[0]?.id },
  }),
  describe: () => i18n.t('account:editor.outbox'),
});
