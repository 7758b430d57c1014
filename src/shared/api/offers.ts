import { api, evictQueries, type Offer, type OfferList } from '@/shared/api';
import { positionShared } from '@/shared/location/locationSlice';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import type { AppThunk, RootState } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';
import { getDistanceMeters } from '@/shared/utils';

import { selectOnlineRole, selectWorkSummary, type WorkRole } from './presence';

/** A truncated feed is fetched again when fewer offers than this remain. */
const MIN_OFFER_COUNT = 5;
/** Distances are measured to a 500 m grid, so a shorter move barely changes them. */
const REFETCH_DISTANCE_METERS = 500;
const REFETCH_INTERVAL_MS = 5 * 60_000;

const { listOffers } = api.endpoints;

api.enhanceEndpoints({
  endpoints: {
    listOffers: { providesTags: (_feed, _error, { role }) => [{ type: 'Offer', id: role }] },
  },
});

/** Returns the role in which the user can accept an offer: online, and without a job. */
export function selectAvailableRole(state: RootState): WorkRole | null {
  const role = selectOnlineRole(state);
  return role && !selectWorkSummary(state)?.activeJob ? role : null;
}

function updateFeed(role: WorkRole, recipe: (feed: OfferList) => void): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(api.util.updateQueryData('listOffers', { role }, recipe));
    const runningQuery = dispatch(api.util.getRunningQueryThunk('listOffers', { role }));
    // Its response may predate the change.
    if (runningQuery) {
      await runningQuery;
      dispatch(api.util.updateQueryData('listOffers', { role }, recipe));
    }
  };
}

function addOffer(offer: Offer): AppThunk<Promise<void>> {
  return updateFeed(offer.role, feed => {
    feed.items = [...feed.items.filter(item => item.orderId !== offer.orderId), offer].sort(
      (first, second) => first.distanceMeters - second.distanceMeters,
    );
  });
}

export function removeOffer(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const role = selectAvailableRole(getState());
    if (role === null) {
      return;
    }
    await dispatch(
      updateFeed(role, feed => {
        feed.items = feed.items.filter(item => item.orderId !== orderId);
      }),
    );
    const { data } = listOffers.select({ role })(getState());
    if (data?.hasMore && data.items.length < MIN_OFFER_COUNT) {
      dispatch(api.util.invalidateTags(['Offer']));
    }
  };
}

onSocketEvent('offer:new', (offer, { dispatch }) => dispatch(addOffer(offer)));
onSocketEvent('offer:removed', ({ orderId }, { dispatch }) => dispatch(removeOffer(orderId)));

// The feed stays subscribed without a screen, so that a reconnection finds the missed offers.
startAppListening({
  predicate: (_action, state, previousState) =>
    selectAvailableRole(state) !== selectAvailableRole(previousState),
  effect: async (_action, { condition, dispatch, getState }) => {
    const role = selectAvailableRole(getState());
    if (role !== null) {
      const subscription = dispatch(listOffers.initiate({ role }, { forceRefetch: true }));
      await condition((_nextAction, state) => selectAvailableRole(state) !== role);
      subscription.unsubscribe();
      // No events arrive while the user is offline or busy, so the feed would go out of date.
      dispatch(evictQueries([{ type: 'Offer', id: role }]));
    }
  },
});

// Events keep the feed's members current. Only their distances need a request after a move.
startAppListening({
  actionCreator: positionShared,
  effect: ({ payload }, { dispatch, getState }) => {
    const { connection, location } = getState();
    const origin = location.feedOrigin;
    if (
      origin &&
      connection.isForeground &&
      payload.sharedAt - origin.sharedAt >= REFETCH_INTERVAL_MS &&
      getDistanceMeters(origin, payload) >= REFETCH_DISTANCE_METERS
    ) {
      dispatch(api.util.invalidateTags(['Offer']));
    }
  },
});
