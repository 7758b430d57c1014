import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationOptions, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { StoreSummary } from '@/shared/api';
import type { OrderStage } from '@/shared/api/vendorOrders';
import type { Role } from '@/shared/redux/sessionSlice';

export type TabParamList = {
  CustomerHome: undefined;
  OrderList: undefined;
  Cart: undefined;

  ShopperHome: undefined;
  CourierHome: undefined;
  JobList: undefined;

  VendorDashboard: undefined;
  VendorOrders: { stage: OrderStage } | undefined;
  VendorProducts: undefined;

  PromoterCatalogue: undefined;
  PromoterStats: undefined;

  Wallet: undefined;
  Profile: undefined;
};

type OrderParams = { orderId: string };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // auth
  SignIn: undefined;
  SignInCode: { phone: string; resendAfterSeconds: number };
  RolePicker: undefined;
  NameEntry: { role: Role };

  // orders
  NewRequest: { repeatOrderId?: string } | undefined;
  OrderTracking: OrderParams;

  // addresses
  AddressPicker: { addressId?: string } | undefined;
  AddressList: undefined;

  // shopper
  LocationConsent: undefined;
  BatteryHelp: undefined;

  // job
  ActiveJob: OrderParams;
  ReceiptUpload: OrderParams;
  DeliveryCode: OrderParams;
  CapRaise: OrderParams & { requiredCapNgwee?: number };
  Handover: OrderParams;
  JobComplete: OrderParams;
  SubstituteEditor: OrderParams & { itemId: string };

  // courier
  CourierJob: OrderParams;

  // verification
  ShopperApplication: undefined;
  CourierApplication: undefined;
  IdentityVerification: undefined;

  // chat
  Chat: OrderParams;
  PhotoViewer: { url: string };

  // notifications
  NotificationList: undefined;
  NotificationSettings: undefined;
  Outbox: undefined;

  // wallet
  Payment: OrderParams & { capRaiseId?: string };
  Withdrawal: undefined;
  TransactionDetail: { transactionId: string };
  DigitalReceipt: OrderParams;

  // customer
  Search: { category?: StoreSummary['category']; resultType?: 'products' | 'stores' } | undefined;
  StoreDetail: { storeId: string };
  ProductDetail: { productId: string };
  Checkout: undefined;

  // reviews
  ReviewEditor: OrderParams & { stars?: number };
  /** `role: 'vendor'` lists a store's reviews. `name` is the header's subtitle. */
  ReviewList: { userId: string; role?: Role; name?: string };

  // vendor
  StoreSetup: undefined;
  ProductEditor: { productId?: string } | undefined;
  VendorOrderDetail: OrderParams;

  // promoter
  ReferralLink: { code: string };

  // account
  ProfileEditor: undefined;
  ProblemReport: OrderParams;
  DataDeletion: undefined;
  Help: undefined;
  Terms: undefined;
  PrivacyNotice: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

export type StackRouteName = Exclude<keyof RootStackParamList, 'Tabs'>;
export type TabRouteName = keyof TabParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends TabRouteName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<keyof RootStackParamList>
>;

/** `onboarding` is a signed-in user who has no role or no name yet. */
export type SessionPhase = 'signedOut' | 'onboarding' | 'signedIn';

export interface StackScreenDefinition {
  name: StackRouteName;
  /** Calls `require`, so that the screen's module is evaluated on first use. */
  getComponent: () => ComponentType;
  /** The phase in which the route exists. Defaults to `signedIn`. */
  phase?: SessionPhase | 'any';
  options?: StackNavigationOptions;
}

export interface TabScreenDefinition {
  name: TabRouteName;
  getComponent: () => ComponentType;
  /** A hook that returns the count on the tab's badge. */
  useBadgeCount?: () => number;
}

/** What one feature directory contributes to the app shell. */
export interface FeatureRoutes {
  stackScreens: StackScreenDefinition[];
  tabScreens?: TabScreenDefinition[];
  /** Components without a view, mounted in every role while the phase is `signedIn`. */
  headlessComponents?: ComponentType[];
  /** Buttons at the end of every `TabHeader`. */
  tabHeaderActions?: ComponentType[];
}
