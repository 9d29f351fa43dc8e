import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listMembers, listUsers } from '@/db/queries/members';
import * as api from '@/services/api/generated';

import { useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';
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

/** When each member last synced, by membership id. Needs the network. */
export function useMemberSyncTimes(projectId: string) {
  const { client } = useServices().api;
  return useQuery({
    queryKey: ['memberSyncTimes', projectId],
    queryFn: async () => {
      const { data } = await api.listMembers({ client, path: { project_id: projectId } });
      return new Map(data.map((member) => [member.id, member.lastSyncedAt]));
    },
    meta: { tables: ['memberships'] },
  });
}

export function useResendInvitation(projectId: string) {
  const { client } = useServices().api;
  return useMutation({
    mutationFn: (membershipId: string) =>
      api.resendInvitation({
        client,
        path: { project_id: projectId, membership_id: membershipId },
      }),
  });
}
