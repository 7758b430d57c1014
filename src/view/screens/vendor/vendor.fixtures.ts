import { buildUser, fakeApi } from '@testing';

import type { Order, VendorProduct, VendorProductPage, VendorStore } from '@/shared/api';
import { buildOrder, buildOrderItem } from '@/shared/api/orders.fixtures';

export const VENDOR_USER = buildUser({ lastRole: 'vendor', roles: ['vendor'] });

export function buildVendorStore(overrides: Partial<VendorStore> = {}): VendorStore {
  return {
    id: 'store-1',
    name: 'Kabwata Fresh',
    category: 'fresh_produce',
    status: 'active',
    logoUrl: null,
    lat: -15.4375,
    lng: 28.3137,
    hours: null,
    openingStatus: { isOpen: true, opensAt: null, closesAt: null },
    ...overrides,
  };
}

export function stubOwnStore(store: VendorStore | null = buildVendorStore()): void {
  fakeApi.stub('GET /vendor/store', { store });
}

export function buildVendorProduct(overrides: Partial<VendorProduct> = {}): VendorProduct {
  return {
    id: 'product-1',
    name: 'Tomatoes',
    description: '',
    photoIds: ['photo-1', 'photo-2'],
    photoUrls: ['/media/photo-1', '/media/photo-2'],
    priceNgwee: 5000,
    stock: 10,
    commissionPct: 0,
    hidden: false,
    blockReason: null,
    lastEditId: null,
    ...overrides,
  };
}

export function buildInventoryPage(items: VendorProduct[]): VendorProductPage {
  const counts = { all: items.length, lowStock: 0, soldOut: 0, hidden: 0 };
  return { items, counts, lowStockThreshold: 5, nextCursor: null };
}

/** A placed order of K100 with a K10 commission and a K24 fee, as its vendor sees it. */
export function buildVendorOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    type: 'catalogue',
    status: 'placed',
    store: buildVendorStore(),
    storeType: null,
    parties: ['vendor'],
    allowedActions: ['accept_order', 'reject_order'],
    items: [buildOrderItem({ name: 'Tomatoes', quantity: 2, priceNgwee: 5000 })],
    budgetCapNgwee: null,
    subtotalNgwee: 10_000,
    feeNgwee: 2400,
    totalNgwee: 12_400,
    commissionNgwee: 1000,
    earningNgwee: 9000,
    deliveryEarningNgwee: 1920,
    ...overrides,
  });
}
