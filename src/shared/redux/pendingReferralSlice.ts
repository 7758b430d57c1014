import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_PENDING_CLICK_COUNT = 10;

export interface PendingClick {
  code: string;
  /** Identifies the click that the link's web page has already counted. */
  pageClickId?: string;
  /** Device time. */
  openedAtMs: number;
}

interface PendingReferralState {
  /** Opened links that no account has handled yet, oldest first. */
  clicks: PendingClick[];
}

const initialState: PendingReferralState = { clicks: [] };

export const pendingReferralSlice = createSlice({
  name: 'pendingReferral',
  initialState,
  reducers: {
    referralLinkOpened(state, { payload }: PayloadAction<PendingClick>) {
      state.clicks = [...state.clicks, payload].slice(-MAX_PENDING_CLICK_COUNT);
    },
    pendingClicksCleared: () => initialState,
  },
});

export const { pendingClicksCleared, referralLinkOpened } = pendingReferralSlice.actions;
