import { useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';

import type { FeatureIndex } from '@/domain/map/featureIndex';
import type { OverviewStorage } from '@/domain/map/overlaySelector';
import { SlicedReader } from '@/services/evaluation/slicedReader';
import { FeatureIndexLoader } from '@/services/map/featureIndexLoader';
import { createOverviewStorage } from '@/services/map/storedOverviews';

import { useUserServices } from './useServices';

/** Replaced after each change to the features. */
export interface IndexSnapshot {
  index: FeatureIndex;
  overviews?: OverviewStorage;
}

export function useFeatureIndex(projectId: string) {
  const { store } = useUserServices();
  const loader = useMemo(() => new FeatureIndexLoader(store, projectId), [store, projectId]);
  const { data, error, refetch } = useQuery({
    // Each caller has its own loader, so it needs its own query.
    queryKey: ['featureIndex', projectId, useId()],
    async queryFn({ signal }): Promise<IndexSnapshot> {
      const overviews = createOverviewStorage(store, projectId);
      return { index: await loader.loadIndex(new SlicedReader(store.db, signal)), overviews };
    },
    meta: { tables: ['features'] },
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { snapshot: data, error, retry: refetch };
}
