import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ShoppingRequest } from '@/shared/api';
import { parseItemList } from '@/shared/utils';

/** The New Request form, as typed. */
export interface RequestForm {
  storeType: ShoppingRequest['storeType'];
  itemList: string;
  budgetCap: string;
  preferredStore: string;
}

/** The unpaid order that was created from the form. */
interface Submission {
  orderId: string;
  body: ShoppingRequest;
}

interface RequestDraftState {
  form: RequestForm;
  submission: Submission | null;
  hasUnsubmittedChanges: boolean;
}

const initialState: RequestDraftState = {
  form: { storeType: 'supermarket', itemList: '', budgetCap: '', preferredStore: '' },
  submission: null,
  hasUnsubmittedChanges: false,
};

export const requestDraftSlice = createSlice({
  name: 'requestDraft',
  initialState,
  reducers: {
    requestFormChanged(state, { payload }: PayloadAction<Partial<RequestForm>>) {
      Object.assign(state.form, payload);
      state.hasUnsubmittedChanges = true;
    },
    requestItemAdded(state, { payload: item }: PayloadAction<string>) {
      const items = parseItemList(state.form.itemList).value ?? [];
      if (!items.includes(item)) {
        state.form.itemList = [...items, item].join('\n');
        state.hasUnsubmittedChanges = true;
      }
    },
    requestSubmitted(state, { payload }: PayloadAction<Submission>) {
      state.submission = payload;
      state.hasUnsubmittedChanges = false;
    },
    submittedRequestPaid: state =>
      state.hasUnsubmittedChanges ? { ...state, submission: null } : initialState,
  },
});

export const { requestFormChanged, requestItemAdded, requestSubmitted, submittedRequestPaid } =
  requestDraftSlice.actions;
