import { useEffect } from 'react';

import { useAppDispatch } from '@/shared/redux';
import { subscribeToOrder } from '@/shared/socket';

/** Receives the events of the room `order:{orderId}` while the component is mounted. */
export function useOrderRoom(orderId: string | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(
    () => (orderId === undefined ? undefined : dispatch(subscribeToOrder(orderId))),
    [dispatch, orderId],
  );
}
