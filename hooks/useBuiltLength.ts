import { getProjectBuiltLength } from '@/db/queries/progress';

import { useEvaluationQuery } from './useEvaluationQuery';

/** Undefined while it loads. */
export function useProjectBuiltLength(projectId: string): number | undefined {
  const { data, isPlaceholderData } = useEvaluationQuery({
    queryKey: ['projectBuiltLength', projectId],
    tables: ['tasks', 'fieldReports', 'features'],
    queryFn: (reader) => reader.runQuery((db) => getProjectBuiltLength(db, projectId)),
  });
  // A recycled card must not show the length of its previous project.
  return isPlaceholderData ? undefined : data;
}
