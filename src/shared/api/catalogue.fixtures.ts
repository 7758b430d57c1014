import type { CartQuote, ProductSummary, QuotedLine, StoreDetail } from '@/shared/api';

export function buildStore(overrides: Partial<StoreDetail> = {}): StoreDetail {
  return {
    id: 'store-1',
    vendorId: 'vendor-1',
    name: 'Kabwata Fresh',
    category: 'fresh_produce',
    status: 'active',
    logoUrl: null,
    verified: true,
    ratingAvg: 4.8,
    ratingCount: 41,
    openingStatus: { isOpen: true, opensAt: null, closesAt: null },
    distanceMeters: 600,
    feeNgwee: 2400,
    neighbourhood: 'Kabwata',
    hours: null,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<ProductSummary> = {}): ProductSummary {
  return {
    id: 'product-1',
    name: 'Tomatoes',
    priceNgwee: 2000,
    stock: 40,
    isLowStock: false,
    photoUrl: '/media/photo-1',
    storeId: 'store-1',
    storeName: 'Kabwata Fresh',
    storeOpensAt: null,
    ...overrides,
  };
}

/** A quote for 2 units of `buildProduct()`. */
export function buildQuote(
  overrides: Partial<CartQuote> = {},
  lineOverrides: Partial<QuotedLine> = {},
): CartQuote {
  const line: QuotedLine = {
    productId: 'product-1',
    priceNgwee: 2000,
    hasPriceChanged: false,
    stock: 40,
    isLowStock: false,
    totalNgwee: 4000,
    problem: null,
    ...lineOverrides,
  };
  return {
    store: buildStore(),
    storeProblem: null,
    lines: [line],
    distanceMeters: 600,
    subtotalNgwee: line.totalNgwee,
    feeNgwee: 2400,
    totalNgwee: line.totalNgwee + 2400,
    isAvailable: true,
    ...overrides,
  };
}
