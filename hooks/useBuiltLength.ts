import { LENGTH_TABLES } from '@/db/queries/routeLengths';
import { loadBuiltLength, loadPackageBuiltLengths } from '@/services/evaluation/builtLengths';

import { useDeferredQuery } from './useDeferredQuery';
import { useProjectSyncStatus } from './useSync';

/** Undefined while it loads, and during a first sync, whose pages would invalidate it again. */
export function useProjectBuiltLength(projectId: string): number | undefined {
  const { firstSyncProgress } = useProjectSyncStatus(projectId);
  return useDeferredQuery({
    queryKey: ['projectBuiltLength', projectId],
    tables: LENGTH_TABLES,
    queryFn: (reader) => loadBuiltLength(reader, projectId),
    enabled: firstSyncProgress === null,
  });
}

/** Undefined while it loads. All packages of a project share one query. */
export function usePackageBuiltLength(
  projectId: string,
  workPackageId: string,
): number | undefined {
  const lengthsM = useDeferredQuery({
    queryKey: ['packageBuiltLengths', projectId],
    tables: LENGTH_TABLES,
    queryFn: (reader) => loadPackageBuiltLengths(reader, projectId),
  });
  return lengthsM && (lengthsM.get(workPackageId) ?? 0);
}
