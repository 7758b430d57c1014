import { baseApi as api } from './core/baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listAddresses: build.query<ListAddressesApiResponse, ListAddressesApiArg>({
      query: () => ({ url: `/addresses` }),
    }),
    deleteAddress: build.mutation<DeleteAddressApiResponse, DeleteAddressApiArg>({
      query: queryArg => ({
        url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    saveAddress: build.mutation<SaveAddressApiResponse, SaveAddressApiArg>({
      query: queryArg => ({
        url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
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
    quoteCart: build.query<QuoteCartApiResponse, QuoteCartApiArg>({
      query: queryArg => ({
        url: `/cart/quote`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listUnreadThreads: build.query<ListUnreadThreadsApiResponse, ListUnreadThreadsApiArg>({
      query: () => ({ url: `/chat/unread` }),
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
    cancelDeletion: build.mutation<CancelDeletionApiResponse, CancelDeletionApiArg>({
      query: queryArg => ({
        url: `/me/deletion`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getDeletionState: build.query<GetDeletionStateApiResponse, GetDeletionStateApiArg>({
      query: () => ({ url: `/me/deletion` }),
    }),
    requestDeletion: build.mutation<RequestDeletionApiResponse, RequestDeletionApiArg>({
      query: queryArg => ({
        url: `/me/deletion`,
        method: 'PUT',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    confirmClosingPayout: build.mutation<
      ConfirmClosingPayoutApiResponse,
      ConfirmClosingPayoutApiArg
    >({
      query: queryArg => ({
        url: `/me/deletion/closing-payout`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    withdrawLocationConsent: build.mutation<
      WithdrawLocationConsentApiResponse,
      WithdrawLocationConsentApiArg
    >({
      query: queryArg => ({
        url: `/me/location-consent`,
        method: 'DELETE',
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
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: queryArg => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: queryArg => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    markAllNotificationsRead: build.mutation<
      MarkAllNotificationsReadApiResponse,
      MarkAllNotificationsReadApiArg
    >({
      query: queryArg => ({
        url: `/notifications/read-all`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getNotificationSettings: build.query<
      GetNotificationSettingsApiResponse,
      GetNotificationSettingsApiArg
    >({
      query: () => ({ url: `/notifications/settings` }),
    }),
    updateNotificationSettings: build.mutation<
      UpdateNotificationSettingsApiResponse,
      UpdateNotificationSettingsApiArg
    >({
      query: queryArg => ({
        url: `/notifications/settings`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listUnreadNotifications: build.query<
      ListUnreadNotificationsApiResponse,
      ListUnreadNotificationsApiArg
    >({
      query: () => ({ url: `/notifications/unread` }),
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
    createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
      query: queryArg => ({
        url: `/orders`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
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
    acceptOrder: build.mutation<AcceptOrderApiResponse, AcceptOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/accept`,
        method: 'POST',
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
    getDigitalReceipt: build.query<GetDigitalReceiptApiResponse, GetDigitalReceiptApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/digital-receipt`,
      }),
    }),
    getDisputeState: build.query<GetDisputeStateApiResponse, GetDisputeStateApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/disputes`,
      }),
    }),
    openDispute: build.mutation<OpenDisputeApiResponse, OpenDisputeApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/disputes`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getDisputePhoto: build.query<GetDisputePhotoApiResponse, GetDisputePhotoApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/disputes/${encodeURIComponent(String(queryArg.disputeId))}/photo`,
        params: {
          size: queryArg.size,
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
    markReady: build.mutation<MarkReadyApiResponse, MarkReadyApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/mark-ready`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/messages`,
        params: {
          cursor: queryArg.cursor,
          after: queryArg.after,
          limit: queryArg.limit,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/messages`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    markMessagesRead: build.mutation<MarkMessagesReadApiResponse, MarkMessagesReadApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/messages/read`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getMessagePhoto: build.query<GetMessagePhotoApiResponse, GetMessagePhotoApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/messages/${encodeURIComponent(String(queryArg.messageId))}/photo`,
        params: {
          size: queryArg.size,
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
    rejectOrder: build.mutation<RejectOrderApiResponse, RejectOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/reject`,
        method: 'POST',
        body: queryArg.body,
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
    getReviewState: build.query<GetReviewStateApiResponse, GetReviewStateApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/review`,
      }),
    }),
    createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/review`,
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
    startPreparing: build.mutation<StartPreparingApiResponse, StartPreparingApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/start-preparing`,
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
    listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
      query: queryArg => ({
        url: `/products`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          lat: queryArg.lat,
          lng: queryArg.lng,
          category: queryArg.category,
        },
      }),
    }),
    searchProducts: build.query<SearchProductsApiResponse, SearchProductsApiArg>({
      query: queryArg => ({
        url: `/products/search`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          lat: queryArg.lat,
          lng: queryArg.lng,
          category: queryArg.category,
          query: queryArg.query,
          storeId: queryArg.storeId,
        },
      }),
    }),
    getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
      query: queryArg => ({ url: `/products/${encodeURIComponent(String(queryArg.productId))}` }),
    }),
    listLinkStats: build.query<ListLinkStatsApiResponse, ListLinkStatsApiArg>({
      query: queryArg => ({
        url: `/promoter/links`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listPromotableProducts: build.query<
      ListPromotableProductsApiResponse,
      ListPromotableProductsApiArg
    >({
      query: queryArg => ({
        url: `/promoter/products`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          query: queryArg.query,
          category: queryArg.category,
          sort: queryArg.sort,
        },
      }),
    }),
    getPromoterStats: build.query<GetPromoterStatsApiResponse, GetPromoterStatsApiArg>({
      query: queryArg => ({
        url: `/promoter/stats`,
        params: {
          dayCount: queryArg.dayCount,
        },
      }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/ready` }),
    }),
    createReferralLink: build.mutation<CreateReferralLinkApiResponse, CreateReferralLinkApiArg>({
      query: queryArg => ({
        url: `/referral-links`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getReferralLink: build.query<GetReferralLinkApiResponse, GetReferralLinkApiArg>({
      query: queryArg => ({ url: `/referral-links/${encodeURIComponent(String(queryArg.code))}` }),
    }),
    recordReferralClick: build.mutation<RecordReferralClickApiResponse, RecordReferralClickApiArg>({
      query: queryArg => ({
        url: `/referral-links/${encodeURIComponent(String(queryArg.code))}/clicks`,
        method: 'POST',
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
    listStores: build.query<ListStoresApiResponse, ListStoresApiArg>({
      query: queryArg => ({
        url: `/stores`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          lat: queryArg.lat,
          lng: queryArg.lng,
          category: queryArg.category,
          query: queryArg.query,
        },
      }),
    }),
    getStore: build.query<GetStoreApiResponse, GetStoreApiArg>({
      query: queryArg => ({
        url: `/stores/${encodeURIComponent(String(queryArg.storeId))}`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    listStoreProducts: build.query<ListStoreProductsApiResponse, ListStoreProductsApiArg>({
      query: queryArg => ({
        url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/products`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getStoreReferral: build.query<GetStoreReferralApiResponse, GetStoreReferralApiArg>({
      query: queryArg => ({
        url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/referral`,
      }),
    }),
    applyReferralCode: build.mutation<ApplyReferralCodeApiResponse, ApplyReferralCodeApiArg>({
      query: queryArg => ({
        url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/referral`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
      query: queryArg => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}/reviews`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          role: queryArg.role,
        },
      }),
    }),
    getVendorOrderCounts: build.query<GetVendorOrderCountsApiResponse, GetVendorOrderCountsApiArg>({
      query: () => ({ url: `/vendor/order-counts` }),
    }),
    listVendorOrders: build.query<ListVendorOrdersApiResponse, ListVendorOrdersApiArg>({
      query: queryArg => ({
        url: `/vendor/orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          stage: queryArg.stage,
        },
      }),
    }),
    listVendorProducts: build.query<ListVendorProductsApiResponse, ListVendorProductsApiArg>({
      query: queryArg => ({
        url: `/vendor/products`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          inventoryFilter: queryArg.inventoryFilter,
          query: queryArg.query,
        },
      }),
    }),
    createProduct: build.mutation<CreateProductApiResponse, CreateProductApiArg>({
      query: queryArg => ({
        url: `/vendor/products`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteProduct: build.mutation<DeleteProductApiResponse, DeleteProductApiArg>({
      query: queryArg => ({
        url: `/vendor/products/${encodeURIComponent(String(queryArg.productId))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getVendorProduct: build.query<GetVendorProductApiResponse, GetVendorProductApiArg>({
      query: queryArg => ({
        url: `/vendor/products/${encodeURIComponent(String(queryArg.productId))}`,
      }),
    }),
    updateProduct: build.mutation<UpdateProductApiResponse, UpdateProductApiArg>({
      query: queryArg => ({
        url: `/vendor/products/${encodeURIComponent(String(queryArg.productId))}`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getSalesReport: build.query<GetSalesReportApiResponse, GetSalesReportApiArg>({
      query: queryArg => ({
        url: `/vendor/sales`,
        params: {
          dayCount: queryArg.dayCount,
        },
      }),
    }),
    getVendorStore: build.query<GetVendorStoreApiResponse, GetVendorStoreApiArg>({
      query: () => ({ url: `/vendor/store` }),
    }),
    updateStore: build.mutation<UpdateStoreApiResponse, UpdateStoreApiArg>({
      query: queryArg => ({
        url: `/vendor/store`,
        method: 'PATCH',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    createStore: build.mutation<CreateStoreApiResponse, CreateStoreApiArg>({
      query: queryArg => ({
        url: `/vendor/store`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getVerification: build.query<GetVerificationApiResponse, GetVerificationApiArg>({
      query: () => ({ url: `/verification` }),
    }),
    submitApplication: build.mutation<SubmitApplicationApiResponse, SubmitApplicationApiArg>({
      query: queryArg => ({
        url: `/verification/applications`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    startAssessment: build.mutation<StartAssessmentApiResponse, StartAssessmentApiArg>({
      query: queryArg => ({
        url: `/verification/assessments`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    submitAssessment: build.mutation<SubmitAssessmentApiResponse, SubmitAssessmentApiArg>({
      query: queryArg => ({
        url: `/verification/assessments/${encodeURIComponent(String(queryArg.attemptId))}/answers`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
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
    getWalletTransaction: build.query<GetWalletTransactionApiResponse, GetWalletTransactionApiArg>({
      query: queryArg => ({
        url: `/wallet/transactions/${encodeURIComponent(String(queryArg.transactionId))}`,
      }),
    }),
    requestWithdrawal: build.mutation<RequestWithdrawalApiResponse, RequestWithdrawalApiArg>({
      query: queryArg => ({
        url: `/wallet/withdrawals`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getWorkSummary: build.query<GetWorkSummaryApiResponse, GetWorkSummaryApiArg>({
      query: () => ({ url: `/work-summary` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type ListAddressesApiResponse = /** status 200 Successful response */ AddressList;
export type ListAddressesApiArg = void;
export type DeleteAddressApiResponse = unknown;
export type DeleteAddressApiArg = {
  addressId: string;
  'Idempotency-Key'?: string;
};
export type SaveAddressApiResponse = /** status 200 Successful response */ Address;
export type SaveAddressApiArg = {
  addressId: string;
  'Idempotency-Key'?: string;
  body: AddressDetails;
};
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
export type QuoteCartApiResponse = /** status 200 Successful response */ CartQuote;
export type QuoteCartApiArg = {
  'Idempotency-Key'?: string;
  body: Cart;
};
export type ListUnreadThreadsApiResponse = /** status 200 Successful response */ UnreadThreadList;
export type ListUnreadThreadsApiArg = void;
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
export type CancelDeletionApiResponse = /** status 200 Successful response */ DeletionState;
export type CancelDeletionApiArg = {
  'Idempotency-Key'?: string;
};
export type GetDeletionStateApiResponse = /** status 200 Successful response */ DeletionState;
export type GetDeletionStateApiArg = void;
export type RequestDeletionApiResponse = /** status 200 Successful response */ DeletionState;
export type RequestDeletionApiArg = {
  'Idempotency-Key'?: string;
};
export type ConfirmClosingPayoutApiResponse = /** status 200 Successful response */ DeletionState;
export type ConfirmClosingPayoutApiArg = {
  'Idempotency-Key'?: string;
  body: ClosingPayout;
};
export type WithdrawLocationConsentApiResponse = /** status 200 Successful response */ User;
export type WithdrawLocationConsentApiArg = {
  'Idempotency-Key'?: string;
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
export type ListNotificationsApiResponse = /** status 200 Successful response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  'Idempotency-Key'?: string;
  body: NotificationIds;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = {
  'Idempotency-Key'?: string;
  body: NotificationCutoff;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 Successful response */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse =
  /** status 200 Successful response */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  'Idempotency-Key'?: string;
  body: NotificationSettingsInput;
};
export type ListUnreadNotificationsApiResponse =
  /** status 200 Successful response */ UnreadNotifications;
export type ListUnreadNotificationsApiArg = void;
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
export type CreateOrderApiResponse = /** status 200 Successful response */ Order;
export type CreateOrderApiArg = {
  'Idempotency-Key'?: string;
  body: NewOrder;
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
export type AcceptOrderApiResponse = /** status 200 Successful response */ Order;
export type AcceptOrderApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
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
export type GetDigitalReceiptApiResponse = /** status 200 Successful response */ DigitalReceipt;
export type GetDigitalReceiptApiArg = {
  orderId: string;
};
export type GetDisputeStateApiResponse = /** status 200 Successful response */ DisputeState;
export type GetDisputeStateApiArg = {
  orderId: string;
};
export type OpenDisputeApiResponse = /** status 201 Successful response */ DisputeState;
export type OpenDisputeApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: NewDispute;
};
export type GetDisputePhotoApiResponse = /** status 200 Successful response */ Blob;
export type GetDisputePhotoApiArg = {
  orderId: string;
  disputeId: string;
  size?: 'full' | 'thumbnail';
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
export type MarkReadyApiResponse = /** status 200 Successful response */ Order;
export type MarkReadyApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type ListMessagesApiResponse = /** status 200 Successful response */ MessagePage;
export type ListMessagesApiArg = {
  orderId: string;
  cursor?: number;
  after?: number;
  limit?: number;
};
export type SendMessageApiResponse = /** status 201 Successful response */ Message;
export type SendMessageApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: MessageInput;
};
export type MarkMessagesReadApiResponse = unknown;
export type MarkMessagesReadApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: ReadMarkInput;
};
export type GetMessagePhotoApiResponse = /** status 200 Successful response */ Blob;
export type GetMessagePhotoApiArg = {
  orderId: string;
  messageId: string;
  size?: 'full' | 'thumbnail';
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
export type RejectOrderApiResponse = /** status 200 Successful response */ Order;
export type RejectOrderApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: Reason;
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
export type GetReviewStateApiResponse = /** status 200 Successful response */ ReviewState;
export type GetReviewStateApiArg = {
  orderId: string;
};
export type CreateReviewApiResponse = /** status 201 Successful response */ Review;
export type CreateReviewApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  body: NewReview;
};
export type StartDeliveryApiResponse = /** status 200 Successful response */ Order;
export type StartDeliveryApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
};
export type StartPreparingApiResponse = /** status 200 Successful response */ Order;
export type StartPreparingApiArg = {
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
export type ListProductsApiResponse = /** status 200 Successful response */ ProductPage;
export type ListProductsApiArg = {
  cursor?: string;
  limit?: number;
  lat: number;
  lng: number;
  category?:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
};
export type SearchProductsApiResponse = /** status 200 Successful response */ ProductPage;
export type SearchProductsApiArg = {
  cursor?: string;
  limit?: number;
  lat: number;
  lng: number;
  category?:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
  query: string;
  storeId?: string;
};
export type GetProductApiResponse = /** status 200 Successful response */ ProductDetail;
export type GetProductApiArg = {
  productId: string;
};
export type ListLinkStatsApiResponse = /** status 200 Successful response */ LinkStatsPage;
export type ListLinkStatsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListPromotableProductsApiResponse =
  /** status 200 Successful response */ PromotableProductPage;
export type ListPromotableProductsApiArg = {
  cursor?: string;
  limit?: number;
  query?: string;
  category?:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
  sort?: 'earnings' | 'rate';
};
export type GetPromoterStatsApiResponse = /** status 200 Successful response */ PromoterStats;
export type GetPromoterStatsApiArg = {
  dayCount: 7 | 30;
};
export type GetReadinessApiResponse = /** status 200 Successful response */ Health;
export type GetReadinessApiArg = void;
export type CreateReferralLinkApiResponse = /** status 200 Successful response */ ReferralLink;
export type CreateReferralLinkApiArg = {
  'Idempotency-Key'?: string;
  body: NewReferralLink;
};
export type GetReferralLinkApiResponse = /** status 200 Successful response */ ReferralLink;
export type GetReferralLinkApiArg = {
  code: string;
};
export type RecordReferralClickApiResponse = unknown;
export type RecordReferralClickApiArg = {
  code: string;
  'Idempotency-Key'?: string;
  body: ReferralClick;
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
export type ListStoresApiResponse = /** status 200 Successful response */ NearbyStorePage;
export type ListStoresApiArg = {
  cursor?: string;
  limit?: number;
  lat: number;
  lng: number;
  category?:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
  query?: string;
};
export type GetStoreApiResponse = /** status 200 Successful response */ StoreDetail;
export type GetStoreApiArg = {
  storeId: string;
  lat: number;
  lng: number;
};
export type ListStoreProductsApiResponse = /** status 200 Successful response */ ProductPage;
export type ListStoreProductsApiArg = {
  storeId: string;
  cursor?: string;
  limit?: number;
};
export type GetStoreReferralApiResponse = /** status 200 Successful response */ StoreReferral;
export type GetStoreReferralApiArg = {
  storeId: string;
};
export type ApplyReferralCodeApiResponse = /** status 200 Successful response */ StoreReferral;
export type ApplyReferralCodeApiArg = {
  storeId: string;
  'Idempotency-Key'?: string;
  body: ReferralCode;
};
export type ListReviewsApiResponse = /** status 200 Successful response */ ReviewPage;
export type ListReviewsApiArg = {
  userId: string;
  cursor?: string;
  limit?: number;
  role?: 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';
};
export type GetVendorOrderCountsApiResponse =
  /** status 200 Successful response */ VendorOrderCounts;
export type GetVendorOrderCountsApiArg = void;
export type ListVendorOrdersApiResponse = /** status 200 Successful response */ VendorOrderPage;
export type ListVendorOrdersApiArg = {
  cursor?: string;
  limit?: number;
  stage: 'new' | 'preparing' | 'ready' | 'done';
};
export type ListVendorProductsApiResponse = /** status 200 Successful response */ VendorProductPage;
export type ListVendorProductsApiArg = {
  cursor?: string;
  limit?: number;
  inventoryFilter?: 'all' | 'low_stock' | 'sold_out' | 'hidden';
  query?: string;
};
export type CreateProductApiResponse = /** status 201 Successful response */ VendorProduct;
export type CreateProductApiArg = {
  'Idempotency-Key'?: string;
  body: NewProduct;
};
export type DeleteProductApiResponse = unknown;
export type DeleteProductApiArg = {
  productId: string;
  'Idempotency-Key'?: string;
};
export type GetVendorProductApiResponse = /** status 200 Successful response */ VendorProduct;
export type GetVendorProductApiArg = {
  productId: string;
};
export type UpdateProductApiResponse = /** status 200 Successful response */ VendorProduct;
export type UpdateProductApiArg = {
  productId: string;
  'Idempotency-Key'?: string;
  body: ProductChanges;
};
export type GetSalesReportApiResponse = /** status 200 Successful response */ SalesReport;
export type GetSalesReportApiArg = {
  dayCount: 7 | 30;
};
export type GetVendorStoreApiResponse = /** status 200 Successful response */ OwnStore;
export type GetVendorStoreApiArg = void;
export type UpdateStoreApiResponse = /** status 200 Successful response */ OwnStore;
export type UpdateStoreApiArg = {
  'Idempotency-Key'?: string;
  body: StoreChanges;
};
export type CreateStoreApiResponse = /** status 201 Successful response */ OwnStore;
export type CreateStoreApiArg = {
  'Idempotency-Key'?: string;
  body: NewStore;
};
export type GetVerificationApiResponse = /** status 200 Successful response */ Verification;
export type GetVerificationApiArg = void;
export type SubmitApplicationApiResponse = /** status 201 Successful response */ Verification;
export type SubmitApplicationApiArg = {
  'Idempotency-Key'?: string;
  body: ApplicationInput;
};
export type StartAssessmentApiResponse = /** status 200 Successful response */ AssessmentAttempt;
export type StartAssessmentApiArg = {
  'Idempotency-Key'?: string;
};
export type SubmitAssessmentApiResponse = /** status 200 Successful response */ AssessmentResult;
export type SubmitAssessmentApiArg = {
  attemptId: string;
  'Idempotency-Key'?: string;
  body: AssessmentAnswers;
};
export type GetWalletApiResponse = /** status 200 Successful response */ Wallet;
export type GetWalletApiArg = void;
export type ListWalletTransactionsApiResponse = /** status 200 Successful response */ WalletTxnPage;
export type ListWalletTransactionsApiArg = {
  cursor?: string;
  limit?: number;
  kind?: 'credit' | 'refund' | 'payment' | 'withdrawal';
};
export type GetWalletTransactionApiResponse = /** status 200 Successful response */ WalletTxn;
export type GetWalletTransactionApiArg = {
  transactionId: string;
};
export type RequestWithdrawalApiResponse = /** status 200 Successful response */ WalletTxn;
export type RequestWithdrawalApiArg = {
  'Idempotency-Key'?: string;
  body: NewWithdrawal;
};
export type GetWorkSummaryApiResponse = /** status 200 Successful response */ WorkSummary;
export type GetWorkSummaryApiArg = void;
export type Address = {
  address: string;
  id: string;
  label: string;
  lat: number;
  lng: number;
  neighbourhood: string | null;
};
export type AddressList = {
  items: Address[];
  maxAddressCount: number;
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
export type AddressDetails = {
  address: string;
  label: string;
  lat: number;
  lng: number;
};
export type CodeSent = {
  phone: string;
  resendAfterSeconds: number;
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
export type QuotedLine = {
  hasPriceChanged: boolean;
  isLowStock: boolean;
  priceNgwee: number | null;
  problem:
    | ('product_removed' | 'product_sold_out' | 'insufficient_stock' | null)
    | ('product_removed' | 'product_sold_out' | 'insufficient_stock' | null);
  productId: string;
  stock: number;
  totalNgwee: number;
};
export type OpeningStatus = {
  closesAt: string | null;
  isOpen: boolean;
  opensAt: string | null;
};
export type StoreSummary = {
  category:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
  id: string;
  logoUrl: string | null;
  name: string;
  openingStatus: OpeningStatus;
  ratingAvg: number | null;
  ratingCount: number;
  status: 'active' | 'paused';
  vendorId: string;
  verified: boolean;
};
export type CartQuote = {
  distanceMeters: number;
  feeNgwee: number | null;
  isAvailable: boolean;
  lines: QuotedLine[];
  store: StoreSummary;
  storeProblem:
    | ('store_paused' | 'store_too_far' | 'store_closed' | null)
    | ('store_paused' | 'store_too_far' | 'store_closed' | null);
  subtotalNgwee: number;
  totalNgwee: number;
};
export type CartLine = {
  productId: string;
  quantity: number;
  seenPriceNgwee?: number;
};
export type Cart = {
  lat: number;
  lines: CartLine[];
  lng: number;
  storeId: string;
};
export type UnreadThread = {
  lastSequence: number;
  orderId: string;
  role: 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';
  unreadCount: number;
};
export type UnreadThreadList = {
  items: UnreadThread[];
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
export type OrderId = {
  orderId: string;
};
export type LocationUpdate = {
  lat: number;
  lng: number;
  orderId: string;
  recordedAt: string;
};
export type Message = {
  clientId: string | null;
  id: string;
  imageUrl: string | null;
  orderId: string;
  senderId: string;
  senderName: string;
  senderRole: 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';
  sentAt: string;
  sequence: number;
  text: string | null;
};
export type ReadMark = {
  firstSequence: number;
  orderId: string;
  readSequence: number;
  userId: string;
};
export type NotificationPayload = {
  amountNgwee?: number;
  messageCount?: number;
  orderId?: string;
  orderReference?: string;
  productId?: string;
  transactionId?: string;
};
export type Notification = {
  createdAt: string;
  id: string;
  isMuted: boolean;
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
    | 'job_abandoned'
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
    | 'product_blocked'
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
  role: 'shopper' | 'courier';
  storeType:
    ('supermarket' | 'pharmacy' | 'market' | null) | ('supermarket' | 'pharmacy' | 'market' | null);
  tripDistanceMeters: number | null;
};
export type Presence = {
  courierCode: string | null;
  expiredAt: string | null;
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
export type StockChange = {
  storeId: string;
};
export type Typing = {
  orderId: string;
  userId: string;
};
export type Withdrawal = {
  completedAt: string | null;
  externalRef: string | null;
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
};
export type WalletTxn = {
  amountNgwee: number;
  availableAt: string | null;
  createdAt: string;
  deductedNgwee: number;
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
  withdrawal: Withdrawal | null;
};
export type SocketEvents = {
  'account:updated': User;
  'dispute:updated': OrderId;
  'location:update': LocationUpdate;
  'message:new': Message;
  'message:read': ReadMark;
  'notification:new': Notification;
  'offer:new': Offer;
  'offer:removed': OrderId;
  'order:removed': OrderId;
  'order:updated': OrderId;
  'presence:changed': Presence;
  'status:changed': StatusChange;
  'stock:changed': StockChange;
  typing: Typing;
  'wallet:updated': WalletTxn;
};
export type Health = {
  status: string;
};
export type UserUpdate = {
  lastRole?: 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';
  name?: string;
  photoId?: string | null;
};
export type BlockingOrder = {
  id: string;
  reference: string;
  role: 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';
};
export type DeletionBlockers = {
  activeOrders: BlockingOrder[];
  availableNgwee: number;
  disputedOrders: BlockingOrder[];
  hasIndirectOrder: boolean;
  hasUnresolvedTransfer: boolean;
  isBalanceBelowMinimum: boolean;
  isEmpty: boolean;
  isWalletBlocked: boolean;
  pendingNgwee: number;
};
export type DeletionState = {
  blockers: DeletionBlockers;
  hasFailedClosingPayout: boolean;
  isCancellable: boolean;
  isClosingPayoutDue: boolean;
  requestedAt: string | null;
};
export type ClosingPayout = {
  phone: string;
  provider: 'mtn' | 'airtel';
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
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type NotificationIds = {
  ids: string[];
};
export type NotificationCutoff = {
  newestCreatedAt: string;
};
export type NotificationSettings = {
  mutedTypes: (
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
    | 'job_abandoned'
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
    | 'product_blocked'
    | 'dispute_opened'
    | 'dispute_resolved'
  )[];
};
export type NotificationSettingsInput = {
  isMuted: boolean;
  types: (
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
    | 'job_abandoned'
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
    | 'product_blocked'
    | 'dispute_opened'
    | 'dispute_resolved'
  )[];
};
export type UnreadNotifications = {
  items: Notification[];
  unreadCount: number;
};
export type OfferList = {
  hasMore: boolean;
  items: Offer[];
  radiusMeters: number;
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
  abandonedAt: string | null;
  closedAt: string | null;
  createdAt: string;
  customerName: string;
  deadlineAt: string | null;
  earningNgwee: number | null;
  id: string;
  isSettledAsDelivered: boolean;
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
  isSettledAsDelivered: boolean;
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
  revision: number;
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
export type NewOrder = {
  address: string;
  expectedTotalNgwee: number;
  lat: number;
  lines: CartLine[];
  lng: number;
  previousOrderId?: string | null;
  storeId: string;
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
export type ReceiptOrder = {
  budgetCapNgwee: number | null;
  feeNgwee: number;
  items: OrderItem[];
  reference: string;
  store: OrderStore | null;
  storeType:
    ('supermarket' | 'pharmacy' | 'market' | null) | ('supermarket' | 'pharmacy' | 'market' | null);
  subtotalNgwee: number;
  type: 'catalogue' | 'request';
};
export type ReceiptPayment = {
  amountNgwee: number;
  externalRef: string | null;
  id: string;
  msisdn: string | null;
  paidAt: string;
  provider: ('mtn' | 'airtel' | null) | ('mtn' | 'airtel' | null);
};
export type DigitalReceipt = {
  netPaidNgwee: number;
  order: ReceiptOrder;
  paidAt: string;
  payments: ReceiptPayment[];
  refunds: WalletTxn[];
  state: 'open' | 'completed' | 'refunded';
  totalNgwee: number;
};
export type Dispute = {
  createdAt: string;
  deductionNgwee: number;
  description: string | null;
  id: string;
  isOwn: boolean;
  photoUrl: string | null;
  reason:
    | 'missing_items'
    | 'damaged_items'
    | 'not_delivered'
    | 'wrong_amount'
    | 'unreachable_person'
    | 'behaviour'
    | 'other';
  refundNgwee: number;
  reporterRole: 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';
  resolutionNote: string | null;
  resolvedAt: string | null;
  status: 'open' | 'dismissed' | 'refunded';
};
export type DisputeState = {
  disputes: Dispute[];
  refusal:
    | ('dispute_already_open' | 'dispute_period_ended' | null)
    | ('dispute_already_open' | 'dispute_period_ended' | null);
};
export type NewDispute = {
  description: string;
  photoId?: string;
  reason:
    | 'missing_items'
    | 'damaged_items'
    | 'not_delivered'
    | 'wrong_amount'
    | 'unreachable_person'
    | 'behaviour'
    | 'other';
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
  keepPhoto?: boolean;
  name: string;
  photoId?: string;
  priceNgwee: number;
};
export type SubstituteAnswer = {
  isApproved: boolean;
  proposedAt: string;
};
export type MessagePage = {
  firstSequence: number;
  items: Message[];
  lastSequence: number;
  nextCursor: string | null;
  readMarks: ReadMark[];
  readOnlyAt: string | null;
};
export type MessageInput = {
  clientId?: string;
  photoId?: string;
  text?: string;
};
export type ReadMarkInput = {
  sequence: number;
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
export type Review = {
  createdAt: string;
  id: string;
  raterName: string;
  stars: number;
  text: string | null;
};
export type ReviewTarget = {
  role: 'customer' | 'vendor' | 'promoter' | 'shopper' | 'courier';
  user: PublicUser;
};
export type ReviewState = {
  refusal:
    | (
        | 'review_before_delivery'
        | 'review_without_target'
        | 'review_of_self'
        | 'review_of_deleted_user'
        | 'review_exists'
        | null
      )
    | (
        | 'review_before_delivery'
        | 'review_without_target'
        | 'review_of_self'
        | 'review_of_deleted_user'
        | 'review_exists'
        | null
      );
  review: Review | null;
  target: ReviewTarget | null;
};
export type NewReview = {
  stars: number;
  text?: string;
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
export type ProductSummary = {
  id: string;
  isLowStock: boolean;
  name: string;
  photoUrl: string;
  priceNgwee: number;
  stock: number;
  storeId: string;
  storeName: string;
  storeOpensAt: string | null;
};
export type ProductPage = {
  items: ProductSummary[];
  nextCursor: string | null;
};
export type ProductDetail = {
  description: string;
  id: string;
  isLowStock: boolean;
  name: string;
  photoUrls: string[];
  priceNgwee: number;
  stock: number;
  store: StoreSummary;
};
export type SharedProduct = {
  commissionPct: number;
  id: string;
  name: string;
  photoUrl: string;
  priceNgwee: number;
};
export type ReferralResults = {
  availableNgwee: number;
  awaitingDeliveryNgwee: number;
  clickCount: number;
  conversionPct: number | null;
  orderCount: number;
  pendingNgwee: number;
};
export type LinkStats = {
  availability: 'available' | 'sold_out' | 'store_paused' | 'hidden' | 'deleted';
  code: string;
  product: SharedProduct;
  results: ReferralResults;
  storeName: string;
  url: string;
};
export type LinkStatsPage = {
  items: LinkStats[];
  nextCursor: string | null;
};
export type PromotableProduct = {
  commissionPct: number;
  id: string;
  linkUrl: string | null;
  name: string;
  neighbourhood: string | null;
  photoUrl: string;
  priceNgwee: number;
  stock: number;
  storeName: string;
  unitCommissionNgwee: number;
};
export type PromotableProductPage = {
  items: PromotableProduct[];
  nextCursor: string | null;
};
export type DailyTotal = {
  amountNgwee: number;
  day: string;
  orderCount: number;
};
export type Trend = {
  amountNgwee: number;
  days: DailyTotal[];
  orderCount: number;
  previousAmountNgwee: number;
};
export type PromoterStats = {
  earnings: Trend;
  totals: ReferralResults;
};
export type ReferralLink = {
  code: string;
  isOwn: boolean;
  productId: string;
  promoterName: string;
  url: string;
};
export type NewReferralLink = {
  productId: string;
};
export type ReferralClick = {
  ageSeconds?: number;
  pageClickId?: string;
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
export type NearbyStore = {
  category:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
  distanceMeters: number;
  feeNgwee: number | null;
  id: string;
  logoUrl: string | null;
  name: string;
  openingStatus: OpeningStatus;
  ratingAvg: number | null;
  ratingCount: number;
  status: 'active' | 'paused';
  vendorId: string;
  verified: boolean;
};
export type NearbyStorePage = {
  items: NearbyStore[];
  nextCursor: string | null;
};
export type DayHours = {
  closingTime: string;
  openingTime: string;
};
export type WeeklyHours = {
  friday: DayHours | null;
  monday: DayHours | null;
  saturday: DayHours | null;
  sunday: DayHours | null;
  thursday: DayHours | null;
  tuesday: DayHours | null;
  wednesday: DayHours | null;
};
export type StoreDetail = {
  category:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
  distanceMeters: number;
  feeNgwee: number | null;
  hours: WeeklyHours | null;
  id: string;
  logoUrl: string | null;
  name: string;
  neighbourhood: string | null;
  openingStatus: OpeningStatus;
  ratingAvg: number | null;
  ratingCount: number;
  status: 'active' | 'paused';
  vendorId: string;
  verified: boolean;
};
export type StoreReferral = {
  link: ReferralLink | null;
};
export type ReferralCode = {
  code: string;
};
export type ReviewPage = {
  items: Review[];
  nextCursor: string | null;
  ratingAvg: number | null;
  ratingCount: number;
  starCounts: number[];
};
export type VendorOrderCounts = {
  new: number;
  preparing: number;
  ready: number;
};
export type VendorOrder = {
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
  closedAt: string | null;
  createdAt: string;
  customerName: string;
  deadlineAt: string | null;
  destination: Destination | null;
  earningNgwee: number | null;
  id: string;
  isSettledAsDelivered: boolean;
  itemCount: number;
  neighbourhood: string | null;
  offeredAt: string | null;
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
export type VendorOrderPage = {
  items: VendorOrder[];
  nextCursor: string | null;
};
export type InventoryCounts = {
  all: number;
  hidden: number;
  lowStock: number;
  soldOut: number;
};
export type VendorProduct = {
  blockReason: string | null;
  commissionPct: number;
  description: string;
  hidden: boolean;
  id: string;
  lastEditId: string | null;
  name: string;
  photoIds: string[];
  photoUrls: string[];
  priceNgwee: number;
  stock: number;
};
export type VendorProductPage = {
  counts: InventoryCounts;
  items: VendorProduct[];
  lowStockThreshold: number;
  nextCursor: string | null;
};
export type NewProduct = {
  commissionPct?: number;
  description?: string;
  hidden?: boolean;
  name: string;
  photoIds: string[];
  priceNgwee: number;
  stock: number;
};
export type ProductChanges = {
  commissionPct?: number;
  description?: string;
  editId?: string;
  hidden?: boolean;
  name?: string;
  photoIds?: string[];
  priceNgwee?: number;
  stockDelta?: number;
};
export type TopProduct = {
  id: string;
  isDeleted: boolean;
  lowStockCount: number | null;
  name: string;
  photoUrl: string;
  revenueNgwee: number;
  soldCount: number;
};
export type SalesReport = {
  hasSales: boolean;
  ratingAvg: number | null;
  ratingCount: number;
  revenue: Trend;
  topProducts: TopProduct[];
};
export type VendorStore = {
  category:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
  hours: WeeklyHours | null;
  id: string;
  lat: number;
  lng: number;
  logoUrl: string | null;
  name: string;
  openingStatus: OpeningStatus;
  status: 'active' | 'paused';
};
export type OwnStore = {
  store: VendorStore | null;
};
export type StoreChanges = {
  category?:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
  hours?: WeeklyHours | null;
  lat?: number;
  lng?: number;
  logoId?: string | null;
  name?: string;
  status?: 'active' | 'paused';
};
export type NewStore = {
  category:
    | 'groceries'
    | 'fresh_produce'
    | 'butchery'
    | 'bakery'
    | 'pharmacy'
    | 'household'
    | 'beauty'
    | 'fashion'
    | 'electronics'
    | 'other';
  hours?: WeeklyHours | null;
  lat: number;
  lng: number;
  logoId?: string | null;
  name: string;
};
export type AssessmentProgress = {
  passScore: number;
  passedScore: number | null;
  questionCount: number;
  remainingAttemptCount: number;
};
export type Application = {
  canApply: boolean;
  id: string;
  reapplyAt: string | null;
  reviewNote: string | null;
  reviewedAt: string | null;
  status: 'draft' | 'submitted' | 'approved' | 'rejected';
  submittedAt: string | null;
};
export type Verification = {
  assessment: AssessmentProgress;
  badge: Application | null;
  courier: Application | null;
  isIdentityRequired: boolean;
  isUnderAge: boolean;
  minimumAge: number;
  shopper: Application | null;
};
export type Identity = {
  dob: string;
  nrcBackId: string;
  nrcFrontId: string;
  nrcNumber: string;
  selfieId: string;
};
export type ApplicationInput = {
  hasAndroidPhone?: boolean;
  identity?: Identity;
  purpose: 'shopper' | 'courier' | 'badge';
};
export type AssessmentQuestion = {
  options: string[];
  text: string;
  topic: 'receipts' | 'substitutes' | 'budget_cap' | 'medicine' | 'safety' | 'delivery_code';
};
export type AssessmentAttempt = {
  id: string;
  questions: AssessmentQuestion[];
};
export type AssessmentResult = {
  isPassed: boolean;
  missedTopics: (
    'receipts' | 'substitutes' | 'budget_cap' | 'medicine' | 'safety' | 'delivery_code'
  )[];
  score: number;
  verification: Verification;
};
export type AssessmentAnswers = {
  optionIndexes: number[];
};
export type WithdrawalLimits = {
  dailyMaxNgwee: number;
  isBlocked: boolean;
  minNgwee: number;
  remainingTodayNgwee: number;
};
export type Wallet = {
  availableNgwee: number;
  nextCredit: WalletTxn | null;
  pendingNgwee: number;
  withdrawalLimits: WithdrawalLimits;
};
export type WalletTxnPage = {
  items: WalletTxn[];
  nextCursor: string | null;
};
export type NewWithdrawal = {
  amountNgwee: number;
  phone: string;
  provider: 'mtn' | 'airtel';
};
export type ActiveJob = {
  order: OrderSummary;
  role: 'shopper' | 'courier';
};
export type DailyTotals = {
  earnedNgwee: number;
  jobCount: number;
};
export type WorkSummary = {
  activeJob: ActiveJob | null;
  courier: DailyTotals | null;
  hasTrackedOrder: boolean;
  shopper: DailyTotals | null;
};
export const {
  useListAddressesQuery,
  useQuoteCartQuery,
  useListUnreadThreadsQuery,
  useGetConfigQuery,
  useGetHealthQuery,
  useGetMeQuery,
  useGetDeletionStateQuery,
  useGetMediaQuery,
  useListNotificationsQuery,
  useGetNotificationSettingsQuery,
  useListUnreadNotificationsQuery,
  useListOffersQuery,
  useListOrdersQuery,
  useGetOrderQuery,
  useGetDigitalReceiptQuery,
  useGetDisputeStateQuery,
  useGetDisputePhotoQuery,
  useListMessagesQuery,
  useGetMessagePhotoQuery,
  useGetOrderPhotoQuery,
  useGetReviewStateQuery,
  useGetPresenceQuery,
  useListProductsQuery,
  useSearchProductsQuery,
  useGetProductQuery,
  useListLinkStatsQuery,
  useListPromotableProductsQuery,
  useGetPromoterStatsQuery,
  useGetReadinessQuery,
  useGetReferralLinkQuery,
  useGetShopperAvailabilityQuery,
  useQuoteRequestQuery,
  useListStoresQuery,
  useGetStoreQuery,
  useListStoreProductsQuery,
  useGetStoreReferralQuery,
  useListReviewsQuery,
  useGetVendorOrderCountsQuery,
  useListVendorOrdersQuery,
  useListVendorProductsQuery,
  useGetVendorProductQuery,
  useGetSalesReportQuery,
  useGetVendorStoreQuery,
  useGetVerificationQuery,
  useGetWalletQuery,
  useListWalletTransactionsQuery,
  useGetWalletTransactionQuery,
  useGetWorkSummaryQuery,
} = injectedRtkApi;
