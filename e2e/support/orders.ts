import { expect } from '@playwright/test';

import type { Order, Point, ShoppingRequest } from '@/shared/api/generated';

import { createAccount, type Account } from './accounts';
import type { TestServer } from './TestServer';

const METERS_PER_DEGREE = 111_195;

export const DELIVERY_PIN: Point = { lat: -15.435, lng: 28.3087 };

/** A K400 cap and a K45 fee. The shopper earns K36. */
export const SAMPLE_REQUEST: ShoppingRequest = {
  storeType: 'market',
  items: [
    '2 heaps of tomatoes',
    '1 kg onions',
    '500 g kapenta',
    '3 bundles of chibwabwa',
    '1 tray of eggs',
  ],
  budgetCapNgwee: 40_000,
  address: 'Plot 1234, Chilimbulu Road, opposite the clinic',
  ...DELIVERY_PIN,
};
const SAMPLE_PRICES_NGWEE = [4000, 2500, 17_000, 1500, 9500];
const SAMPLE_RECEIPT_NGWEE = 34_500;

type EarnerRole = 'shopper' | 'courier';

interface EarnerOptions {
  role?: EarnerRole;
  name?: string;
  /** Also records location consent and goes online. Defaults to true. */
  isOnline?: boolean;
  position?: Point;
}

interface RequestParties {
  customer: Account;
  /** Needed from `accepted` on. */
  shopper?: Account;
  /** With a courier, the order is handed over instead of being delivered by the shopper. */
  courier?: Account;
}

/** Returns the position that is `distanceMeters` north of `DELIVERY_PIN`. */
export function buildPosition(distanceMeters: number): Point {
  return { lat: DELIVERY_PIN.lat + distanceMeters / METERS_PER_DEGREE, lng: DELIVERY_PIN.lng };
}

/** Creates an approved shopper or courier. */
export async function createEarner(
  server: TestServer,
  {
    role = 'shopper',
    name = role === 'shopper' ? 'Mutale Banda' : 'Joseph Tembo',
    isOnline = true,
    position = buildPosition(3000),
  }: EarnerOptions = {},
): Promise<Account> {
  const account = await createAccount(server, { name });
  await account.api.sendRequest('POST', '/dev/approvals', { role });
  if (isOnline) {
    await account.api.call('giveLocationConsent', {});
    await account.api.call('goOnline', { body: { role, ...position } });
  }
  return { ...account, user: await account.api.call('updateMe', { body: { lastRole: role } }) };
}

/** Pays a draft of either order type by mobile money, and waits for the charge to succeed. */
export async function payDraft(customer: Account, orderId: string): Promise<Order> {
  const getOrder = (): Promise<Order> => customer.api.call('getOrder', { orderId });
  await customer.api.call('payOrder', {
    orderId,
    body: { provider: 'airtel', phone: '0971234567' },
  });
  await expect.poll(async () => (await getOrder()).status).not.toBe('draft');
  return getOrder();
}

/** `sender` is the shopper or the vendor. */
export async function handOverOrder(
  sender: Account,
  courier: Account,
  orderId: string,
): Promise<Order> {
  const { courierCode } = await courier.api.call('getPresence');
  const photo = await sender.api.uploadImage('handover_photo');
  return sender.api.call('handOverOrder', {
    orderId,
    body: { courierCode: String(courierCode), photoId: photo.id },
  });
}

export async function deliverOrder(
  agent: Account,
  customer: Account,
  orderId: string,
): Promise<Order> {
  const { deliveryCode } = await customer.api.call('getOrder', { orderId });
  return agent.api.call('deliverOrder', { orderId, body: { code: String(deliveryCode) } });
}

async function finishShopping(shopper: Account, { id: orderId, items }: Order): Promise<Order> {
  for (const [index, item] of items.entries()) {
    if (item.status === 'pending') {
      const body = { status: 'found' as const, priceNgwee: SAMPLE_PRICES_NGWEE[index] };
      await shopper.api.call('markItem', { orderId, itemId: item.id, body });
    }
  }
  const photo = await shopper.api.uploadImage('receipt');
  return shopper.api.call('addReceipt', {
    orderId,
    body: { photoId: photo.id, amountNgwee: SAMPLE_RECEIPT_NGWEE },
  });
}

function runNextAction(
  order: Order,
  { customer, shopper, courier }: RequestParties,
): Promise<Order> {
  const orderId = order.id;
  if (order.status === 'draft') {
    return payDraft(customer, orderId);
  }
  if (shopper === undefined) {
    throw new Error(`Advancing a request from status=${order.status} requires parties.shopper`);
  }
  switch (order.status) {
    case 'posted':
      return shopper.api.call('acceptRequest', { orderId });
    case 'accepted':
      return shopper.api.call('startShopping', { orderId });
    case 'shopping':
      return finishShopping(shopper, order);
    case 'receipt_uploaded':
      return courier
        ? handOverOrder(shopper, courier, orderId)
        : shopper.api.call('startDelivery', { orderId });
    default:
      return deliverOrder(courier ?? shopper, customer, orderId);
  }
}

/** Drives a request forward to `status`. Resolves to the order as its customer sees it. */
export async function advanceRequest(
  orderId: string,
  status: Order['status'],
  parties: RequestParties,
): Promise<Order> {
  const order = await parties.customer.api.call('getOrder', { orderId });
  if (order.status === status) {
    return order;
  }
  if (status === 'cancelled' && order.status !== 'draft') {
    return parties.customer.api.call('cancelOrder', { orderId, body: {} });
  }
  await runNextAction(order, parties);
  return advanceRequest(orderId, status, parties);
}

/** Creates `SAMPLE_REQUEST` with `overrides` and drives it to `status`. Its receipt is K345. */
export async function arrangeRequest(
  status: Order['status'],
  parties: RequestParties,
  overrides: Partial<ShoppingRequest> = {},
): Promise<Order> {
  const body = { ...SAMPLE_REQUEST, ...overrides };
  const draft = await parties.customer.api.call('createRequest', { body });
  return advanceRequest(draft.id, status, parties);
}

export function buildWrongCode(deliveryCode: string | null): string {
  return deliveryCode === '1234' ? '4321' : '1234';
}
