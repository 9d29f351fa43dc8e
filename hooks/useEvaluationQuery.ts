import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { TableName } from '@/db/types';
import { SlicedReader } from '@/services/evaluation/slicedReader';

import { useUserServices } from './useServices';

export interface EvaluationQueryOptions<Data> {
  queryKey: QueryKey;
  tables: readonly TableName[];
  queryFn(reader: SlicedReader): Promise<Data>;
  enabled?: boolean;
}

/** A local query over the whole project. It rests while its screen is hidden behind another. */
export function useEvaluationQuery<Data>(options: EvaluationQueryOptions<Data>) {
  const { userId, db } = useUserServices();
  const isFocused = useIsFocused();
  return useQuery<Data>({
    queryKey: [...options.queryKey, userId],
    queryFn: ({ signal }) => options.queryFn(new SlicedReader(db, signal)),
    meta: { tables: options.tables },
    enabled: isFocused && options.enabled !== false,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // Comparing thousands of routes with the previous result costs more than a render.
    structuralSharing: false,
  });
}
