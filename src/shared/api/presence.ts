import { api, type GoOnline, type Presence, type WorkSummary } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import {
  defineOutboxAction,
  discardOutboxEntry,
  selectOutboxEntries,
  type OutboxEntry,
} from '@/shared/outbox';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import type { AppThunk, RootState } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';

import { applyUserChange } from './accounts';

/** A role that goes online. */
export type WorkRole = GoOnline['role'];

const QUEUE_KEY = 'presence';

const { getPresence, getWorkSummary, giveLocationConsent, goOnline } = api.endpoints;
const selectPresenceQuery = getPresence.select();
const selectWorkSummaryQuery = getWorkSummary.select();

api.enhanceEndpoints({
  endpoints: {
    getPresence: { providesTags: ['Presence'] },
    getWorkSummary: { providesTags: ['Presence', 'OrderList', 'Verification'] },
  },
});

/** Also supersedes a running request, whose response may predate `presence`. */
function cachePresence(presence: Presence): AppThunk {
  return dispatch => {
    const entry = { endpointName: 'getPresence', arg: undefined, value: presence } as const;
    dispatch(api.util.upsertQueryEntries([entry]));
  };
}

export const goOfflineAction = defineOutboxAction({
  type: 'presence/goOffline',
  endpoint: api.endpoints.goOffline,
  getQueueKey: (_payload: null) => QUEUE_KEY,
  buildArgument: () => ({}),
  describe: () => i18n.t('shopper:outbox.goOffline'),
  updateCache: (presence, _payload, { dispatch }) => dispatch(cachePresence(presence)),
});

export const withdrawConsentAction = defineOutboxAction({
  type: 'presence/withdrawConsent',
  endpoint: api.endpoints.withdrawLocationConsent,
  getQueueKey: (_payload: null) => QUEUE_KEY,
  buildArgument: () => ({}),
  describe: () => i18n.t('shopper:outbox.withdrawConsent'),
  updateCache: (user, _payload, { dispatch }) => dispatch(applyUserChange(user)),
});

/** Returns the unsent requests to go offline or to withdraw consent. */
function selectQueuedOptOuts(state: RootState): OutboxEntry[] {
  return selectOutboxEntries(state).filter(entry => entry.queueKey === QUEUE_KEY);
}

/** Dispatch before consenting or going online, which a queued opt-out would undo. */
export function discardQueuedOptOuts(): AppThunk {
  return (dispatch, getState) =>
    selectQueuedOptOuts(getState()).forEach(entry => dispatch(discardOutboxEntry(entry.id)));
}

export function selectHasLocationConsent(state: RootState): boolean {
  return (
    Boolean(state.session.user?.locationConsentAt) &&
    !selectQueuedOptOuts(state).some(withdrawConsentAction.isOwnEntry)
  );
}

export function selectWorkSummary(state: RootState): WorkSummary | undefined {
  return selectWorkSummaryQuery(state).data;
}

/** Returns the role in which the user is online. A queued opt-out counts at once. */
export function selectOnlineRole(state: RootState): WorkRole | null {
  if (!selectHasLocationConsent(state) || selectQueuedOptOuts(state).length > 0) {
    return null;
  }
  const { online, role } = selectPresenceQuery(state).data ?? {};
  return online && (role === 'shopper' || role === 'courier') ? role : null;
}

export type TrackingReason = WorkRole | 'job';

/** Returns why the server needs the position, or null if it does not. */
export function selectTrackingReason(state: RootState): TrackingReason | null {
  if (!selectHasLocationConsent(state)) {
    return null;
  }
  return selectWorkSummary(state)?.hasTrackedOrder ? 'job' : selectOnlineRole(state);
}

// Tracking depends on both queries, so they stay subscribed while no screen is mounted.
startAppListening({
  predicate: (_action, state, previousState) =>
    selectHasLocationConsent(state) && !selectHasLocationConsent(previousState),
  effect: async (_action, { condition, dispatch }) => {
    const subscriptions = [
      dispatch(getPresence.initiate(undefined, { forceRefetch: true })),
      dispatch(getWorkSummary.initiate(undefined, { forceRefetch: true })),
    ];
    await condition((_nextAction, state) => !selectHasLocationConsent(state));
    subscriptions.forEach(subscription => subscription.unsubscribe());
  },
});

startAppListening({
  matcher: giveLocationConsent.matchFulfilled,
  effect: ({ payload }, { dispatch }) => dispatch(applyUserChange(payload)),
});

startAppListening({
  matcher: goOnline.matchFulfilled,
  effect: ({ payload }, { dispatch, getState }) => {
    if (getState().session.token !== null) {
      dispatch(cachePresence(payload));
    }
  },
});

onSocketEvent('presence:changed', (presence, { dispatch }) => dispatch(cachePresence(presence)));
