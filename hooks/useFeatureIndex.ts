import { useQuery } from '@tanstack/react-query';
import { useId, useMemo, useState } from 'react';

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
  /** Takes the error of a later read through `index`. */
  onError?: (error: Error) => void;
}

export function useFeatureIndex(projectId: string) {
  const { store } = useUserServices();
  const loader = useMemo(() => new FeatureIndexLoader(store, projectId), [store, projectId]);
  const [readError, setReadError] = useState<Error | null>(null);
  const { data, error, refetch } = useQuery({
    // Each caller has its own loader, so it needs its own query.
    queryKey: ['featureIndex', projectId, useId()],
    async queryFn({ signal }): Promise<IndexSnapshot> {
      const overviews = createOverviewStorage(store, projectId);
      const index = await loader.loadIndex(new SlicedReader(store.db, signal));
      return { index, overviews, onError: setReadError };
    },
    meta: { tables: ['features'] },
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });

  function retry() {
    setReadError(null);
    return refetch();
  }

  return { snapshot: data, error: error ?? readError, retry };
}
