import { skipToken } from '@reduxjs/toolkit/query/react';

import { useGetOrderQuery, type Order } from '@/shared/api';
import { useAppSelector } from '@/shared/redux';

/** Returns the order that checkout last created from the cart, once it has loaded. */
export function useCartDraft(): Order | undefined {
  const orderId = useAppSelector(state => state.cart.draftOrderId);
  return useGetOrderQuery(orderId ? { orderId } : skipToken).currentData;
}
