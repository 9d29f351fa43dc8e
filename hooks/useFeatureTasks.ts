import {
  listFeatureTypes,
  listTaskCandidates,
  type CandidateFilter,
} from '@/db/queries/featureTasks';

import { useLocalQuery } from './useLocalQuery';

export function useFeatureTypes(projectId: string) {
  return useLocalQuery({
    queryKey: ['featureTypes', projectId],
    tables: ['features'],
    queryFn: (db) => listFeatureTypes(db, projectId),
  });
}

export function useTaskCandidates(projectId: string, filter: CandidateFilter, limit: number) {
  return useLocalQuery({
    queryKey: ['taskCandidates', projectId, filter, limit],
    tables: ['features', 'tasks'],
    keepPrevious: true,
    queryFn: (db) => listTaskCandidates(db, projectId, filter, limit),
  });
}
