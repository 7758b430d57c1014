import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates } from '@/services';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Where a customer without a saved address looks for stores. */
export interface BrowsingArea extends Coordinates {
  /** The chosen neighbourhood, or null for the position of the phone or the user's own store. */
  name: string | null;
}

interface BrowsingState {
  area: BrowsingArea | null;
  /** Newest first. */
  recentSearches: string[];
}

const initialState: BrowsingState = { area: null, recentSearches: [] };

export const browsingSlice = createSlice({
  name: 'browsing',
  initialState,
  reducers: {
    browsingAreaChanged(state, { payload }: PayloadAction<BrowsingArea>) {
      state.area = payload;
    },
    searchRecorded(state, { payload }: PayloadAction<string>) {
      const others = state.recentSearches.filter(
        query => query.toLowerCase() !== payload.toLowerCase(),
      );
      state.recentSearches = [payload, ...others].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
  },
});

export const { browsingAreaChanged, recentSearchesCleared, searchRecorded } = browsingSlice.actions;
