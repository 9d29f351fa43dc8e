import { EVIDENCE_TABLES } from '@/db/queries/evidence';
import type { Viewport } from '@/domain/map/camera';
import { loadProjectEvidence, loadVisibleGaps } from '@/services/evaluation/projectEvidence';
import { findRouteEvidence } from '@/services/evaluation/routeEvidence';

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

/** The gaps in view of `routeId`, or without one of every route. */
export function useVisibleGaps(viewport: Viewport, routeId: string | undefined, enabled: boolean) {
  const { project } = useCurrentProject();
  const { data } = useEvaluationQuery({
    queryKey: ['visibleGaps', project.id, project.evidenceIntervalM, routeId, enabled && viewport],
    tables: EVIDENCE_TABLES,
    queryFn: (reader) => loadVisibleGaps(reader, project, viewport, routeId),
    enabled,
  });
  return enabled ? data : undefined;
}
