import { useEffect, useRef, useState } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { navigationRef } from '@/navigation';
import { ORDER_ROUTE_BY_ROLE } from '@/navigation/orderRoutes';
import { useDeviceServices } from '@/services';
import { markNotificationsReadAction } from '@/shared/api/notifications/actions';
import { getOrderAlertId, requestAlertPermissionOnce } from '@/shared/api/notifications/alerts';
import { CHAT_CATEGORIES, getCategory, type Category } from '@/shared/api/notifications/categories';
import { useAppDispatch } from '@/shared/redux';

import { useUnreadNotifications } from '../hooks/useUnreadNotifications';

const ORDER_CATEGORIES: Category[] = ['newOrders', 'approvals', 'orderUpdates', 'payments'];

/** The categories of an order's notifications whose content each route shows. */
const CATEGORIES_BY_ROUTE: Record<string, Category[]> = {
  Chat: CHAT_CATEGORIES,
  ...Object.fromEntries(Object.values(ORDER_ROUTE_BY_ROLE).map(name => [name, ORDER_CATEGORIES])),
};

function useCurrentRoute(): ReturnType<typeof navigationRef.getCurrentRoute> {
  const [route, setRoute] = useState(navigationRef.getCurrentRoute);
  useEffect(
    () => navigationRef.addListener('state', () => setRoute(navigationRef.getCurrentRoute())),
    [],
  );
  return route;
}

/** Marks the notifications of the order on screen as read, which also cancels their SMS. */
export function VisibleOrderObserver(): null {
  const dispatch = useAppDispatch();
  const { notifier } = useDeviceServices();
  const { items } = useUnreadNotifications();
  const route = useCurrentRoute();
  // `items` stays stale if the refetch after a mark fails, which must not queue the mark again.
  const markedIds = useRef(new Set<string>()).current;
  const orderId = route?.params && 'orderId' in route.params ? route.params.orderId : undefined;
  const categories = useIsForeground() && route ? CATEGORIES_BY_ROUTE[route.name] : undefined;

  useEffect(() => {
    const ids = items
      .filter(({ id, payload }) => payload.orderId === orderId && !markedIds.has(id))
      // The thread's own read mark covers its messages.
      .filter(({ type }) => type !== 'message_received' && categories?.includes(getCategory(type)))
      .map(({ id }) => id);
    if (ids.length > 0) {
      ids.forEach(id => markedIds.add(id));
      dispatch(markNotificationsReadAction.enqueue(ids));
    }
  }, [categories, dispatch, items, markedIds, orderId]);

  useEffect(() => {
    if (categories === undefined || orderId === undefined) {
      return undefined;
    }
    // With an order to follow, the user can see why the app asks.
    dispatch(requestAlertPermissionOnce());
    const cancelAlerts = (): void =>
      categories.forEach(category =>
        notifier.cancelNotification(getOrderAlertId(category, orderId)),
      );
    cancelAlerts();
    return cancelAlerts;
  }, [categories, dispatch, notifier, orderId]);

  return null;
}
