import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isTransientError, type ApiError } from '@/shared/api/core/apiError';
import type { ImageUpload, UploadedMedia } from '@/shared/api/media';
import { sessionRestored } from '@/shared/redux/sessionSlice';

export interface OutboxPhoto extends ImageUpload {
  /** Set once the photo is uploaded, so that a retry sends the same body. */
  media?: UploadedMedia;
}

export interface OutboxEntry<Payload = unknown> {
  /** Also the action's `Idempotency-Key`. */
  id: string;
  type: string;
  queueKey: string;
  payload: Payload;
  photos: OutboxPhoto[];
  /** Server time, in ISO format. */
  createdAt: string;
  /** `delayed` waits for its backoff. `refused` waits for the user to retry or discard it. */
  status: 'waiting' | 'sending' | 'delayed' | 'refused';
  failureCount: number;
  /** The most recent failure. */
  error: ApiError | null;
  /** The fraction of `photos` that is uploaded, from 0 to 1. */
  uploadProgress: number;
}

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
}

const initialState: OutboxState = { entries: [] };

/** Builds a reducer for one entry, which a discard or a sign-out may already have removed. */
function createEntryReducer<Details = object>(
  updateEntry: (entry: OutboxEntry, details: Details) => void,
): (state: OutboxState, action: PayloadAction<{ id: string } & Details>) => void {
  return (state, { payload }) => {
    const entry = state.entries.find(({ id }) => id === payload.id);
    if (entry) {
      updateEntry(entry, payload);
    }
  };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryAdded(state, { payload }: PayloadAction<OutboxEntry>) {
      state.entries.push(payload);
    },
    entryRemoved(state, { payload }: PayloadAction<{ id: string }>) {
      state.entries = state.entries.filter(({ id }) => id !== payload.id);
    },
    entryStarted: createEntryReducer(entry => {
      entry.status = 'sending';
    }),
    entryFailed: createEntryReducer<{ error: ApiError }>((entry, { error }) => {
      entry.status = isTransientError(error) || error.status === 401 ? 'delayed' : 'refused';
      entry.failureCount += 1;
      entry.error = error;
    }),
    entryRetried: createEntryReducer(entry => {
      if (entry.status !== 'sending') {
        entry.status = 'waiting';
      }
    }),
    uploadProgressed: createEntryReducer<{ progress: number }>((entry, { progress }) => {
      entry.uploadProgress = progress;
    }),
    photoUpdated: createEntryReducer<{ index: number; photo: OutboxPhoto }>(
      (entry, { index, photo }) => {
        entry.photos[index] = photo;
      },
    ),
  },
  extraReducers: builder => {
    // Requests and backoff timers ended with the previous process.
    builder.addCase(sessionRestored, state => {
      for (const entry of state.entries.filter(({ status }) => status !== 'refused')) {
        entry.status = 'waiting';
      }
    });
  },
  selectors: {
    selectOutboxEntries: state => state.entries,
    selectOutboxEntry: (state, id: string) => state.entries.find(entry => entry.id === id),
  },
});

export const outboxActions = outboxSlice.actions;
export const { selectOutboxEntries, selectOutboxEntry } = outboxSlice.selectors;
