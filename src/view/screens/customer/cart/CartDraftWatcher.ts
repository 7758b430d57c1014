import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';

import { api, useGetOrderQuery } from '@/shared/api';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { cartDraftChanged, cartDraftPaid } from '@/shared/redux/cartSlice';

/** Empties the cart once its order is paid, even if that happened while the app was closed. */
export function CartDraftWatcher(): null {
  const dispatch = useAppDispatch();
  const orderId = useAppSelector(state => state.cart.draftOrderId);
  const { currentData: order } = useGetOrderQuery(orderId ? { orderId } : skipToken);

  useEffect(() => {
    if (order?.paidAt || order?.closedAt) {
      dispatch(order.paidAt ? cartDraftPaid(order.items) : cartDraftChanged(null));
      dispatch(api.util.invalidateTags(['Product']));
    }
  }, [dispatch, order]);

  return null;
}
