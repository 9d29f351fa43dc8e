import { EVIDENCE_TABLES } from '@/db/queries/evidence';
import { findRouteEvidence, loadProjectEvidence } from '@/services/evaluation/routeEvidence';

import { useCurrentProject } from './useCurrentProject';
import { useEvaluationQuery } from './useEvaluationQuery';
import { useLocalQuery } from './useLocalQuery';

/** The data is null unless `featureId` is a route. */
export function useRouteEvidence(featureId: string | null | undefined) {
  const { project } = useCurrentProject();
  return useLocalQuery({
    queryKey: ['routeEvidence', featureId, project.evidenceIntervalM],
    tables: EVIDENCE_TABLES,
    queryFn: (db) => (featureId ? findRouteEvidence(db, project, featureId) : null),
  });
}

export function useProjectEvidence({ before, enabled }: { before?: string; enabled?: boolean }) {
  const { project } = useCurrentProject();
  return useEvaluationQuery({
    queryKey: ['projectEvidence', project.id, project.evidenceIntervalM, before],
    tables: before ? [...EVIDENCE_TABLES, 'historyEntries'] : EVIDENCE_TABLES,
    queryFn: (reader) => loadProjectEvidence(reader, project, before),
    enabled,
  });
}
