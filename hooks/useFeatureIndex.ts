import { useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';

import type { FeatureIndex } from '@/domain/map/featureIndex';
import { FeatureIndexLoader } from '@/services/map/featureIndexLoader';

import { useUserServices } from './useServices';

/** The index is mutated in place; a new snapshot object tells React that it has changed. */
export interface IndexSnapshot {
  index: FeatureIndex;
}

export function useFeatureIndex(projectId: string) {
  const { store } = useUserServices();
  const loader = useMemo(() => new FeatureIndexLoader(store, projectId), [store, projectId]);
  const { data, error, refetch } = useQuery({
    // Each caller has its own loader, so it needs its own query.
    queryKey: ['featureIndex', projectId, useId()],
    async queryFn(): Promise<IndexSnapshot> {
      await loader.refresh();
      return { index: loader.index };
    },
    meta: { tables: ['features'] },
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { snapshot: data, error, retry: refetch };
}
