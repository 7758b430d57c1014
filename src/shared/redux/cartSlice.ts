import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The API's limits on a cart. */
export const MAX_LINE_COUNT = 50;
export const MAX_LINE_QUANTITY = 99;

export interface CartStore {
  id: string;
  name: string;
}

export interface CartItem {
  productId: string;
  name: string;
  photoUrl: string | null;
  /** The unit price that the customer last saw. */
  priceNgwee: number;
  quantity: number;
}

interface CartState {
  /** Null while the cart is empty. */
  store: CartStore | null;
  items: CartItem[];
  /** The unpaid order made from this cart. The items stay until it is paid. */
  draftOrderId: string | null;
}

const initialState: CartState = { store: null, items: [], draftOrderId: null };

function findItem(state: CartState, productId: string): CartItem | undefined {
  return state.items.find(item => item.productId === productId);
}

function removeEmptyItems(state: CartState): void {
  state.items = state.items.filter(item => item.quantity > 0);
  if (state.items.length === 0) {
    Object.assign(state, initialState);
  }
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    cartReplaced: (
      _state,
      { payload }: PayloadAction<{ store: CartStore; items: CartItem[] }>,
    ) => ({ ...initialState, ...payload }),
    cartCleared: () => initialState,
    cartItemAdded(state, { payload }: PayloadAction<CartItem>) {
      if (!findItem(state, payload.productId)) {
        state.items.push(payload);
      }
    },
    cartQuantityChanged(
      state,
      { payload }: PayloadAction<Pick<CartItem, 'productId' | 'quantity'>>,
    ) {
      const item = findItem(state, payload.productId);
      if (item) {
        item.quantity = Math.min(payload.quantity, MAX_LINE_QUANTITY);
      }
      removeEmptyItems(state);
    },
    cartPricesAccepted(
      state,
      { payload }: PayloadAction<{ productId: string; priceNgwee: number | null }[]>,
    ) {
      for (const { productId, priceNgwee } of payload) {
        const item = findItem(state, productId);
        if (item && priceNgwee !== null) {
          item.priceNgwee = priceNgwee;
        }
      }
    },
    cartDraftChanged(state, { payload }: PayloadAction<string | null>) {
      state.draftOrderId = payload;
    },
    /** Subtracts the paid quantities, which keeps whatever was added after checkout. */
    cartDraftPaid(
      state,
      { payload }: PayloadAction<{ productId: string | null; quantity: number }[]>,
    ) {
      for (const item of state.items) {
        item.quantity -= payload.find(paid => paid.productId === item.productId)?.quantity ?? 0;
      }
      state.draftOrderId = null;
      removeEmptyItems(state);
    },
  },
  selectors: {
    selectCartQuantity: (state, productId: string) => findItem(state, productId)?.quantity ?? 0,
    selectCartItemCount: state => state.items.reduce((count, item) => count + item.quantity, 0),
    selectCartSubtotal: state =>
      state.items.reduce((sum, item) => sum + item.priceNgwee * item.quantity, 0),
  },
});

export const {
  cartCleared,
  cartDraftChanged,
  cartDraftPaid,
  cartItemAdded,
  cartPricesAccepted,
  cartQuantityChanged,
  cartReplaced,
} = cartSlice.actions;
export const { selectCartItemCount, selectCartQuantity, selectCartSubtotal } = cartSlice.selectors;
