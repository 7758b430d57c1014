import { useCallback } from 'react';

import { switchRoleAction } from '@/shared/api/roles';
import { useAppDispatch } from '@/shared/redux';
import type { Role } from '@/shared/redux/sessionSlice';

/** Returns a function that opens the home tab of `role` at once, with or without a connection. */
export function useSwitchRole(): (role: Role) => void {
  const dispatch = useAppDispatch();
  return useCallback(role => dispatch(switchRoleAction.enqueue(role)), [dispatch]);
}
