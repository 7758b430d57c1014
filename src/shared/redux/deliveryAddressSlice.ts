import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeliveryAddressState {
  addressId: string | null;
}

const initialState: DeliveryAddressState = { addressId: null };

export const deliveryAddressSlice = createSlice({
  name: 'deliveryAddress',
  initialState,
  reducers: {
    deliveryAddressSelected(state, { payload }: PayloadAction<string>) {
      state.addressId = payload;
    },
  },
});

export const { deliveryAddressSelected } = deliveryAddressSlice.actions;
