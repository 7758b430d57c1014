// What released versions of the app have written to phones. Add to this file, but change no value:
// when one stops satisfying its type, its slice needs a migration. See docs/app-data.md.
import type { RootState } from './types';

type StoredSlices = { [Name in keyof RootState]?: Partial<RootState[Name]> };

const QUEUED_ENTRY = {
  queueKey: 'order-1',
  createdAt: '2027-01-08T08:00:00.000Z',
  status: 'waiting',
  failureCount: 0,
  error: null,
  uploadProgress: 0,
} as const;

export const VERSION_1_DEVICE_SLICES = {
  connection: { clockOffsetMs: 90_000 },
  pendingReferral: { clicks: [{ code: 'K7M2Q9XD', openedAtMs: 1_799_395_200_000 }] },
  preferences: { theme: 'dark' },
} satisfies StoredSlices;

export const VERSION_1_ACCOUNT_SLICES = {
  alerts: { handledIds: ['notification-1'], hasBaseline: true, isPermissionRequested: true },
  browsing: { area: { name: 'Kabwata', lat: -15.44, lng: 28.3 }, recentSearches: ['kapenta'] },
  cart: {
    store: { id: 'store-1', name: 'Kabwata Fresh' },
    items: [
      { productId: 'product-1', name: 'Tomatoes', photoUrl: null, priceNgwee: 2500, quantity: 2 },
    ],
    draftOrderId: 'order-2',
  },
  chat: { drafts: [{ orderId: 'order-1', text: 'Which gate' }] },
  deliveryAddress: { addressId: 'address-1' },
  orderAlerts: { isEnabled: false },
  outbox: {
    entries: [
      {
        ...QUEUED_ENTRY,
        id: 'entry-1',
        type: 'job/addReceipt',
        payload: { orderId: 'order-1', amountNgwee: 28_450, isDeclared: false },
        photos: [{ image: { uri: 'file:///documents/receipt.jpg' }, purpose: 'receipt' }],
      },
      {
        ...QUEUED_ENTRY,
        id: 'entry-2',
        type: 'chat/sendMessage',
        payload: { orderId: 'order-1', text: 'I have paid' },
        photos: [],
      },
    ],
  },
  pendingPayment: { target: { orderId: 'order-2' } },
  requestDraft: {
    form: { storeType: 'market', itemList: 'Okra', budgetCap: '150', preferredStore: 'Soweto' },
    submission: null,
    hasUnsubmittedChanges: true,
  },
} satisfies StoredSlices;

export const RELEASED_OUTBOX_TYPES = [
  'addresses/delete',
  'addresses/save',
  'chat/markRead',
  'chat/sendMessage',
  'disputes/open',
  'job/abandonJob',
  'job/addReceipt',
  'job/markItem',
  'job/offerToCouriers',
  'job/proposeSubstitute',
  'job/releaseDelivery',
  'job/releaseJob',
  'job/removeReceipt',
  'job/requestCapRaise',
  'job/startDelivery',
  'job/withdrawCapRaise',
  'job/withdrawCourierOffer',
  'notifications/markAllRead',
  'notifications/markRead',
  'notifications/muteCategory',
  'orders/answerSubstitute',
  'orders/declineCapRaise',
  'orders/setCallPermission',
  'presence/goOffline',
  'presence/withdrawConsent',
  'profile/save',
  'referrals/recordClick',
  'reviews/create',
  'switchRole',
  'vendor/createProduct',
  'vendor/createStore',
  'vendor/deleteProduct',
  'vendor/markReady',
  'vendor/startPreparing',
  'vendor/updateProduct',
  'vendor/updateStore',
];
