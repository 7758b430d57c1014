import { openScreen } from '@/navigation/openScreen';
import { WORK_HOME_ROUTES } from '@/navigation/tabs';
import type { LocalNotification } from '@/services';
import { api, type Offer } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import { sessionRestored } from '@/shared/redux/sessionSlice';
import type { AppThunk } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';
import { formatDistance, formatKwacha } from '@/shared/utils';

import { selectAvailableRole } from './offers';

/** The `offeredAt` of each order announced since the user became available. */
const announcedOffers = new Map<string, string>();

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

function showAlert(offer: Offer): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    // GPS jitter at the edge of the radius brings one offer into range repeatedly.
    const isAnnounced = announcedOffers.get(offer.orderId) === offer.offeredAt;
    if (selectAvailableRole(getState()) === offer.role && !isAnnounced) {
      announcedOffers.set(offer.orderId, offer.offeredAt);
      await services.notifier.showNotification(buildAlert(offer));
    }
  };
}

function cancelAlerts(isObsolete: (orderId: string) => boolean): AppThunk {
  return (_dispatch, _getState, { services }) =>
    [...announcedOffers.keys()]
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

onSocketEvent('offer:new', (offer, { dispatch }) => dispatch(showAlert(offer)));

onSocketEvent('offer:removed', (removal, { dispatch }) =>
  dispatch(cancelAlerts(orderId => orderId === removal.orderId)),
);

// A removal is missed while the socket is down.
startAppListening({
  matcher: api.endpoints.listOffers.matchFulfilled,
  effect: ({ payload }, { dispatch }) =>
    dispatch(cancelAlerts(orderId => payload.items.every(offer => offer.orderId !== orderId))),
});

startAppListening({
  predicate: (_action, state, previousState) =>
    selectAvailableRole(state) !== selectAvailableRole(previousState),
  effect: (_action, { dispatch }) => {
    dispatch(cancelAlerts(() => true));
    announcedOffers.clear();
  },
});

startAppListening({
  actionCreator: sessionRestored,
  effect: (_action, { dispatch }) => dispatch(subscribeToAlertPresses()),
});
