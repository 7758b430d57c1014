import { notesApi } from '@/shared/api/core/notes.fixtures';

import { defineOutboxAction } from './defineOutboxAction';

export const saveNoteAction = defineOutboxAction({
  type: 'notes/save',
  endpoint: notesApi.endpoints.saveNote,
  getQueueKey: (payload: { noteId: string; text: string }) => payload.noteId,
  buildArgument: ({ noteId, text }, { media }) => ({
    noteId,
    body: { text, photoIds: media.map(({ id }) => id) },
  }),
  describe: ({ text }) => `Note: ${text}`,
});

export const RECEIPT_PHOTO = { image: { uri: 'file:///cache/1.jpg' }, purpose: 'receipt' } as const;
