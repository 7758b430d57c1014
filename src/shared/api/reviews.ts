import { api, createPagedQuery, type NewReview } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction } from '@/shared/outbox';

import { getOrderTag } from './orders';

api.enhanceEndpoints({
  endpoints: {
    getReviewState: {
      providesTags: (_state, _error, { orderId }) => ['Review', getOrderTag(orderId)],
    },
    listReviews: { providesTags: ['Review'] },
    createReview: { invalidatesTags: ['Review', 'Store', 'Order'] },
  },
});

export const reviewPages = createPagedQuery(api.endpoints.listReviews, () => ['Review']);

export const createReviewAction = defineOutboxAction({
  type: 'reviews/create',
  endpoint: api.endpoints.createReview,
  getQueueKey: (review: NewReview & { orderId: string; targetName: string }) => review.orderId,
  buildArgument: ({ orderId, stars, text }) => ({ orderId, body: { stars, text } }),
  describe: ({ targetName }) => i18n.t('reviews:outbox', { name: targetName }),
});
