import { getProjectProgress } from '@/db/queries/progress';
import { findProject, listProjects } from '@/db/queries/projects';

import { useLocalQuery, useScreenQuery } from './useLocalQuery';
import { useToday } from './useToday';

/** `data` is null if the project is not, or no longer, on this device. */
export function useProject(projectId: string) {
  return useLocalQuery({
    queryKey: ['project', projectId],
    tables: ['projects'],
    queryFn: (db) => findProject(db, projectId),
  });
}

export function useProjects() {
  return useLocalQuery({ queryKey: ['projects'], tables: ['projects'], queryFn: listProjects });
}

/** A query per project, so that the list computes it only for the cards on screen. */
export function useProjectProgress(projectId: string) {
  const today = useToday();
  return useScreenQuery({
    queryKey: ['projectProgress', projectId, today],
    tables: ['tasks'],
    queryFn: (db) => getProjectProgress(db, projectId, today),
  });
}
