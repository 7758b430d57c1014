import { combineReducers } from '@reduxjs/toolkit';

import { chatSlice } from '@/shared/api/chat/chatSlice';
import { baseApi } from '@/shared/api/core/baseApi';
import { cachePersistConfig } from '@/shared/api/core/cacheStorage';
import { alertsSlice } from '@/shared/api/notifications/alertsSlice';
import { locationSlice } from '@/shared/location/locationSlice';
import { outboxSlice } from '@/shared/outbox/outboxSlice';

import { browsingSlice } from './browsingSlice';
import { cartSlice } from './cartSlice';
import { connectionSlice } from './connectionSlice';
import { deliveryAddressSlice } from './deliveryAddressSlice';
import { orderAlertsSlice } from './orderAlertsSlice';
import { pendingPaymentSlice } from './pendingPaymentSlice';
import { pendingReferralSlice } from './pendingReferralSlice';
import type { Persistence } from './Persistence';
import { preferencesSlice } from './preferencesSlice';
import { requestDraftSlice } from './requestDraftSlice';
import { sessionSlice } from './sessionSlice';

/** `RootState` is inferred from this function, so it has no return type annotation. */
export function createRootReducer(persistence: Persistence) {
  return combineReducers({
    alerts: persistence.persistForAccount(alertsSlice, { version: 1, blacklist: ['previews'] }),
    api: persistence.persistForAccount(baseApi, cachePersistConfig),
    chat: persistence.persistForAccount(chatSlice, { version: 1, whitelist: ['drafts'] }),
    browsing: persistence.persistForAccount(browsingSlice, { version: 1 }),
    cart: persistence.persistForAccount(cartSlice, { version: 1 }),
    connection: persistence.persistForDevice(connectionSlice, {
      version: 1,
      whitelist: ['clockOffsetMs'],
    }),
    deliveryAddress: persistence.persistForAccount(deliveryAddressSlice, { version: 1 }),
    location: locationSlice.reducer,
    orderAlerts: persistence.persistForAccount(orderAlertsSlice, { version: 1 }),
    outbox: persistence.persistForAccount(outboxSlice, { version: 1 }),
    pendingPayment: persistence.persistForAccount(pendingPaymentSlice, { version: 1 }),
    pendingReferral: persistence.persistForDevice(pendingReferralSlice, { version: 1 }),
    preferences: persistence.persistForDevice(preferencesSlice, { version: 1 }),
    requestDraft: persistence.persistForAccount(requestDraftSlice, { version: 1 }),
    session: sessionSlice.reducer,
  });
}
