import { findProject, listProjectSummaries } from '@/db/queries/projects';
import { getLocalDate } from '@/domain/progress';

import { useLocalQuery } from './useLocalQuery';

/** `data` is null if the project is not, or no longer, on this device. */
export function useProject(projectId: string) {
  return useLocalQuery({
    queryKey: ['project', projectId],
    tables: ['projects'],
    queryFn: (db) => findProject(db, projectId),
  });
}

export function useProjectSummaries() {
  const today = getLocalDate();
  return useLocalQuery({
    queryKey: ['projectSummaries', today],
    tables: ['projects', 'tasks', 'fieldReports', 'features'],
    queryFn: (db) => listProjectSummaries(db, today),
    keepPrevious: true,
  });
}
