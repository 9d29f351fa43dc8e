import { listRecentExportJobs } from '@/db/queries/exportJobs';
import type { ExportKind } from '@/domain/entities';

import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

/** The signed-in user's latest exports of `kinds`, newest first. */
export function useExportJobs(projectId: string, kinds: readonly ExportKind[]) {
  const { userId } = useUserServices();
  return useLocalQuery({
    queryKey: ['exportJobs', projectId, kinds],
    tables: ['exportJobs'],
    queryFn: (db) => listRecentExportJobs(db, projectId, userId, kinds),
  });
}
