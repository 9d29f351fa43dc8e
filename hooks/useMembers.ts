import { useMemo } from 'react';

import { listMembers, listUsers } from '@/db/queries/members';

import { useLocalQuery } from './useLocalQuery';
import { useCurrentUser } from './useSession';

export function useMembers(projectId: string) {
  return useLocalQuery({
    queryKey: ['members', projectId],
    tables: ['memberships', 'users'],
    queryFn: (db) => listMembers(db, projectId),
  });
}

/** Display names by user id, including those of former members. */
export function useUserNames(): ReadonlyMap<string, string> {
  const currentUser = useCurrentUser();
  const { data: users } = useLocalQuery({
    queryKey: ['users'],
    tables: ['users'],
    queryFn: listUsers,
  });
  return useMemo(
    () => new Map([...(users ?? []), currentUser].map((user) => [user.id, user.displayName])),
    [users, currentUser],
  );
}
