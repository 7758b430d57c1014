import { toApiError, type ApiResult } from '@/shared/api/core/apiError';
import { getBackoffDelayMs } from '@/shared/api/core/backoff';
import { uploadResizedImage } from '@/shared/api/media';
import { hasEnteredForeground } from '@/shared/redux/connectionListeners';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import type { AppThunk, RootState } from '@/shared/redux/types';
import { socketConnected } from '@/shared/socket';

import { getEntryHandler } from './defineOutboxAction';
import {
  outboxActions,
  selectOutboxEntry,
  type OutboxEntry,
  type OutboxPhoto,
} from './outboxSlice';
import { removeOutboxEntry } from './outboxThunks';

/** Returns the oldest waiting entry that heads its queue. A refused entry holds up no other. */
function selectNextEntry({ connection, outbox, session }: RootState): OutboxEntry | undefined {
  if (session.token === null || !connection.hasNetwork) {
    return undefined;
  }
  const busyQueueKeys = new Set(
    outbox.entries
      .filter(({ status }) => status === 'sending' || status === 'delayed')
      .map(({ queueKey }) => queueKey),
  );
  return outbox.entries.find(
    ({ status, queueKey }) => status === 'waiting' && !busyQueueKeys.has(queueKey),
  );
}

function uploadPhoto(
  { id, photos }: OutboxEntry,
  photo: OutboxPhoto,
): AppThunk<Promise<ApiResult<unknown>>> {
  return async dispatch => {
    const index = photos.indexOf(photo);
    const result = await dispatch(
      uploadResizedImage(photo, {
        headers: { 'Idempotency-Key': `${id}:${index}` },
        onUploadProgress: photoProgress => {
          const progress = (index + photoProgress) / photos.length;
          dispatch(outboxActions.uploadProgressed({ id, progress }));
        },
      }),
    );
    if (result.data) {
      dispatch(outboxActions.photoUpdated({ id, index, photo: { ...photo, media: result.data } }));
    }
    return result;
  };
}

/** Uploads the entry's remaining photos, then sends its action. Stops if the entry is removed. */
function deliverEntry(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectOutboxEntry(getState(), id);
    if (entry === undefined) {
      return;
    }
    const nextPhoto = entry.photos.find(photo => photo.media === undefined);
    const media = entry.photos.flatMap(photo => photo.media ?? []);
    const { error } = await dispatch(
      nextPhoto
        ? uploadPhoto(entry, nextPhoto)
        : getEntryHandler(entry.type).send(entry.payload, { entryId: id, media }),
    );

    if (error) {
      dispatch(outboxActions.entryFailed({ id, error }));
    } else {
      await dispatch(nextPhoto ? deliverEntry(id) : removeOutboxEntry(entry));
    }
  };
}

function startEntry(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(outboxActions.entryStarted({ id }));
    try {
      await dispatch(deliverEntry(id));
    } catch (error) {
      services.crashReporter.recordError(error as Error);
      dispatch(outboxActions.entryFailed({ id, error: toApiError(error) }));
    }
  };
}

// Starting an entry changes the outbox, which runs this listener again for the next queue.
startAppListening({
  predicate: (_action, state, previousState) =>
    state.outbox !== previousState.outbox ||
    state.connection !== previousState.connection ||
    state.session !== previousState.session,
  effect: async (_action, { dispatch, getState }) => {
    const entry = selectNextEntry(getState());
    if (entry) {
      await dispatch(startEntry(entry.id));
    }
  },
});

// A delayed entry is retried after its backoff, or sooner if the socket reconnects or the user
// returns. A response to another request must not end the backoff: the entry's own failure can
// cause that request, by invalidating tags.
startAppListening({
  actionCreator: outboxActions.entryFailed,
  effect: async ({ payload: { id } }, { condition, dispatch, getState }) => {
    const entry = selectOutboxEntry(getState(), id);
    if (entry?.status !== 'delayed') {
      return;
    }
    const isDelayed = (state: RootState): boolean =>
      selectOutboxEntry(state, id)?.status === 'delayed';
    await condition(
      (action, state, previousState) =>
        !isDelayed(state) ||
        socketConnected.match(action) ||
        hasEnteredForeground(state, previousState),
      getBackoffDelayMs(entry.failureCount),
    );
    if (isDelayed(getState())) {
      dispatch(outboxActions.entryRetried({ id }));
    }
  },
});
