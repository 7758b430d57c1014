import { useCallback } from 'react';

import { useAppNavigation } from '@/navigation';
import { ORDER_ROUTE_BY_ROLE } from '@/navigation/orderRoutes';
import type { WorkRole } from '@/shared/api/presence';

export function useOpenJob(role: WorkRole): (orderId: string) => void {
  const navigation = useAppNavigation();

  return useCallback(
    orderId => navigation.navigate(ORDER_ROUTE_BY_ROLE[role], { orderId }),
    [navigation, role],
  );
}
