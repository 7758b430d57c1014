import { api, type NewDispute } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction } from '@/shared/outbox';
import { onSocketEvent } from '@/shared/socket';

api.enhanceEndpoints({
  endpoints: {
    getDisputeState: { providesTags: ['Dispute'] },
    openDispute: { invalidatesTags: ['Dispute'] },
  },
});

/** A queue of its own, so that a slow photo upload does not hold up the order's delivery. */
export function getDisputeQueueKey(orderId: string): string {
  return `dispute:${orderId}`;
}

export const openDisputeAction = defineOutboxAction({
  type: 'disputes/open',
  endpoint: api.endpoints.openDispute,
  getQueueKey: (report: Omit<NewDispute, 'photoId'> & { orderId: string }) =>
    getDisputeQueueKey(report.orderId),
  buildArgument: ({ orderId, reason, description }, { media }) => ({
    orderId,
    body: { reason, description, photoId: media[0]?.id },
  }),
  describe: () => i18n.t('account:problem.report'),
});

onSocketEvent('dispute:updated', (_event, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Dispute'])),
);
