import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface OrderAlertsState {
  /** Whether an open store keeps the app running in the background. Null until the vendor chooses. */
  isEnabled: boolean | null;
}

const initialState: OrderAlertsState = { isEnabled: null };

export const orderAlertsSlice = createSlice({
  name: 'orderAlerts',
  initialState,
  reducers: {
    orderAlertsChosen(state, { payload }: PayloadAction<boolean>) {
      state.isEnabled = payload;
    },
  },
});

export const { orderAlertsChosen } = orderAlertsSlice.actions;
