import { nanoid } from '@reduxjs/toolkit';

import { resizeForUpload, type ImageUpload } from '@/shared/api/media';
import type { AppThunk } from '@/shared/redux/types';

import {
  outboxActions,
  selectOutboxEntries,
  selectOutboxEntry,
  type OutboxEntry,
} from './outboxSlice';

type NewEntry = Pick<OutboxEntry, 'type' | 'queueKey' | 'payload' | 'photos'>;

function storePhoto(upload: ImageUpload): AppThunk<Promise<ImageUpload>> {
  return async (dispatch, _getState, { services }) => {
    const resizedImage = await dispatch(resizeForUpload(upload));
    return { ...upload, image: await services.fileStore.saveImage(resizedImage) };
  };
}

export function addOutboxEntry(newEntry: NewEntry): AppThunk<Promise<string>> {
  return async (dispatch, getState, { persistence }) => {
    const { session, connection } = getState();
    const entry: OutboxEntry = {
      ...newEntry,
      id: nanoid(),
      photos: [],
      createdAt: new Date(Date.now() + connection.clockOffsetMs).toISOString(),
      status: 'waiting',
      failureCount: 0,
      error: null,
      uploadProgress: 0,
    };
    // One at a time, because a 12-megapixel photo takes 48 MB while it is resized.
    for (const photo of newEntry.photos) {
      entry.photos.push(await dispatch(storePhoto(photo)));
    }
    // The user may have signed out while the photos were stored.
    if (session.user?.id === persistence.getAccountId()) {
      dispatch(outboxActions.entryAdded(entry));
    }
    return entry.id;
  };
}

/** Points the restored entries at their photos, which an update of the app may have moved. */
export function locateOutboxPhotos(): AppThunk {
  return (dispatch, getState, { services }) => {
    for (const { id, photos } of selectOutboxEntries(getState())) {
      photos.forEach((photo, index) => {
        const image = services.fileStore.locateImage(photo.image);
        dispatch(outboxActions.photoUpdated({ id, index, photo: { ...photo, image } }));
      });
    }
  };
}

export function removeOutboxEntry({ id, photos }: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(outboxActions.entryRemoved({ id }));
    await Promise.all(photos.map(({ image }) => services.fileStore.deleteImage(image)));
  };
}

/** Sends a refused or delayed entry again, from its original position in its queue. */
export function retryOutboxEntry(id: string): AppThunk {
  return dispatch => {
    dispatch(outboxActions.entryRetried({ id }));
  };
}

/** Removes an entry and its photos, unless it is being sent. */
export function discardOutboxEntry(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectOutboxEntry(getState(), id);
    if (entry && entry.status !== 'sending') {
      await dispatch(removeOutboxEntry(entry));
    }
  };
}
