import { useEffect, useMemo, useState } from 'react';

import { listFeatureStampGroups } from '@/db/queries/features';
import type { FeatureIndex } from '@/domain/map/featureIndex';
import { FeatureIndexLoader } from '@/services/map/featureIndexLoader';

import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

/** The index is mutated in place; a new snapshot object tells React that it has changed. */
export interface IndexSnapshot {
  index: FeatureIndex;
}

export function useFeatureIndex(projectId: string) {
  const { db } = useUserServices();
  const loader = useMemo(() => new FeatureIndexLoader(db), [db]);
  const [snapshot, setSnapshot] = useState<IndexSnapshot | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);
  const {
    data: stampGroups,
    dataUpdatedAt,
    error,
    refetch,
  } = useLocalQuery({
    queryKey: ['featureStampGroups', projectId],
    tables: ['features'],
    queryFn: (database) => listFeatureStampGroups(database, projectId),
  });

  useEffect(() => {
    if (!stampGroups) return;
    loader.update(stampGroups).then(() => {
      setSnapshot({ index: loader.index });
      setLoadError(null);
    }, setLoadError);
  }, [loader, stampGroups, dataUpdatedAt]);

  return { snapshot, error: error ?? loadError, retry: refetch };
}
