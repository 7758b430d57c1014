import { isFulfilled, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import {
  api,
  createPagedQuery,
  evictQueries,
  excludeFromOfflineCache,
  type Order,
  type SubstituteAnswer,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction } from '@/shared/outbox';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import { submittedRequestPaid } from '@/shared/redux/requestDraftSlice';
import type { AppThunk, RootState, StoreApi } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';

import type { CacheTag } from './tagTypes';

export type OrderStatus = Order['status'];

const IN_TRANSIT_STATUSES: OrderStatus[] = ['delivering', 'handed_over', 'picked_up'];

/** Returns true if `order` is paid and has not closed. */
export function isOrderActive(order: Pick<Order, 'status' | 'closedAt'>): boolean {
  return order.status !== 'draft' && order.closedAt === null;
}

export function isBeingShopped({ status }: Pick<Order, 'status'>): boolean {
  return status === 'shopping' || status === 'receipt_uploaded';
}

export function isInTransit(order: Pick<Order, 'status'>): boolean {
  return IN_TRANSIT_STATUSES.includes(order.status);
}

export function getOrderTag(orderId: string): CacheTag {
  return { type: 'Order', id: orderId };
}

/** Responses can arrive out of order on a slow connection. */
function pickNewerOrder(cachedOrder: Order, receivedOrder: Order): Order {
  return receivedOrder.revision < cachedOrder.revision ? cachedOrder : receivedOrder;
}

api.enhanceEndpoints({
  endpoints: {
    getOrder: {
      providesTags: (_order, _error, { orderId }) => [getOrderTag(orderId)],
      merge: pickNewerOrder,
    },
    listOrders: { providesTags: ['OrderList'] },
  },
});

excludeFromOfflineCache(api.endpoints.quoteRequest, api.endpoints.getShopperAvailability);

export const orderPages = createPagedQuery(api.endpoints.listOrders, () => ['OrderList']);

export function selectCachedOrder(state: RootState, orderId: string): Order | undefined {
  return api.endpoints.getOrder.select({ orderId })(state).data;
}

export function cacheOrder(order: Order): AppThunk {
  return (dispatch, getState) => {
    const arg = { orderId: order.id };
    if (selectCachedOrder(getState(), order.id)) {
      dispatch(api.util.updateQueryData('getOrder', arg, cached => pickNewerOrder(cached, order)));
    } else {
      dispatch(api.util.upsertQueryEntries([{ endpointName: 'getOrder', arg, value: order }]));
    }
  };
}

/** The `updateCache` of an outbox action whose response is an order. */
export function cacheOrderResponse(order: Order, _payload: unknown, { dispatch }: StoreApi): void {
  dispatch(cacheOrder(order));
}

/** Erases everything cached under the order's tag, for a user who is no longer a party. */
export function evictOrder(orderId: string): AppThunk {
  return dispatch => {
    dispatch(evictQueries([getOrderTag(orderId)]));
    dispatch(api.util.invalidateTags(['OrderList']));
  };
}

function isOrderActionResponse(action: UnknownAction): action is PayloadAction<Order> {
  const { payload, meta } = action as {
    payload?: Partial<Order>;
    meta?: { arg?: { type?: string } };
  };
  return isFulfilled(action) && meta?.arg?.type === 'mutation' && !!payload?.allowedActions;
}

startAppListening({
  predicate: isOrderActionResponse,
  effect: ({ payload: order }, { dispatch, getState }) => {
    if (getState().session.token !== null) {
      dispatch(cacheOrder(order));
      dispatch(api.util.invalidateTags(['OrderList']));
    }
  },
});

startAppListening({
  predicate: (_action, state) => {
    const { submission } = state.requestDraft;
    return submission !== null && Boolean(selectCachedOrder(state, submission.orderId)?.paidAt);
  },
  effect: (_action, { dispatch }) => {
    dispatch(submittedRequestPaid());
  },
});

onSocketEvent('order:updated', ({ orderId }, { dispatch }) =>
  dispatch(api.util.invalidateTags([getOrderTag(orderId), 'OrderList'])),
);

// The status alone is not written to the cache, because `allowedActions` depends on it.
onSocketEvent('status:changed', ({ orderId, status }, { dispatch, getState }) => {
  if (selectCachedOrder(getState(), orderId)?.status !== status) {
    dispatch(api.util.invalidateTags([getOrderTag(orderId)]));
  }
});

onSocketEvent('order:removed', ({ orderId }, { dispatch }) => dispatch(evictOrder(orderId)));

export const answerSubstituteAction = defineOutboxAction({
  type: 'orders/answerSubstitute',
  endpoint: api.endpoints.answerSubstitute,
  getQueueKey: (answer: SubstituteAnswer & { orderId: string; itemId: string }) => answer.orderId,
  buildArgument: ({ orderId, itemId, ...body }) => ({ orderId, itemId, body }),
  describe: ({ isApproved }) =>
    i18n.t(isApproved ? 'orders:outbox.approveSubstitute' : 'orders:outbox.declineSubstitute'),
  updateCache: cacheOrderResponse,
});

export const declineCapRaiseAction = defineOutboxAction({
  type: 'orders/declineCapRaise',
  endpoint: api.endpoints.declineCapRaise,
  getQueueKey: (target: { orderId: string; capRaiseId: string }) => target.orderId,
  buildArgument: target => target,
  describe: () => i18n.t('orders:outbox.declineCapRaise'),
  updateCache: cacheOrderResponse,
});

export const setCallPermissionAction = defineOutboxAction({
  type: 'orders/setCallPermission',
  endpoint: api.endpoints.setCallPermission,
  getQueueKey: (permission: { orderId: string; isCallAllowed: boolean }) => permission.orderId,
  buildArgument: ({ orderId, ...body }) => ({ orderId, body }),
  describe: ({ isCallAllowed }) =>
    i18n.t(isCallAllowed ? 'orders:outbox.allowCalls' : 'orders:outbox.stopCalls'),
  updateCache: cacheOrderResponse,
});
