import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database, TableName } from '@/db/types';

import { useUserServices } from './useServices';

interface LocalQueryOptions<Data> {
  queryKey: QueryKey;
  /** Every table that `queryFn` reads; a change to one of them re-runs it. */
  tables: readonly TableName[];
  /** Returns null, not undefined, for a missing row. */
  queryFn(db: Database): Data;
  enabled?: boolean;
  /** Shows the previous key's data while the next loads, for filters and searches. */
  keepPrevious?: boolean;
}

export function useLocalQuery<Data>(options: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { userId, db } = useUserServices();
  return useQuery<Data>({
    queryKey: [...options.queryKey, userId],
    queryFn: () => options.queryFn(db),
    meta: { tables: options.tables },
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    staleTime: Infinity,
  });
}

/**
 * A local query whose cost grows with the project. It rests while its screen is hidden behind
 * another, and catches up when the screen returns.
 */
export function useScreenQuery<Data>(options: Omit<LocalQueryOptions<Data>, 'enabled'>) {
  return useLocalQuery({ ...options, enabled: useIsFocused() });
}
