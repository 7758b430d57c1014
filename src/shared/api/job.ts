import {
  api,
  type ItemMark,
  type NewCapRaise,
  type Order,
  type SubstituteProposal,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction, type OutboxAction } from '@/shared/outbox';
import type { StoreApi } from '@/shared/redux/types';
import { formatKwacha } from '@/shared/utils';

import type { MutationEndpoint } from './core/mutation';
import { cacheOrderResponse, evictOrder } from './orders';

interface OrderTarget {
  orderId: string;
}

interface ItemTarget extends OrderTarget {
  itemId: string;
  /** Names the entry in the outbox. */
  itemName: string;
}

export interface ReasonPayload extends OrderTarget {
  body: { reason: string };
}

function evictReleasedJob(_result: unknown, { orderId }: OrderTarget, store: StoreApi): void {
  store.dispatch(evictOrder(orderId));
}

function defineBodilessAction(
  name: 'startDelivery' | 'offerToCouriers' | 'withdrawCourierOffer' | 'reportNothingAvailable',
): OutboxAction<OrderTarget> {
  const endpoint: MutationEndpoint<OrderTarget, Order> = api.endpoints[name];
  return defineOutboxAction({
    type: `job/${name}`,
    endpoint,
    getQueueKey: (target: OrderTarget) => target.orderId,
    buildArgument: target => target,
    describe: () => i18n.t(`job:outbox.${name}`),
    updateCache: cacheOrderResponse,
  });
}

export const startDeliveryAction = defineBodilessAction('startDelivery');
export const offerToCouriersAction = defineBodilessAction('offerToCouriers');
export const withdrawCourierOfferAction = defineBodilessAction('withdrawCourierOffer');
export const reportNothingAvailableAction = defineBodilessAction('reportNothingAvailable');

export const markItemAction = defineOutboxAction({
  type: 'job/markItem',
  endpoint: api.endpoints.markItem,
  getQueueKey: (payload: ItemTarget & { mark: ItemMark }) => payload.orderId,
  buildArgument: ({ orderId, itemId, mark }) => ({ orderId, itemId, body: mark }),
  describe: ({ itemName, mark }) => i18n.t(`job:outbox.mark.${mark.status}`, { name: itemName }),
  updateCache: cacheOrderResponse,
});

export const proposeSubstituteAction = defineOutboxAction({
  type: 'job/proposeSubstitute',
  endpoint: api.endpoints.proposeSubstitute,
  getQueueKey: (payload: ItemTarget & { proposal: Omit<SubstituteProposal, 'photoId'> }) =>
    payload.orderId,
  buildArgument: ({ orderId, itemId, proposal }, { media }) => ({
    orderId,
    itemId,
    body: { ...proposal, photoId: media[0]?.id },
  }),
  describe: ({ itemName }) => i18n.t('job:outbox.proposeSubstitute', { name: itemName }),
  updateCache: cacheOrderResponse,
});

export const addReceiptAction = defineOutboxAction({
  type: 'job/addReceipt',
  endpoint: api.endpoints.addReceipt,
  getQueueKey: (payload: OrderTarget & { amountNgwee: number; isDeclared: boolean }) =>
    payload.orderId,
  buildArgument: ({ orderId, ...receipt }, { media }) => ({
    orderId,
    body: { ...receipt, photoId: media[0]!.id },
  }),
  describe: ({ amountNgwee }) =>
    i18n.t('job:outbox.addReceipt', { amount: formatKwacha(amountNgwee) }),
  updateCache: cacheOrderResponse,
});

export const removeReceiptAction = defineOutboxAction({
  type: 'job/removeReceipt',
  endpoint: api.endpoints.removeReceipt,
  getQueueKey: (target: OrderTarget & { receiptId: string }) => target.orderId,
  buildArgument: target => target,
  describe: () => i18n.t('job:outbox.removeReceipt'),
  updateCache: cacheOrderResponse,
});

export const requestCapRaiseAction = defineOutboxAction({
  type: 'job/requestCapRaise',
  endpoint: api.endpoints.requestCapRaise,
  getQueueKey: (payload: OrderTarget & { body: NewCapRaise }) => payload.orderId,
  buildArgument: payload => payload,
  describe: ({ body }) =>
    i18n.t('job:outbox.requestCapRaise', { amount: formatKwacha(body.newCapNgwee) }),
  updateCache: cacheOrderResponse,
});

export const withdrawCapRaiseAction = defineOutboxAction({
  type: 'job/withdrawCapRaise',
  endpoint: api.endpoints.withdrawCapRaise,
  getQueueKey: (target: OrderTarget & { capRaiseId: string }) => target.orderId,
  buildArgument: target => target,
  describe: () => i18n.t('job:outbox.withdrawCapRaise'),
  updateCache: cacheOrderResponse,
});

export const abandonJobAction = defineOutboxAction({
  type: 'job/abandonJob',
  endpoint: api.endpoints.abandonJob,
  getQueueKey: (payload: ReasonPayload) => payload.orderId,
  buildArgument: payload => payload,
  describe: () => i18n.t('job:outbox.abandonJob'),
  updateCache: cacheOrderResponse,
});

export const releaseJobAction = defineOutboxAction({
  type: 'job/releaseJob',
  endpoint: api.endpoints.releaseJob,
  getQueueKey: (payload: ReasonPayload) => payload.orderId,
  buildArgument: payload => payload,
  describe: () => i18n.t('job:outbox.releaseJob'),
  updateCache: evictReleasedJob,
});

export const releaseDeliveryAction = defineOutboxAction({
  type: 'job/releaseDelivery',
  endpoint: api.endpoints.releaseDelivery,
  getQueueKey: (payload: ReasonPayload) => payload.orderId,
  buildArgument: payload => payload,
  describe: () => i18n.t('job:outbox.releaseJob'),
  updateCache: evictReleasedJob,
});
