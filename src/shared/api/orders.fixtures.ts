import type { CapRaise, Order, OrderItem, PublicUser } from '@/shared/api';

const CREATED_AT = '2026-03-04T08:00:00Z';

export function buildPublicUser(overrides: Partial<PublicUser> = {}): PublicUser {
  return {
    id: 'shopper-1',
    name: 'Mutale B.',
    photoUrl: null,
    verified: true,
    ratingAvg: 4.9,
    ratingCount: 96,
    completedJobCount: 128,
    ...overrides,
  };
}

export function buildOrderItem(overrides: Partial<OrderItem> = {}): OrderItem {
  return {
    id: 'item-1',
    name: '500 g kapenta',
    quantity: 1,
    status: 'pending',
    photoUrl: null,
    priceNgwee: null,
    productId: null,
    substituteName: null,
    substitutePhotoUrl: null,
    substituteProposedAt: null,
    substituteDeadlineAt: null,
    ...overrides,
  };
}

export function buildCapRaise(overrides: Partial<CapRaise> = {}): CapRaise {
  return {
    id: 'cap-raise-1',
    status: 'open',
    newCapNgwee: 46_000,
    increaseNgwee: 6000,
    dueNgwee: 6000,
    note: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** A posted request with a K400 cap and a K45 fee, as its customer sees it. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const items = overrides.items ?? [buildOrderItem()];
  return {
    id: 'order-1',
    reference: '4F7K2',
    revision: 1,
    type: 'request',
    status: 'posted',
    store: null,
    storeType: 'market',
    preferredStore: null,
    neighbourhood: 'Kabwata',
    parties: ['customer'],
    allowedActions: [],
    customerName: 'Chanda M.',
    customer: buildPublicUser({ id: 'customer-1', name: 'Chanda M.', verified: false }),
    vendor: null,
    shopper: null,
    courier: null,
    items,
    itemCount: items.length,
    previewItems: items.slice(0, 3),
    capRaises: [],
    receipts: [],
    events: [],
    walletEntries: [],
    payment: null,
    budgetCapNgwee: 40_000,
    subtotalNgwee: 0,
    feeNgwee: 4500,
    totalNgwee: 44_500,
    dueNgwee: 0,
    refundNgwee: 0,
    earningNgwee: null,
    deliveryEarningNgwee: null,
    commissionNgwee: null,
    destination: { address: 'Plot 1234, opposite the clinic', lat: -15.435, lng: 28.3087 },
    pickup: null,
    position: null,
    deliveryCode: null,
    isDeliveryCodeLocked: false,
    isCallAllowed: false,
    customerPhone: null,
    handoverPhotoUrl: null,
    closeReason: null,
    closeNote: null,
    createdAt: CREATED_AT,
    paidAt: CREATED_AT,
    deadlineAt: null,
    offeredAt: null,
    overdueAt: null,
    abandonedAt: null,
    isSettledAsDelivered: false,
    closedAt: null,
    ...overrides,
  };
}
