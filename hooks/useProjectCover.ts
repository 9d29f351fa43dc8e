import { listCoverFeatures } from '@/db/queries/projectCover';

import { useLocalQuery } from './useLocalQuery';

export function useCoverFeatures(projectId: string) {
  return useLocalQuery({
    queryKey: ['projectCover', projectId],
    tables: ['features'],
    queryFn: (db) => listCoverFeatures(db, projectId),
  });
}
