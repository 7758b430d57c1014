import type {
  DigitalReceipt,
  ProductDetail,
  ReviewPage,
  ReviewState,
  SalesReport,
  ServerConfig,
} from '@/shared/api';
import { HOME_ADDRESS, stubAddresses } from '@/shared/api/addresses.fixtures';
import { buildProduct, buildQuote, buildStore } from '@/shared/api/catalogue.fixtures';
import { buildMessages, stubThread } from '@/shared/api/chat/chat.fixtures';
import {
  buildNotification,
  stubNotifications,
} from '@/shared/api/notifications/notifications.fixtures';
import { buildOrder, buildPublicUser } from '@/shared/api/orders.fixtures';
import { buildOffer, stubOffers, stubPresenceApi } from '@/shared/api/presence.fixtures';
import { buildLinkStats, buildStats, PRODUCT } from '@/shared/api/referrals.fixtures';
import { buildVerification } from '@/shared/api/verification.fixtures';
import { buildDeletionState } from '@/view/screens/account/account.fixtures';
import {
  buildInventoryPage,
  buildVendorOrder,
  buildVendorProduct,
  stubOwnStore,
} from '@/view/screens/vendor/vendor.fixtures';
import { buildEntry, buildWallet } from '@/view/screens/wallet/wallet.fixtures';
import { fakeApi } from '@testing';

const CREATED_AT = '2026-03-04T08:00:00Z';

function buildPage<Item>(item: Item) {
  return { items: [item], nextCursor: null };
}

const RESPONSES_BY_ROUTE = {
  'GET /chat/unread': { items: [] },
  'GET /config': {
    budgetCapMaxNgwee: 300_000,
    budgetCapMinNgwee: 2000,
    neighbourhoods: [{ name: 'Kabwata', lat: -15.435, lng: 28.3087 }],
    requestMaxItemCount: 50,
    supportEmail: 'help@tumako.example',
    supportPhone: '+260971000000',
    withdrawalDailyMaxNgwee: 500_000,
    withdrawalMinNgwee: 2000,
  } satisfies Partial<ServerConfig>,
  'GET /me/deletion': buildDeletionState({ pendingNgwee: 3600 }),
  'GET /notifications/settings': { mutedTypes: [] },
  'GET /orders/:id/digital-receipt': {
    order: buildOrder(),
    state: 'open',
    paidAt: CREATED_AT,
    totalNgwee: 44_500,
    netPaidNgwee: 44_500,
    payments: [],
    refunds: [],
  } satisfies DigitalReceipt,
  'GET /orders/:id/disputes': { disputes: [], refusal: null },
  'GET /orders/:id/review': {
    target: { user: buildPublicUser(), role: 'shopper' },
    review: null,
    refusal: null,
  } satisfies ReviewState,
  'GET /products': buildPage(buildProduct()),
  'GET /products/product-1': {
    ...buildProduct(),
    description: 'Picked today',
    photoUrls: ['/media/photo-1', '/media/photo-2'],
    store: buildStore(),
  } satisfies ProductDetail,
  'GET /promoter/links': buildPage(buildLinkStats()),
  'GET /promoter/products': buildPage(PRODUCT),
  'GET /promoter/stats': buildStats(),
  'GET /requests/availability': { shopperCount: 2 },
  'GET /stores': buildPage(buildStore()),
  'GET /stores/:id': buildStore(),
  'GET /stores/:id/products': buildPage(buildProduct()),
  'GET /stores/:id/referral': { link: null },
  'GET /users/:id/reviews': {
    ...buildPage({
      id: 'review-1',
      raterName: 'Chanda M.',
      stars: 5,
      text: 'Quick',
      createdAt: CREATED_AT,
    }),
    ratingAvg: 5,
    ratingCount: 1,
    starCounts: [0, 0, 0, 0, 1],
  } satisfies ReviewPage,
  'GET /vendor/order-counts': { new: 1, preparing: 0, ready: 0 },
  'GET /vendor/orders': buildPage(buildVendorOrder()),
  'GET /vendor/products': buildInventoryPage([buildVendorProduct()]),
  'GET /vendor/products/:id': buildVendorProduct(),
  'GET /vendor/sales': {
    hasSales: true,
    ratingAvg: 4.8,
    ratingCount: 41,
    revenue: buildStats().earnings,
    topProducts: [],
  } satisfies SalesReport,
  'GET /verification': buildVerification(),
  'GET /wallet': buildWallet(128_450),
  'GET /wallet/transactions': buildPage(buildEntry()),
  'GET /wallet/transactions/:id': buildEntry(),
  'POST /cart/quote': buildQuote(),
};

/** Stubs content for every query that a screen makes on opening, except `GET /orders/:id`. */
export function stubScreenQueries(): void {
  stubAddresses([HOME_ADDRESS]);
  stubNotifications([buildNotification()]);
  stubOwnStore();
  stubPresenceApi({ courierCode: '482913' });
  stubOffers([buildOffer()]);
  stubThread(buildMessages(3));
  // The active and the past orders are separate queries, whose rows need distinct keys.
  fakeApi.stub('GET /orders', ({ query }) => buildPage(buildOrder({ id: JSON.stringify(query) })));
  Object.entries(RESPONSES_BY_ROUTE).forEach(([route, body]) => fakeApi.stub(route, body));
}
