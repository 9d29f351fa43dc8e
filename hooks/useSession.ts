import { useStore } from 'zustand';

import type { AuthState } from '@/services/auth/authService';
import type { CurrentUser } from '@/services/auth/session';

import { useLastDefined } from './useLastDefined';
import { useServices } from './useServices';

export function useSession(): Omit<AuthState, 'userServices'> {
  return useStore(useServices().auth.state);
}

/** For signed-in screens. The value stays available while a screen unmounts after sign-out. */
export function useCurrentUser(): CurrentUser {
  const user = useLastDefined(useSession().user);
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}
