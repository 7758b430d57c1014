import type { CartLine, Order } from '@/shared/api/generated';

import { createAccount, type Account } from './accounts';
import { createProduct, type Vendor } from './catalogue';
import { deliverOrder, DELIVERY_PIN, handOverOrder, payDraft, SAMPLE_REQUEST } from './orders';
import type { TestServer } from './TestServer';

interface CatalogueParties {
  customer: Account;
  vendor: Vendor;
  /** An online courier. Without one, the vendor delivers. */
  courier?: Account;
}

/** Creates a customer whose saved address, "Home", is at `DELIVERY_PIN`. */
export async function createCustomerWithAddress(
  server: TestServer,
  name?: string,
): Promise<Account> {
  const customer = await createAccount(server, { name });
  await customer.api.call('saveAddress', {
    addressId: 'home',
    body: { label: 'Home', address: SAMPLE_REQUEST.address, ...DELIVERY_PIN },
  });
  return customer;
}

function runNextAction(
  { id: orderId, status }: Order,
  targetStatus: Order['status'],
  { customer, vendor, courier }: CatalogueParties,
): Promise<Order> {
  if (status === 'draft') {
    return payDraft(customer, orderId);
  }
  if (targetStatus === 'rejected') {
    return vendor.api.call('rejectOrder', { orderId, body: { reason: 'Out of stock' } });
  }
  if (targetStatus === 'cancelled') {
    return customer.api.call('cancelOrder', { orderId, body: {} });
  }
  switch (status) {
    case 'placed':
      return vendor.api.call('acceptOrder', { orderId });
    case 'accepted':
      return vendor.api.call('startPreparing', { orderId });
    case 'preparing':
      return vendor.api.call('markReady', { orderId });
    case 'ready':
      return courier
        ? handOverOrder(vendor, courier, orderId)
        : vendor.api.call('startDelivery', { orderId });
    default:
      return deliverOrder(courier ?? vendor, customer, orderId);
  }
}

/** Drives a catalogue order forward to `status`. Resolves to the order as its customer sees it. */
export async function advanceCatalogueOrder(
  orderId: string,
  status: Order['status'],
  parties: CatalogueParties,
): Promise<Order> {
  let order = await parties.customer.api.call('getOrder', { orderId });
  while (order.status !== status) {
    await runNextAction(order, status, parties);
    order = await parties.customer.api.call('getOrder', { orderId });
  }
  return order;
}

/** Without `lines`, the order is 2 units of a new K50 product: K100 and a K24 fee. */
export async function arrangeCatalogueOrder(
  status: Order['status'],
  parties: CatalogueParties,
  lines?: CartLine[],
): Promise<Order> {
  const { customer, vendor } = parties;
  const cart = {
    storeId: vendor.storeId,
    lines: lines ?? [{ productId: (await createProduct(vendor)).id, quantity: 2 }],
    ...DELIVERY_PIN,
  };
  const { totalNgwee } = await customer.api.call('quoteCart', { body: cart });
  const draft = await customer.api.call('createOrder', {
    body: { ...cart, address: SAMPLE_REQUEST.address, expectedTotalNgwee: totalNgwee },
  });
  return advanceCatalogueOrder(draft.id, status, parties);
}
