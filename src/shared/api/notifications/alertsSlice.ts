import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Message } from '@/shared/api';

const MAX_HANDLED_ID_COUNT = 300;

interface AlertsState {
  /** The notifications that must raise no further alert, newest first. */
  handledIds: string[];
  /** False until the unread notifications are first fetched after sign-in. */
  hasBaseline: boolean;
  isPermissionRequested: boolean;
  /** By order id, the message whose notification is about to arrive. It is never stored. */
  previews: Record<string, Message>;
}

const initialState: AlertsState = {
  handledIds: [],
  hasBaseline: false,
  isPermissionRequested: false,
  previews: {},
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    notificationsHandled(state, { payload: ids }: PayloadAction<string[]>) {
      state.handledIds = [...new Set([...ids, ...state.handledIds])].slice(0, MAX_HANDLED_ID_COUNT);
    },
    baselineFetched(state) {
      state.hasBaseline = true;
    },
    permissionRequested(state) {
      state.isPermissionRequested = true;
    },
    previewReceived(state, { payload: message }: PayloadAction<Message>) {
      state.previews[message.orderId] = message;
    },
    previewConsumed(state, { payload: orderId }: PayloadAction<string>) {
      delete state.previews[orderId];
    },
  },
});

export const alertsActions = alertsSlice.actions;
