import { useEffect, useState } from 'react';

import { openScreen } from '@/navigation';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { paymentDismissed } from '@/shared/redux/pendingPaymentSlice';

/** Reopens the Payment screen if the system closed the app while the PIN prompt covered it. */
export function PendingPaymentOpener(): null {
  const dispatch = useAppDispatch();
  const [storedTarget] = useState(useAppSelector(state => state.pendingPayment.target));

  useEffect(() => {
    if (storedTarget) {
      dispatch(paymentDismissed());
      openScreen({ name: 'Payment', params: storedTarget, role: 'customer' });
    }
  }, [dispatch, storedTarget]);

  return null;
}
