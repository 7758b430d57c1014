import { useCallback } from 'react';

import { useAppNavigation } from '@/navigation';
import type { WorkRole } from '@/shared/api/presence';

const JOB_ROUTES = { shopper: 'ActiveJob', courier: 'CourierJob' } as const;

export function useOpenJob(role: WorkRole): (orderId: string) => void {
  const navigation = useAppNavigation();

  return useCallback(
    orderId => navigation.navigate(JOB_ROUTES[role], { orderId }),
    [navigation, role],
  );
}
