import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GetMeApiResponse } from '@/shared/api';

export type User = GetMeApiResponse;
export type Role = User['roles'][number];

export interface Session {
  token: string;
  user: User;
}

interface SessionState {
  /** False until the stored session and the persisted slices have been read. */
  isRestored: boolean;
  token: string | null;
  user: User | null;
}

const initialState: SessionState = { isRestored: false, token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, { payload }: PayloadAction<Session | null>) => ({
      ...state,
      ...payload,
      isRestored: true,
    }),
    signedIn(state, { payload }: PayloadAction<Session>) {
      state.token = payload.token;
      state.user = payload.user;
    },
    userUpdated(state, { payload }: PayloadAction<User>) {
      // A slow response can arrive after its user has signed out.
      if (state.user?.id === payload.id) {
        state.user = payload;
      }
    },
    /** `isExpired` keeps the account's drafts and outbox for its next sign-in. */
    signedOut(state, _action: PayloadAction<{ isExpired: true } | undefined>) {
      state.token = null;
      state.user = null;
    },
  },
});

export const { sessionRestored, signedIn, userUpdated, signedOut } = sessionSlice.actions;

/** Resets every slice that belongs to an account. */
export const accountDataErased = createAction('session/accountDataErased');
