import { api, createPagedQuery, type ListVendorOrdersApiArg, type Order } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction } from '@/shared/outbox';
import type { StoreApi } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';

import { cacheOrder } from './orders';

export type OrderStage = ListVendorOrdersApiArg['stage'];

export const OPEN_STAGES = ['new', 'preparing', 'ready'] as const;

interface OrderTarget {
  orderId: string;
  reference: string;
}

api.enhanceEndpoints({
  endpoints: {
    getVendorOrderCounts: { providesTags: ['OrderList'] },
    getSalesReport: { providesTags: ['OrderList', 'Review'] },
  },
});

export const vendorOrderPages = createPagedQuery(api.endpoints.listVendorOrders, () => [
  'OrderList',
]);

onSocketEvent('notification:new', ({ type }, { dispatch }) => {
  if (type === 'review_received') {
    dispatch(api.util.invalidateTags(['Review']));
  }
});

/** Also updates the order's row, whose button would otherwise revert until the list refetches. */
function cachePreparedOrder(order: Order, _target: unknown, { dispatch }: StoreApi): void {
  dispatch(cacheOrder(order));
  dispatch(
    vendorOrderPages.updatePages({ stage: 'preparing' }, pages => {
      for (const page of pages) {
        page.items = page.items.map(row => (row.id === order.id ? order : row));
      }
    }),
  );
}

export const startPreparingAction = defineOutboxAction({
  type: 'vendor/startPreparing',
  endpoint: api.endpoints.startPreparing,
  getQueueKey: ({ orderId }: OrderTarget) => orderId,
  buildArgument: ({ orderId }) => ({ orderId }),
  describe: ({ reference }) => i18n.t('vendor:outbox.startPreparing', { reference }),
  updateCache: cachePreparedOrder,
});

export const markReadyAction = defineOutboxAction({
  type: 'vendor/markReady',
  endpoint: api.endpoints.markReady,
  getQueueKey: ({ orderId }: OrderTarget) => orderId,
  buildArgument: ({ orderId }) => ({ orderId }),
  describe: ({ reference }) => i18n.t('vendor:outbox.markReady', { reference }),
  updateCache: cachePreparedOrder,
});
