import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ShoppingRequest } from '@/shared/api';

/** The New Request form, as typed. */
export interface RequestForm {
  storeType: ShoppingRequest['storeType'];
  itemList: string;
  budgetCap: string;
  preferredStore: string;
}

interface RequestDraftState {
  form: RequestForm;
  /** The unpaid order that was created from the form, and the body that created it. */
  submission: { orderId: string; body: ShoppingRequest } | null;
}

const initialState: RequestDraftState = {
  form: { storeType: 'supermarket', itemList: '', budgetCap: '', preferredStore: '' },
  submission: null,
};

export const requestDraftSlice = createSlice({
  name: 'requestDraft',
  initialState,
  reducers: {
    requestFormChanged(state, { payload }: PayloadAction<RequestForm>) {
      state.form = payload;
    },
    requestSubmitted(state, { payload }: PayloadAction<RequestDraftState['submission']>) {
      state.submission = payload;
    },
    requestDraftCleared: () => initialState,
  },
});

export const { requestFormChanged, requestSubmitted, requestDraftCleared } =
  requestDraftSlice.actions;
