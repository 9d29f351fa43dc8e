import { listCoverFeatures } from '@/db/queries/projectCover';

import { useScreenQuery } from './useLocalQuery';

export function useCoverFeatures(projectId: string) {
  return useScreenQuery({
    queryKey: ['projectCover', projectId],
    tables: ['features'],
    queryFn: (db) => listCoverFeatures(db, projectId),
  });
}
