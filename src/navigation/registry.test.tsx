import { act, screen, waitFor } from '@testing-library/react-native';

import type { Order } from '@/shared/api';
import { buildOrder } from '@/shared/api/orders.fixtures';
import { SHOPPER } from '@/shared/api/presence.fixtures';
import { cartReplaced } from '@/shared/redux/cartSlice';
import type { User } from '@/shared/redux/sessionSlice';
import {
  DELIVERING_ORDER,
  MARKED_ORDER,
  PACKED_ORDER,
  SHOPPING_ORDER,
} from '@/view/elements/job/job.fixtures';
import { buildVendorOrder, VENDOR_USER } from '@/view/screens/vendor/vendor.fixtures';
import { buildEntry } from '@/view/screens/wallet/wallet.fixtures';
import { buildUser, fakeApi, renderScreen } from '@testing';

import { stackScreens, tabScreens } from './registry';
import { stubScreenQueries } from './registry.fixtures';
import type { StackRouteName, TabRouteName } from './types';

interface ScreenCase {
  /** Text or a label that appears once the screen has loaded its content. */
  text: RegExp;
  /** Defaults to the id of `order`. */
  params?: object;
  order?: Order;
  user?: User | null;
}

const COURIER = buildUser({ lastRole: 'courier' });
const PROMOTER = buildUser({ lastRole: 'promoter' });
const NEW_USER = buildUser({ name: null, lastRole: null });
const CART = {
  store: { id: 'store-1', name: 'Kabwata Fresh' },
  items: [
    { productId: 'product-1', name: 'Tomatoes', photoUrl: null, priceNgwee: 2000, quantity: 2 },
  ],
};

const CASES: Record<StackRouteName | TabRouteName, ScreenCase> = {
  ActiveJob: { text: /kapenta/, user: SHOPPER, order: SHOPPING_ORDER },
  AddressList: { text: /Plot 1234/ },
  AddressPicker: { text: /^Save/, params: { addressId: 'home' } },
  BatteryHelp: { text: /battery/i, user: SHOPPER },
  CapRaise: { text: /K400/, user: SHOPPER, order: SHOPPING_ORDER },
  Cart: { text: /K64/ },
  Chat: { text: /Message 3/ },
  Checkout: { text: /K64/ },
  CourierApplication: { text: /NRC/ },
  CourierHome: { text: /K9/, user: COURIER },
  CourierJob: {
    text: /To collect/,
    user: COURIER,
    order: { ...PACKED_ORDER, parties: ['courier'], allowedActions: ['release_delivery'] },
  },
  CustomerHome: { text: /Tomatoes/ },
  DataDeletion: { text: /K36/ },
  DeliveryCode: { text: /Confirm delivery/, user: SHOPPER, order: DELIVERING_ORDER },
  DigitalReceipt: { text: /K445/ },
  Handover: { text: /Confirm handover/, user: SHOPPER, order: PACKED_ORDER },
  Help: { text: /help@tumako/ },
  IdentityVerification: { text: /NRC/ },
  JobComplete: {
    text: /K36/,
    user: SHOPPER,
    order: { ...DELIVERING_ORDER, status: 'delivered', walletEntries: [buildEntry()] },
  },
  JobList: { text: /Market/, user: SHOPPER },
  LocationConsent: { text: /Agree and continue/, user: COURIER },
  NameEntry: { text: /name/i, user: NEW_USER, params: { role: 'customer' } },
  NewRequest: { text: /What do you need/ },
  NotificationList: { text: /on (its|the) way/i },
  NotificationSettings: { text: /messages/i },
  OrderList: { text: /4F7K2/ },
  OrderTracking: { text: /kapenta/ },
  Outbox: { text: /sent/i },
  Payment: {
    text: /^Pay /,
    order: buildOrder({ status: 'draft', allowedActions: ['pay'], dueNgwee: 44_500, paidAt: null }),
  },
  PhotoViewer: { text: /Photo/, params: { url: '/media/photo-1' } },
  PrivacyNotice: { text: /NRC/ },
  ProblemReport: { text: /missing/i, order: buildOrder({ status: 'delivered' }) },
  ProductDetail: { text: /Picked today/, params: { productId: 'product-1' } },
  ProductEditor: { text: /^Save/, user: VENDOR_USER, params: { productId: 'product-1' } },
  Profile: { text: /Chanda Mwansa/ },
  ProfileEditor: { text: /^Save/ },
  PromoterCatalogue: { text: /Forest honey/, user: PROMOTER },
  PromoterStats: { text: /Awaiting delivery/, user: PROMOTER },
  ReceiptUpload: { text: /Upload receipt/, user: SHOPPER, order: MARKED_ORDER },
  ReferralLink: { text: /can’t find/, params: { code: 'ZZZZ9999' } },
  ReviewEditor: { text: /Send review/, order: buildOrder({ status: 'delivered' }) },
  ReviewList: { text: /Quick/, params: { userId: 'shopper-1' } },
  RolePicker: { text: /shop/i, user: NEW_USER },
  Search: { text: /Groceries/ },
  ShopperApplication: { text: /NRC/ },
  ShopperHome: { text: /K36/, user: SHOPPER },
  SignIn: { text: /\+260/, user: null },
  SignInCode: {
    text: /97.100.0001/,
    user: null,
    params: { phone: '+260971000001', resendAfterSeconds: 30 },
  },
  StoreDetail: { text: /Tomatoes/, params: { storeId: 'store-1' } },
  StoreSetup: { text: /^Save/, user: VENDOR_USER },
  SubstituteEditor: {
    text: /What did you find/,
    user: SHOPPER,
    order: SHOPPING_ORDER,
    params: { orderId: 'order-1', itemId: 'item-1' },
  },
  Terms: { text: /wallet/i },
  TransactionDetail: { text: /K36/, params: { transactionId: 'entry-1' } },
  VendorDashboard: { text: /K70/, user: VENDOR_USER },
  VendorOrderDetail: { text: /Tomatoes/, user: VENDOR_USER, order: buildVendorOrder() },
  VendorOrders: { text: /4F7K2/, user: VENDOR_USER },
  VendorProducts: { text: /Tomatoes/, user: VENDOR_USER },
  Wallet: { text: /K36/ },
  Withdrawal: { text: /K1,284.50/ },
};

const SCREENS = [...stackScreens, ...tabScreens];

/** A browser displays such text, and a phone does not. */
function listTextOutsideTextElements() {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && !type.includes('Text'))
    .flatMap(({ children }) => children.filter(child => typeof child === 'string'));
}

test('every registered screen has a case', () => {
  expect(Object.keys(CASES).sort()).toEqual(SCREENS.map(({ name }) => name).sort());
});

// The test setup fails a test that writes a warning or an error to the console.
test.each(SCREENS)(
  '$name renders its content without a warning',
  async ({ name, getComponent }) => {
    const { text, user, order = buildOrder(), params = { orderId: order.id } } = CASES[name];
    stubScreenQueries();
    fakeApi.stub('GET /orders/:id', order);

    const { store } = await renderScreen(getComponent(), { params, user });
    await act(async () => store.dispatch(cartReplaced(CART)));

    await waitFor(() =>
      expect([
        ...screen.queryAllByText(text),
        ...screen.queryAllByLabelText(text),
      ]).not.toHaveLength(0),
    );
    expect(listTextOutsideTextElements()).toEqual([]);
  },
);
