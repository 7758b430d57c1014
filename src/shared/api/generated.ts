import { baseApi as api } from './core/baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({
        url: `/auth/request-code`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: queryArg => ({
        url: `/auth/sign-out`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
      query: () => ({ url: `/config` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    giveLocationConsent: build.mutation<GiveLocationConsentApiResponse, GiveLocationConsentApiArg>({
      query: queryArg => ({
        url: `/me/location-consent`,
        method: 'PUT',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: queryArg => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
      query: queryArg => ({
        url: `/media/${encodeURIComponent(String(queryArg.mediaId))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
      query: queryArg => ({
        url: `/offers`,
        params: {
          role: queryArg.role,
        },
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: queryArg => ({
        url: `/orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          role: queryArg.role,
          isOpen: queryArg.isOpen,
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: queryArg => ({ url: `/orders/${encodeURIComponent(String(queryArg.orderId))}` }),
    }),
    abandonJob: build.mutation<AbandonJobApiResponse, AbandonJobApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/abandon`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    acceptDelivery: build.mutation<AcceptDeliveryApiResponse, AcceptDeliveryApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/accept-delivery`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    acceptRequest: build.mutation<AcceptRequestApiResponse, AcceptRequestApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/accept-request`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    setCallPermission: build.mutation<SetCallPermissionApiResponse, SetCallPermissionApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/call-permission`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/cancel`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    requestCapRaise: build.mutation<RequestCapRaiseApiResponse, RequestCapRaiseApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/cap-raises`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    withdrawCapRaise: build.mutation<WithdrawCapRaiseApiResponse, WithdrawCapRaiseApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/cap-raises/${encodeURIComponent(String(queryArg.capRaiseId))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    declineCapRaise: build.mutation<DeclineCapRaiseApiResponse, DeclineCapRaiseApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/cap-raises/${encodeURIComponent(String(queryArg.capRaiseId))}/decline`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    withdrawCourierOffer: build.mutation<
      WithdrawCourierOfferApiResponse,
      WithdrawCourierOfferApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/courier-offer`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    offerToCouriers: build.mutation<OfferToCouriersApiResponse, OfferToCouriersApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/courier-offer`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deliverOrder: build.mutation<DeliverOrderApiResponse, DeliverOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/deliver`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    reissueDeliveryCode: build.mutation<ReissueDeliveryCodeApiResponse, ReissueDeliveryCodeApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/delivery-code`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    handOverOrder: build.mutation<HandOverOrderApiResponse, HandOverOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/handover`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    markItem: build.mutation<MarkItemApiResponse, MarkItemApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/items/${encodeURIComponent(String(queryArg.itemId))}`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    proposeSubstitute: build.mutation<ProposeSubstituteApiResponse, ProposeSubstituteApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/items/${encodeURIComponent(String(queryArg.itemId))}/substitute`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    answerSubstitute: build.mutation<AnswerSubstituteApiResponse, AnswerSubstituteApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/items/${encodeURIComponent(String(queryArg.itemId))}/substitute/answer`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    reportNothingAvailable: build.mutation<
      ReportNothingAvailableApiResponse,
      ReportNothingAvailableApiArg
    >({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/nothing-available`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    payOrder: build.mutation<PayOrderApiResponse, PayOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/payments`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getOrderPhoto: build.query<GetOrderPhotoApiResponse, GetOrderPhotoApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/photos/${encodeURIComponent(String(queryArg.mediaId))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    addReceipt: build.mutation<AddReceiptApiResponse, AddReceiptApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/receipts`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    removeReceipt: build.mutation<RemoveReceiptApiResponse, RemoveReceiptApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/receipts/${encodeURIComponent(String(queryArg.receiptId))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    releaseJob: build.mutation<ReleaseJobApiResponse, ReleaseJobApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/release`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    releaseDelivery: build.mutation<ReleaseDeliveryApiResponse, ReleaseDeliveryApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/release-delivery`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    startDelivery: build.mutation<StartDeliveryApiResponse, StartDeliveryApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/start-delivery`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    startShopping: build.mutation<StartShoppingApiResponse, StartShoppingApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/start-shopping`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    goOffline: build.mutation<GoOfflineApiResponse, GoOfflineApiArg>({
      query: queryArg => ({
        url: `/presence`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getPresence: build.query<GetPresenceApiResponse, GetPresenceApiArg>({
      query: () => ({ url: `/presence` }),
    }),
    goOnline: build.mutation<GoOnlineApiResponse, GoOnlineApiArg>({
      query: queryArg => ({
        url: `/presence`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    updatePosition: build.mutation<UpdatePositionApiResponse, UpdatePositionApiArg>({
      query: queryArg => ({
        url: `/presence/position`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    createRequest: build.mutation<CreateRequestApiResponse, CreateRequestApiArg>({
      query: queryArg => ({
        url: `/requests`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getShopperAvailability: build.query<
      GetShopperAvailabilityApiResponse,
      GetShopperAvailabilityApiArg
    >({
      query: queryArg => ({
        url: `/requests/availability`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    quoteRequest: build.query<QuoteRequestApiResponse, QuoteRequestApiArg>({
      query: queryArg => ({
        url: `/requests/quote`,
        params: {
          itemCount: queryArg.itemCount,
          budgetCapNgwee: queryArg.budgetCapNgwee,
        },
      }),
    }),
    getWallet: build.query<GetWalletApiResponse, GetWalletApiArg>({
      query: () => ({ url: `/wallet` }),
    }),
    listWalletTransactions: build.query<
      ListWalletTransactionsApiResponse,
      ListWalletTransactionsApiArg
    >({
      query: queryArg => ({
        url: `/wallet/transactions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          kind: queryArg.kind,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type RequestCodeApiResponse = /** status 200 Successful response */ CodeSent;
export type RequestCodeApiArg = {
  'Idempotency-Key'?: string;
  body: CodeRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  'Idempotency-Key'?: string;
};
export type VerifyCodeApiResponse = /** status 200 Successful response */ Session;
export type VerifyCodeApiArg = {
  'Idempotency-Key'?: string;
  body: CodeVerification;
};
export type GetConfigApiResponse = /** status 200 Successful response */ ServerConfig;
export type GetConfigApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful response */ Health;
export type GetHealthApiArg = void;
export type GetMeApiResponse = /** status 200 Successful response */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Successful response */ User;
export type UpdateMeApiArg = {
  'Idempotency-Key'?: string;
  body: UserUpdate;
};
export type GiveLocationConsentApiResponse = /** status 200 Successful response */ User;
export type GiveLocationConsentApiArg = {
  'Idempotency-Key'?: string;
};
export type UploadMediaApiResponse = /** status 201 Successful response */ Media;
export type UploadMediaApiArg = {
  'Idempotency-Key'?: string;
  body: MediaUpload;
};
export type GetMediaApiResponse = /** status 200 Successful response */ Blob;
export type GetMediaApiArg = {
  mediaId: string;
  size?: 'full' | 'thumbnail';
};
export type ListOffersApiResponse = /** status 200 Successful response */ OfferList;
export type ListOffersApiArg = {
  role: 'shopper' | 'courier';
};
export type ListOrdersApiResponse = /** status 200 Successful response */ OrderPage;
export type ListOrdersApiArg = {
  cursor?: string;
  limit?: number;
  role?: 'customer' | 'shopper' | 'courier';
  isOpen?: boolean;
};
export type GetOrderApiResponse = /** status 200 Successful response */ Order;
export type GetOrderApiArg = {
  orderId: string;
};
export type AbandonJobApiResponse = /** status 200 Successful response */ Order;
export type AbandonJobApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: Reason;
};
export type AcceptDeliveryApiResponse = /** status 200 Successful response */ Order;
export type AcceptDeliveryApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type AcceptRequestApiResponse = /** status 200 Successful response */ Order;
export type AcceptRequestApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type SetCallPermissionApiResponse = /** status 200 Successful response */ Order;
export type SetCallPermissionApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: CallPermission;
};
export type CancelOrderApiResponse = /** status 200 Successful response */ Order;
export type CancelOrderApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: Cancellation;
};
export type RequestCapRaiseApiResponse = /** status 200 Successful response */ Order;
export type RequestCapRaiseApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: NewCapRaise;
};
export type WithdrawCapRaiseApiResponse = /** status 200 Successful response */ Order;
export type WithdrawCapRaiseApiArg = {
  orderId: string;
  capRaiseId: string;
  'Idempotency-Key'?: string;
};
export type DeclineCapRaiseApiResponse = /** status 200 Successful response */ Order;
export type DeclineCapRaiseApiArg = {
  orderId: string;
  capRaiseId: string;
  'Idempotency-Key'?: string;
};
export type WithdrawCourierOfferApiResponse = /** status 200 Successful response */ Order;
export type WithdrawCourierOfferApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type OfferToCouriersApiResponse = /** status 200 Successful response */ Order;
export type OfferToCouriersApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type DeliverOrderApiResponse = /** status 200 Successful response */ Order;
export type DeliverOrderApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: DeliveryConfirmation;
};
export type ReissueDeliveryCodeApiResponse = /** status 200 Successful response */ Order;
export type ReissueDeliveryCodeApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type HandOverOrderApiResponse = /** status 200 Successful response */ Order;
export type HandOverOrderApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: Handover;
};
export type MarkItemApiResponse = /** status 200 Successful response */ Order;
export type MarkItemApiArg = {
  orderId: string;
  itemId: string;
  'Idempotency-Key'?: string;
  body: ItemMark;
};
export type ProposeSubstituteApiResponse = /** status 200 Successful response */ Order;
export type ProposeSubstituteApiArg = {
  orderId: string;
  itemId: string;
  'Idempotency-Key'?: string;
  body: SubstituteProposal;
};
export type AnswerSubstituteApiResponse = /** status 200 Successful response */ Order;
export type AnswerSubstituteApiArg = {
  orderId: string;
  itemId: string;
  'Idempotency-Key'?: string;
  body: SubstituteAnswer;
};
export type ReportNothingAvailableApiResponse = /** status 200 Successful response */ Order;
export type ReportNothingAvailableApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type PayOrderApiResponse = /** status 200 Successful response */ Order;
export type PayOrderApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: PaymentRequest;
};
export type GetOrderPhotoApiResponse = /** status 200 Successful response */ Blob;
export type GetOrderPhotoApiArg = {
  orderId: string;
  mediaId: string;
  size?: 'full' | 'thumbnail';
};
export type AddReceiptApiResponse = /** status 200 Successful response */ Order;
export type AddReceiptApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: NewReceipt;
};
export type RemoveReceiptApiResponse = /** status 200 Successful response */ Order;
export type RemoveReceiptApiArg = {
  orderId: string;
  receiptId: string;
  'Idempotency-Key'?: string;
};
export type ReleaseJobApiResponse = unknown;
export type ReleaseJobApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: Reason;
};
export type ReleaseDeliveryApiResponse = unknown;
export type ReleaseDeliveryApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: Reason;
};
export type StartDeliveryApiResponse = /** status 200 Successful response */ Order;
export type StartDeliveryApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type StartShoppingApiResponse = /** status 200 Successful response */ Order;
export type StartShoppingApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type GoOfflineApiResponse = /** status 200 Successful response */ Presence;
export type GoOfflineApiArg = {
  'Idempotency-Key'?: string;
};
export type GetPresenceApiResponse = /** status 200 Successful response */ Presence;
export type GetPresenceApiArg = void;
export type GoOnlineApiResponse = /** status 200 Successful response */ Presence;
export type GoOnlineApiArg = {
  'Idempotency-Key'?: string;
  body: GoOnline;
};
export type UpdatePositionApiResponse = /** status 200 Successful response */ PositionResult;
export type UpdatePositionApiArg = {
  'Idempotency-Key'?: string;
  body: PositionUpdate;
};
export type CreateRequestApiResponse = /** status 200 Successful response */ Order;
export type CreateRequestApiArg = {
  'Idempotency-Key'?: string;
  body: ShoppingRequest;
};
export type GetShopperAvailabilityApiResponse =
  /** status 200 Successful response */ ShopperAvailability;
export type GetShopperAvailabilityApiArg = {
  lat: number;
  lng: number;
};
export type QuoteRequestApiResponse = /** status 200 Successful response */ RequestQuote;
export type QuoteRequestApiArg = {
  itemCount: number;
  budgetCapNgwee: number;
};
export type GetWalletApiResponse = /** status 200 Successful response */ Wallet;
export type GetWalletApiArg = void;
export type ListWalletTransactionsApiResponse = /** status 200 Successful response */ WalletTxnPage;
export type ListWalletTransactionsApiArg = {
  cursor?: string;
  limit?: number;
  kind?: 'credit' | 'refund' | 'payment' | 'withdrawal';
};
export type CodeSent = {
  phone: string;
  resendAfterSeconds: number;
};
export type HttpError = {
  code: string;
  details?: {
    [key: string]: unknown;
  };
  fields?: {
    [key: string]: string[];
  };
  message: string;
};
export type CodeRequest = {
  phone: string;
};
export type User = {
  completedJobCount: number;
  createdAt: string;
  deletionRequestedAt: string | null;
  id: string;
  lastRole:
    | ('customer' | 'vendor' | 'promoter' | 'shopper' | 'courier' | null)
    | ('customer' | 'vendor' | 'promoter' | 'shopper' | 'courier' | null);
  locationConsentAt: string | null;
  name: string | null;
  phone: string;
  photoUrl: string | null;
  ratingAvg: number | null;
  ratingCount: number;
  roles: ('customer' | 'vendor' | 'promoter' | 'shopper' | 'courier')[];
  verified: boolean;
};
export type Session = {
  token: string;
  user: User;
};
export type CodeVerification = {
  code: string;
  phone: string;
};
export type Neighbourhood = {
  lat: number;
  lng: number;
  name: string;
};
export type ServerConfig = {
  budgetCapMaxNgwee: number;
  budgetCapMinNgwee: number;
  deliveryMaxDistanceMeters: number;
  neighbourhoods: Neighbourhood[];
  offerRadiusMeters: number;
  requestMaxItemCount: number;
  serverTime: string;
  supportEmail: string;
  supportPhone: string;
  withdrawalDailyMaxNgwee: number;
  withdrawalMinNgwee: number;
};
export type LocationUpdate = {
  lat: number;
  lng: number;
  orderId: string;
  recordedAt: string;
};
export type NotificationPayload = {
  amountNgwee?: number;
  orderId?: string;
  orderReference?: string;
  transactionId?: string;
};
export type Notification = {
  createdAt: string;
  id: string;
  payload: NotificationPayload;
  read: boolean;
  role:
    | ('customer' | 'vendor' | 'promoter' | 'shopper' | 'courier' | null)
    | ('customer' | 'vendor' | 'promoter' | 'shopper' | 'courier' | null);
  type:
    | 'payment_succeeded'
    | 'payment_failed'
    | 'late_payment_refunded'
    | 'order_received'
    | 'order_accepted'
    | 'order_rejected'
    | 'order_preparing'
    | 'order_ready'
    | 'order_on_the_way'
    | 'order_delivered'
    | 'order_cancelled'
    | 'order_expired'
    | 'order_failed'
    | 'order_reposted'
    | 'job_removed'
    | 'shopping_started'
    | 'receipt_added'
    | 'substitute_proposed'
    | 'substitute_approved'
    | 'substitute_declined'
    | 'cap_raise_requested'
    | 'cap_raise_paid'
    | 'cap_raise_declined'
    | 'courier_assigned'
    | 'courier_released'
    | 'delivery_code_locked'
    | 'delivery_code_reissued'
    | 'earning_credited'
    | 'commission_credited'
    | 'credit_available'
    | 'withdrawal_paid'
    | 'withdrawal_failed'
    | 'presence_expired'
    | 'application_approved'
    | 'application_rejected'
    | 'message_received'
    | 'review_received'
    | 'dispute_opened'
    | 'dispute_resolved';
};
export type Offer = {
  budgetCapNgwee: number | null;
  distanceMeters: number;
  earningNgwee: number;
  itemCount: number;
  neighbourhood: string | null;
  offeredAt: string;
  orderId: string;
  orderType: 'catalogue' | 'request';
  role: 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';
  storeType:
    ('supermarket' | 'pharmacy' | 'market' | null) | ('supermarket' | 'pharmacy' | 'market' | null);
  tripDistanceMeters: number | null;
};
export type OrderId = {
  orderId: string;
};
export type Presence = {
  courierCode: string | null;
  online: boolean;
  role:
    | ('customer' | 'vendor' | 'promoter' | 'shopper' | 'courier' | null)
    | ('customer' | 'vendor' | 'promoter' | 'shopper' | 'courier' | null);
  updatedAt: string | null;
};
export type StatusChange = {
  orderId: string;
  status:
    | 'draft'
    | 'posted'
    | 'placed'
    | 'accepted'
    | 'shopping'
    | 'receipt_uploaded'
    | 'preparing'
    | 'ready'
    | 'delivering'
    | 'handed_over'
    | 'picked_up'
    | 'delivered'
    | 'rejected'
    | 'cancelled'
    | 'expired'
    | 'failed';
};
export type WalletTxn = {
  amountNgwee: number;
  availableAt: string | null;
  createdAt: string;
  id: string;
  isHeld: boolean;
  kind: 'credit' | 'refund' | 'payment' | 'withdrawal';
  orderId: string | null;
  orderReference: string | null;
  reason:
    | 'shopping_earning'
    | 'delivery_earning'
    | 'sale'
    | 'commission'
    | 'declared_reimbursement'
    | 'lost_goods_compensation'
    | 'receipt_reimbursement'
    | 'unspent_cap'
    | 'order_refund'
    | 'cap_raise_refund'
    | 'late_payment'
    | 'dispute_refund'
    | 'order_payment'
    | 'withdrawal';
  status: 'pending' | 'available' | 'paid' | 'failed';
};
export type SocketEvents = {
  'account:updated': User;
  'location:update': LocationUpdate;
  'notification:new': Notification;
  'offer:new': Offer;
  'offer:removed': OrderId;
  'order:removed': OrderId;
  'order:updated': OrderId;
  'presence:changed': Presence;
  'status:changed': StatusChange;
  'wallet:updated': WalletTxn;
};
export type Health = {
  status: string;
};
export type UserUpdate = {
  lastRole?: 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';
  name?: string;
};
export type Media = {
  id: string;
  url: string;
};
export type MediaUpload = {
  file: Blob;
  purpose:
    | 'store_logo'
    | 'product_photo'
    | 'profile_photo'
    | 'nrc_photo'
    | 'selfie'
    | 'receipt'
    | 'substitute_photo'
    | 'handover_photo'
    | 'chat_photo'
    | 'dispute_photo';
};
export type OfferList = {
  items: Offer[];
};
export type ItemPreview = {
  name: string;
  photoUrl: string | null;
  quantity: number;
};
export type OrderStore = {
  id: string;
  lat: number;
  lng: number;
  logoUrl: string | null;
  name: string;
};
export type OrderSummary = {
  closedAt: string | null;
  createdAt: string;
  customerName: string;
  deadlineAt: string | null;
  earningNgwee: number | null;
  id: string;
  itemCount: number;
  neighbourhood: string | null;
  previewItems: ItemPreview[];
  reference: string;
  refundNgwee: number;
  status:
    | 'draft'
    | 'posted'
    | 'placed'
    | 'accepted'
    | 'shopping'
    | 'receipt_uploaded'
    | 'preparing'
    | 'ready'
    | 'delivering'
    | 'handed_over'
    | 'picked_up'
    | 'delivered'
    | 'rejected'
    | 'cancelled'
    | 'expired'
    | 'failed';
  store: OrderStore | null;
  storeType:
    ('supermarket' | 'pharmacy' | 'market' | null) | ('supermarket' | 'pharmacy' | 'market' | null);
  totalNgwee: number;
  type: 'catalogue' | 'request';
};
export type OrderPage = {
  items: OrderSummary[];
  nextCursor: string | null;
};
export type CapRaise = {
  createdAt: string;
  dueNgwee: number;
  id: string;
  increaseNgwee: number;
  newCapNgwee: number;
  note: string | null;
  status: 'open' | 'paid' | 'declined' | 'withdrawn';
};
export type PublicUser = {
  completedJobCount: number;
  id: string;
  name: string;
  photoUrl: string | null;
  ratingAvg: number | null;
  ratingCount: number;
  verified: boolean;
};
export type Destination = {
  address: string;
  lat: number;
  lng: number;
};
export type OrderEvent = {
  action:
    | 'pay'
    | 'confirm_payment'
    | 'expire'
    | 'cancel'
    | 'accept_request'
    | 'release_job'
    | 'start_shopping'
    | 'mark_item'
    | 'answer_substitute'
    | 'request_cap_raise'
    | 'withdraw_cap_raise'
    | 'pay_cap_raise'
    | 'decline_cap_raise'
    | 'add_receipt'
    | 'remove_receipt'
    | 'report_nothing_available'
    | 'accept_order'
    | 'reject_order'
    | 'start_preparing'
    | 'mark_ready'
    | 'offer_to_couriers'
    | 'withdraw_courier_offer'
    | 'accept_delivery'
    | 'release_delivery'
    | 'hand_over'
    | 'start_delivery'
    | 'deliver'
    | 'reissue_delivery_code'
    | 'set_call_permission'
    | 'abandon_job'
    | 'fail';
  createdAt: string;
  status:
    | 'draft'
    | 'posted'
    | 'placed'
    | 'accepted'
    | 'shopping'
    | 'receipt_uploaded'
    | 'preparing'
    | 'ready'
    | 'delivering'
    | 'handed_over'
    | 'picked_up'
    | 'delivered'
    | 'rejected'
    | 'cancelled'
    | 'expired'
    | 'failed';
};
export type OrderItem = {
  id: string;
  name: string;
  photoUrl: string | null;
  priceNgwee: number | null;
  productId: string | null;
  quantity: number;
  status:
    'pending' | 'found' | 'missing' | 'substitute_proposed' | 'substituted' | 'substitute_declined';
  substituteDeadlineAt: string | null;
  substituteName: string | null;
  substitutePhotoUrl: string | null;
  substituteProposedAt: string | null;
};
export type Payment = {
  amountNgwee: number;
  capRaiseId: string | null;
  createdAt: string;
  failureReason:
    | (
        | 'insufficient_funds'
        | 'declined'
        | 'prompt_expired'
        | 'number_not_registered'
        | 'limit_exceeded'
        | 'provider_error'
        | null
      )
    | (
        | 'insufficient_funds'
        | 'declined'
        | 'prompt_expired'
        | 'number_not_registered'
        | 'limit_exceeded'
        | 'provider_error'
        | null
      );
  id: string;
  msisdn: string;
  provider: 'mtn' | 'airtel';
  status: 'pending' | 'success' | 'failed';
};
export type Point = {
  lat: number;
  lng: number;
};
export type Position = {
  lat: number;
  lng: number;
  recordedAt: string;
};
export type Receipt = {
  amountNgwee: number;
  createdAt: string;
  id: string;
  imageUrl: string | null;
  isDeclared: boolean;
};
export type Order = {
  abandonedAt: string | null;
  allowedActions: (
    | 'pay'
    | 'confirm_payment'
    | 'expire'
    | 'cancel'
    | 'accept_request'
    | 'release_job'
    | 'start_shopping'
    | 'mark_item'
    | 'answer_substitute'
    | 'request_cap_raise'
    | 'withdraw_cap_raise'
    | 'pay_cap_raise'
    | 'decline_cap_raise'
    | 'add_receipt'
    | 'remove_receipt'
    | 'report_nothing_available'
    | 'accept_order'
    | 'reject_order'
    | 'start_preparing'
    | 'mark_ready'
    | 'offer_to_couriers'
    | 'withdraw_courier_offer'
    | 'accept_delivery'
    | 'release_delivery'
    | 'hand_over'
    | 'start_delivery'
    | 'deliver'
    | 'reissue_delivery_code'
    | 'set_call_permission'
    | 'abandon_job'
    | 'fail'
  )[];
  budgetCapNgwee: number | null;
  capRaises: CapRaise[];
  closeNote: string | null;
  closeReason:
    | (
        | 'not_paid'
        | 'not_accepted'
        | 'out_of_stock'
        | 'customer_cancelled'
        | 'vendor_cancelled'
        | 'vendor_rejected'
        | 'nothing_available'
        | 'closed_by_admin'
        | null
      )
    | (
        | 'not_paid'
        | 'not_accepted'
        | 'out_of_stock'
        | 'customer_cancelled'
        | 'vendor_cancelled'
        | 'vendor_rejected'
        | 'nothing_available'
        | 'closed_by_admin'
        | null
      );
  closedAt: string | null;
  commissionNgwee: number | null;
  courier: PublicUser | null;
  createdAt: string;
  customer: PublicUser;
  customerName: string;
  customerPhone: string | null;
  deadlineAt: string | null;
  deliveryCode: string | null;
  deliveryEarningNgwee: number | null;
  destination: Destination | null;
  dueNgwee: number;
  earningNgwee: number | null;
  events: OrderEvent[];
  feeNgwee: number;
  handoverPhotoUrl: string | null;
  id: string;
  isCallAllowed: boolean;
  isDeliveryCodeLocked: boolean;
  itemCount: number;
  items: OrderItem[];
  neighbourhood: string | null;
  offeredAt: string | null;
  overdueAt: string | null;
  paidAt: string | null;
  parties: (
    | 'customer'
    | 'vendor'
    | 'shopper'
    | 'courier'
    | 'delivery_agent'
    | 'candidate'
    | 'admin'
    | 'system'
  )[];
  payment: Payment | null;
  pickup: Point | null;
  position: Position | null;
  preferredStore: string | null;
  previewItems: ItemPreview[];
  receipts: Receipt[];
  reference: string;
  refundNgwee: number;
  shopper: PublicUser | null;
  status:
    | 'draft'
    | 'posted'
    | 'placed'
    | 'accepted'
    | 'shopping'
    | 'receipt_uploaded'
    | 'preparing'
    | 'ready'
    | 'delivering'
    | 'handed_over'
    | 'picked_up'
    | 'delivered'
    | 'rejected'
    | 'cancelled'
    | 'expired'
    | 'failed';
  store: OrderStore | null;
  storeType:
    ('supermarket' | 'pharmacy' | 'market' | null) | ('supermarket' | 'pharmacy' | 'market' | null);
  subtotalNgwee: number;
  totalNgwee: number;
  type: 'catalogue' | 'request';
  vendor: PublicUser | null;
  walletEntries: WalletTxn[];
};
export type Reason = {
  reason: string;
};
export type CallPermission = {
  isCallAllowed: boolean;
};
export type Cancellation = {
  reason?: string;
};
export type NewCapRaise = {
  newCapNgwee: number;
  note?: string;
};
export type DeliveryConfirmation = {
  code: string;
};
export type Handover = {
  courierCode: string;
  photoId: string;
};
export type ItemMark = {
  priceNgwee?: number;
  status: 'found' | 'missing' | 'pending';
};
export type SubstituteProposal = {
  name: string;
  photoId?: string;
  priceNgwee: number;
};
export type SubstituteAnswer = {
  isApproved: boolean;
  proposedAt: string;
};
export type PaymentRequest = {
  capRaiseId?: string;
  phone?: string;
  provider?: 'mtn' | 'airtel';
  useWallet?: boolean;
};
export type NewReceipt = {
  amountNgwee: number;
  isDeclared?: boolean;
  photoId: string;
};
export type GoOnline = {
  lat: number;
  lng: number;
  role: 'shopper' | 'courier';
};
export type PositionResult = {
  isTrackingNeeded: boolean;
};
export type PositionUpdate = {
  lat: number;
  lng: number;
  recordedAt: string;
};
export type ShoppingRequest = {
  address: string;
  budgetCapNgwee: number;
  items: string[];
  lat: number;
  lng: number;
  preferredStore?: string;
  storeType: 'supermarket' | 'pharmacy' | 'market';
};
export type ShopperAvailability = {
  shopperCount: number;
};
export type RequestQuote = {
  feeNgwee: number;
  totalNgwee: number;
};
export type Wallet = {
  availableNgwee: number;
  nextCredit: WalletTxn | null;
  pendingNgwee: number;
};
export type WalletTxnPage = {
  items: WalletTxn[];
  nextCursor: string | null;
};
export const {
  useGetConfigQuery,
  useGetHealthQuery,
  useGetMeQuery,
  useGetMediaQuery,
  useListOffersQuery,
  useListOrdersQuery,
  useGetOrderQuery,
  useGetOrderPhotoQuery,
  useGetPresenceQuery,
  useGetShopperAvailabilityQuery,
  useQuoteRequestQuery,
  useGetWalletQuery,
  useListWalletTransactionsQuery,
} = injectedRtkApi;
