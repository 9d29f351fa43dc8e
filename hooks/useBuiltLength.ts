import { LENGTH_TABLES } from '@/db/queries/routeLengths';
import { loadBuiltLength, loadPackageBuiltLengths } from '@/services/evaluation/builtLengths';

import { useDeferredQuery } from './useDeferredQuery';

/** Undefined while it loads. */
export function useProjectBuiltLength(projectId: string): number | undefined {
  return useDeferredQuery({
    queryKey: ['projectBuiltLength', projectId],
    tables: LENGTH_TABLES,
    queryFn: (reader) => loadBuiltLength(reader, projectId),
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
