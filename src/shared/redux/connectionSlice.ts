import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Smaller changes of the offset are network latency, and would make countdowns jump. */
const CLOCK_TOLERANCE_MS = 2000;

interface ConnectionState {
  /** The device reports a network, which it also does when its data bundle is used up. */
  hasNetwork: boolean;
  /** The most recent request got a response from the API. */
  isServerReachable: boolean;
  isForeground: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  hasNetwork: true,
  isServerReachable: true,
  isForeground: true,
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      if (payload && !state.hasNetwork) {
        state.isServerReachable = true;
      }
      state.hasNetwork = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    responseReceived(state, { payload }: PayloadAction<{ clockOffsetMs: number }>) {
      state.isServerReachable = true;
      if (Math.abs(payload.clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = payload.clockOffsetMs;
      }
    },
    responseMissed(state) {
      state.isServerReachable = false;
    },
  },
  selectors: {
    selectIsOnline: state => state.hasNetwork && state.isServerReachable,
  },
});

export const { networkChanged, foregroundChanged, responseReceived, responseMissed } =
  connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
