import { QueryClient, type Query } from '@tanstack/react-query';

import type { TableName } from '@/db/types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: readonly TableName[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reads and writes go to SQLite, so they must not pause while the phone is offline.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Re-runs the mounted queries that read `tables`, and drops the unmounted ones. */
export async function invalidateTables(
  queryClient: QueryClient,
  tables: ReadonlySet<TableName>,
): Promise<void> {
  const predicate = (query: Query) =>
    query.meta?.tables?.some((table) => tables.has(table)) ?? false;
  queryClient.removeQueries({
    predicate: (query) => predicate(query) && query.getObserversCount() === 0,
  });
  // Invalidation alone would join a first fetch that read the database before this change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
