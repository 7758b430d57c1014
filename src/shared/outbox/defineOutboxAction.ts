import { createNetworkError, type ApiResult } from '@/shared/api/core/apiError';
import { waitForRunningQueries } from '@/shared/api/core/cache';
import { sendMutation, type MutationEndpoint } from '@/shared/api/core/mutation';
import type { ImageUpload, UploadedMedia } from '@/shared/api/media';
import { i18n } from '@/shared/i18n';
import type { AppThunk, StoreApi } from '@/shared/redux/types';

import type { OutboxEntry } from './outboxSlice';
import { addOutboxEntry } from './outboxThunks';

interface SendContext {
  entryId: string;
  /** The uploaded photos, in the order in which they were passed to `enqueue`. */
  media: UploadedMedia[];
}

interface OutboxActionDefinition<Payload, Argument, Result> {
  /** Stored with each entry. A change of the payload's shape needs a new type. */
  type: string;
  endpoint: MutationEndpoint<Argument, Result>;
  /** Entries with the same key are sent one at a time, oldest first. Usually the order's id. */
  getQueueKey: (payload: Payload) => string;
  buildArgument: (payload: Payload, context: SendContext) => NoInfer<Argument>;
  /** Returns the text that names the entry in the list of waiting actions. */
  describe: (payload: Payload) => string;
  /** Writes the response to the cache. Without it, the entry stays until tags have refetched. */
  updateCache?: (result: Result, payload: Payload, store: StoreApi) => void;
}

export interface OutboxAction<Payload> {
  type: string;
  /** Resolves to the entry's id once it is queued. Rejects if a photo cannot be stored. */
  enqueue(payload: Payload, photos?: ImageUpload[]): AppThunk<Promise<string>>;
  isOwnEntry(entry: OutboxEntry): entry is OutboxEntry<Payload>;
}

interface EntryHandler {
  describe(payload: unknown): string;
  send(payload: unknown, context: SendContext): AppThunk<Promise<ApiResult<unknown>>>;
}

const handlersByType = new Map<string, EntryHandler>();

export function getEntryHandler(type: string): EntryHandler {
  const handler = handlersByType.get(type);
  if (handler === undefined) {
    throw new Error(`Outbox action type=${type} is not defined by a module in redux/features.ts`);
  }
  return handler;
}

/** Also describes an entry that an earlier version of the app queued, so that it can be discarded. */
export function describeOutboxEntry({ type, payload }: OutboxEntry): string {
  return handlersByType.get(type)?.describe(payload) ?? i18n.t('notifications:outbox.unknown');
}

/** Defines a mutation that is queued on the device and sent when there is a connection. */
export function defineOutboxAction<Payload, Argument, Result>(
  definition: OutboxActionDefinition<Payload, Argument, Result>,
): OutboxAction<Payload> {
  const { type, endpoint, getQueueKey, buildArgument, describe, updateCache } = definition;

  function sendAction(
    payload: Payload,
    context: SendContext,
  ): AppThunk<Promise<ApiResult<Result>>> {
    return async (dispatch, getState) => {
      const { token } = getState().session;
      const argument = buildArgument(payload, context);
      const result = await dispatch(sendMutation(endpoint, argument, context.entryId));
      if (getState().session.token !== token) {
        // The end of a session aborts its mutations, which is not a refusal.
        return result.error ? { error: createNetworkError('The session ended') } : result;
      }
      if (result.error) {
        return result;
      }
      if (updateCache) {
        updateCache(result.data, payload, { dispatch, getState });
      } else {
        await dispatch(waitForRunningQueries());
      }
      return result;
    };
  }

  handlersByType.set(type, { describe, send: sendAction });
  return {
    type,
    enqueue: (payload, photos = []) =>
      addOutboxEntry({ type, queueKey: getQueueKey(payload), payload, photos }),
    isOwnEntry: (entry): entry is OutboxEntry<Payload> => entry.type === type,
  };
}
