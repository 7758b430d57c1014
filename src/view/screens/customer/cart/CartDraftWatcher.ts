import { useEffect } from 'react';

import { api } from '@/shared/api';
import { useAppDispatch } from '@/shared/redux';
import { cartDraftChanged, cartDraftPaid } from '@/shared/redux/cartSlice';

import { useCartDraft } from './useCartDraft';

/** Empties the cart once its order is paid, even if that happened while the app was closed. */
export function CartDraftWatcher(): null {
  const dispatch = useAppDispatch();
  const order = useCartDraft();

  useEffect(() => {
    if (order?.paidAt || order?.closedAt) {
      dispatch(order.paidAt ? cartDraftPaid(order.items) : cartDraftChanged(null));
      dispatch(api.util.invalidateTags(['Product']));
    }
  }, [dispatch, order]);

  return null;
}
