import { useCurrentProject } from './useCurrentProject';
import { useProjectSyncStatus } from './useSync';

/** While true, a row that is missing on the phone may still arrive. */
export function useIsFirstSync(): boolean {
  return useProjectSyncStatus(useCurrentProject().projectId).firstSyncProgress !== null;
}
