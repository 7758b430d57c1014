import { useCallback } from 'react';

import { api } from '@/shared/api';
import { selectCurrentRole } from '@/shared/api/roles';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { signOut } from '@/shared/redux/sessionLifecycle';
import type { Role, User } from '@/shared/redux/sessionSlice';

import { useOnlineAction, type OnlineActionOf } from './useOnlineAction';

const { requestCode, updateMe, verifyCode } = api.endpoints;

/** Returns null while signed out, which a closing screen can also observe for one render. */
export function useCurrentUser(): User | null {
  return useAppSelector(state => state.session.user);
}

export function useCurrentRole(): Role | null {
  return useAppSelector(selectCurrentRole);
}

export function useRequestCode(): OnlineActionOf<typeof requestCode> {
  return useOnlineAction(requestCode);
}

/** Verifies a sign-in code. Success starts the session. */
export function useSignIn(): OnlineActionOf<typeof verifyCode> {
  return useOnlineAction(verifyCode);
}

/** Changes the name or the role. Success updates the session's user. */
export function useUpdateProfile(): OnlineActionOf<typeof updateMe> {
  return useOnlineAction(updateMe);
}

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(signOut()), [dispatch]);
}
