import type {
  LinkStats,
  PromotableProduct,
  PromoterStats,
  ReferralLink,
  ReferralResults,
} from '@/shared/api';

export const LINK: ReferralLink = {
  code: 'K7M2QX9A',
  url: 'https://tumako.example/r/K7M2QX9A',
  productId: 'product-1',
  promoterName: 'Natasha Z.',
  isOwn: false,
};

export const PRODUCT: PromotableProduct = {
  id: LINK.productId,
  name: 'Forest honey',
  photoUrl: '/media/photo-1',
  priceNgwee: 12_000,
  commissionPct: 15,
  unitCommissionNgwee: 1800,
  stock: 40,
  storeName: 'Mwansa & Sons',
  neighbourhood: 'Kabwata',
  linkUrl: null,
};

const RESULTS: ReferralResults = {
  clickCount: 40,
  orderCount: 6,
  conversionPct: 15,
  awaitingDeliveryNgwee: 1800,
  pendingNgwee: 3600,
  availableNgwee: 5400,
};

export function buildLinkStats(overrides: Partial<LinkStats> = {}): LinkStats {
  return {
    code: LINK.code,
    url: LINK.url,
    product: PRODUCT,
    storeName: PRODUCT.storeName,
    availability: 'available',
    results: RESULTS,
    ...overrides,
  };
}

/** Each day has one order with a commission of K10. */
export function buildStats(dayCount = 7, totals = RESULTS): PromoterStats {
  const days = Array.from({ length: dayCount }, (_, index) => ({
    day: `2026-03-${String(index + 1).padStart(2, '0')}`,
    amountNgwee: 1000,
    orderCount: 1,
  }));
  return {
    totals,
    earnings: { days, amountNgwee: dayCount * 1000, orderCount: dayCount, previousAmountNgwee: 0 },
  };
}
