import { baseApi } from './baseApi';
import { createPagedQuery } from './pagedQuery';

export interface Note {
  id: string;
  text: string;
}

interface SaveNoteArgument {
  noteId: string;
  body: { text: string; photoIds?: string[] };
  'Idempotency-Key'?: string;
}

/** Endpoints shaped like generated ones, so that the data layer's tests depend on no feature. */
export const notesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getNote: build.query<Note, { noteId: string }>({
      query: ({ noteId }) => ({ url: `/notes/${noteId}` }),
      providesTags: (_note, _error, { noteId }) => [{ type: 'Order', id: noteId }],
    }),
    listNotes: build.query<
      { items: Note[]; nextCursor: string | null },
      { cursor?: string; author?: string }
    >({ query: params => ({ url: '/notes', params }) }),
    saveNote: build.mutation<Note, SaveNoteArgument>({
      query: ({ noteId, body, ...headers }) => ({
        url: `/notes/${noteId}`,
        method: 'PUT',
        body,
        headers,
      }),
      invalidatesTags: (_note, _error, { noteId }) => [{ type: 'Order', id: noteId }],
    }),
  }),
});

export const notePages = createPagedQuery(notesApi.endpoints.listNotes, () => ['OrderList']);
