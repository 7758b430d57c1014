import { openScreen } from '@/navigation/openScreen';
import { WORK_HOME_ROUTES } from '@/navigation/tabs';
import type { LocalNotification } from '@/services';
import { api, type Offer } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import { sessionRestored } from '@/shared/redux/sessionSlice';
import type { AppThunk, RootState } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';
import { formatDistance, formatKwacha } from '@/shared/utils';

import { selectAvailableRole } from './offers';

/** The offers received since the user became available. */
const offeredAtByOrderId = new Map<string, string>();

function getAlertId(orderId: string): string {
  return `offer:${orderId}`;
}

function buildAlert(offer: Offer): LocalNotification {
  return {
    id: getAlertId(offer.orderId),
    channel: { id: 'offers', name: i18n.t('shopper:alert.channel'), importance: 'high' },
    title: i18n.t(`shopper:${offer.role}.alertTitle`, {
      amount: formatKwacha(offer.earningNgwee),
    }),
    body: [
      offer.storeType && i18n.t(`storeTypes.${offer.storeType}`),
      i18n.t('itemCount', { count: offer.itemCount }),
      i18n.t('shopper:offer.distance', { distance: formatDistance(offer.distanceMeters) }),
    ]
      .filter(Boolean)
      .join(' · '),
    data: { offerRole: offer.role },
  };
}

/** Records `offers` as known, and returns those that were not. */
function recordOffers(offers: Offer[], state: RootState): Offer[] {
  const role = selectAvailableRole(state);
  // GPS jitter at the edge of the radius brings one offer into range repeatedly.
  const newOffers = offers.filter(
    offer => offer.role === role && offeredAtByOrderId.get(offer.orderId) !== offer.offeredAt,
  );
  newOffers.forEach(offer => offeredAtByOrderId.set(offer.orderId, offer.offeredAt));
  return newOffers;
}

function showAlert(offer: Offer): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.notifier.showNotification(buildAlert(offer));
}

function cancelAlerts(isObsolete: (orderId: string) => boolean): AppThunk {
  return (_dispatch, _getState, { services }) =>
    [...offeredAtByOrderId.keys()]
      .filter(isObsolete)
      .forEach(orderId => services.notifier.cancelNotification(getAlertId(orderId)));
}

function subscribeToAlertPresses(): AppThunk {
  return (_dispatch, _getState, { services }) => {
    services.notifier.subscribeToPress(({ offerRole: role }) => {
      if (role === 'shopper' || role === 'courier') {
        openScreen({ name: WORK_HOME_ROUTES[role], role });
      }
    });
  };
}

onSocketEvent('offer:new', (offer, { dispatch, getState }) =>
  Promise.all(recordOffers([offer], getState()).map(newOffer => dispatch(showAlert(newOffer)))),
);

onSocketEvent('offer:removed', (removal, { dispatch }) =>
  dispatch(cancelAlerts(orderId => orderId === removal.orderId)),
);

// Events are missed while the socket is down.
startAppListening({
  matcher: api.endpoints.listOffers.matchFulfilled,
  effect: async ({ payload: { items } }, { dispatch, getState }) => {
    dispatch(cancelAlerts(orderId => items.every(offer => offer.orderId !== orderId)));
    const [nearestNewOffer] = recordOffers(items, getState());
    if (nearestNewOffer && !getState().connection.isForeground) {
      await dispatch(showAlert(nearestNewOffer));
    }
  },
});

startAppListening({
  predicate: (_action, state, previousState) =>
    selectAvailableRole(state) !== selectAvailableRole(previousState),
  effect: (_action, { dispatch }) => {
    dispatch(cancelAlerts(() => true));
    offeredAtByOrderId.clear();
  },
});

startAppListening({
  actionCreator: sessionRestored,
  effect: (_action, { dispatch }) => dispatch(subscribeToAlertPresses()),
});
