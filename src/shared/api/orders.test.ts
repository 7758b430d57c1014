import { waitFor } from '@testing-library/react-native';

import { api } from '@/shared/api';
import { fakeApi, fakeSocket, startTestStore } from '@testing';

import { cacheOrder, selectCachedOrder } from './orders';
import { buildOrder } from './orders.fixtures';

const ORDER_ID = 'order-1';

async function startWithOrder(order = buildOrder()) {
  fakeApi.stub('GET /orders/:id', order);
  const { store } = await startTestStore();
  const query = store.dispatch(api.endpoints.getOrder.initiate({ orderId: ORDER_ID }));
  await query;
  return { store, query, getStatus: () => selectCachedOrder(store.getState(), ORDER_ID)?.status };
}

test('writes the response of an action to the order cache', async () => {
  const { store, getStatus } = await startWithOrder();
  fakeApi.stub('POST /orders/:id/cancel', buildOrder({ status: 'cancelled', revision: 2 }));

  await store.dispatch(api.endpoints.cancelOrder.initiate({ orderId: ORDER_ID, body: {} }));

  expect(getStatus()).toBe('cancelled');
});

test('discards an action response that is older than the cached order', async () => {
  const { store, getStatus } = await startWithOrder(buildOrder({ revision: 3 }));

  store.dispatch(cacheOrder(buildOrder({ status: 'draft', revision: 2 })));

  expect(getStatus()).toBe('posted');
});

test('discards a query response that is older than the cached order', async () => {
  const { store, query, getStatus } = await startWithOrder();
  store.dispatch(cacheOrder(buildOrder({ status: 'accepted', revision: 2 })));

  await query.refetch();

  expect(getStatus()).toBe('accepted');
});

test('refetches an order on order:updated', async () => {
  const { getStatus } = await startWithOrder();
  fakeApi.stub('GET /orders/:id', buildOrder({ status: 'accepted', revision: 2 }));

  fakeSocket.emitToApp('order:updated', { orderId: ORDER_ID });

  await waitFor(() => expect(getStatus()).toBe('accepted'));
});

test('erases an order on order:removed', async () => {
  const { getStatus } = await startWithOrder();

  fakeSocket.emitToApp('order:removed', { orderId: ORDER_ID });

  expect(getStatus()).toBeUndefined();
});
