import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PaymentTarget {
  orderId: string;
  capRaiseId?: string;
}

interface PendingPaymentState {
  /** The payment whose result the user is waiting for on the Payment screen. */
  target: PaymentTarget | null;
}

const initialState: PendingPaymentState = { target: null };

export const pendingPaymentSlice = createSlice({
  name: 'pendingPayment',
  initialState,
  reducers: {
    paymentAwaited(state, { payload }: PayloadAction<PaymentTarget>) {
      state.target = payload;
    },
    paymentDismissed(state) {
      state.target = null;
    },
  },
});

export const { paymentAwaited, paymentDismissed } = pendingPaymentSlice.actions;
