import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_DRAFT_COUNT = 20;

interface Draft {
  orderId: string;
  text: string;
}

interface ChatState {
  /** Most recently edited first. */
  drafts: Draft[];
  /** The order whose chat is on screen while the app is in the foreground. */
  visibleOrderId: string | null;
}

const initialState: ChatState = { drafts: [], visibleOrderId: null };

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged(state, { payload: draft }: PayloadAction<Draft>) {
      state.drafts = [draft, ...state.drafts.filter(({ orderId }) => orderId !== draft.orderId)]
        .filter(({ text }) => text !== '')
        .slice(0, MAX_DRAFT_COUNT);
    },
    threadShown(state, { payload: orderId }: PayloadAction<string>) {
      state.visibleOrderId = orderId;
    },
    threadHidden(state, { payload: orderId }: PayloadAction<string>) {
      if (state.visibleOrderId === orderId) {
        state.visibleOrderId = null;
      }
    },
  },
  selectors: {
    selectDraftText: (state, orderId: string) =>
      state.drafts.find(draft => draft.orderId === orderId)?.text ?? '',
    selectIsThreadVisible: (state, orderId: string | undefined) => state.visibleOrderId === orderId,
  },
});

export const { draftChanged, threadShown, threadHidden } = chatSlice.actions;
export const { selectDraftText, selectIsThreadVisible } = chatSlice.selectors;
