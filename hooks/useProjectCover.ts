import { listCoverFeatures } from '@/db/queries/projectCover';

import { useDeferredQuery } from './useDeferredQuery';

export function useCoverFeatures(projectId: string) {
  return useDeferredQuery({
    queryKey: ['projectCover', projectId],
    tables: ['features'],
    queryFn: (reader) => reader.runQuery((db) => listCoverFeatures(db, projectId)),
  });
}
