import {
  getCoverageTotals,
  listGapsInBounds,
  listIncompleteRouteIds,
  listUnevaluatedRouteIds,
  replaceCurrentCoverages,
  replacePastCoverages,
  type CoverageKey,
  type EvidenceGap,
  type RouteCoverage,
} from '@/db/queries/routeCoverages';
import type { Database } from '@/db/types';
import { getPositionBounds } from '@/domain/geometry/bounds';
import { getVisibleBounds, type Viewport } from '@/domain/map/camera';
import { END_OF_TIME } from '@/domain/period';

import {
  evaluateRoutes,
  sortByMissingLength,
  type EvidenceProject,
  type RouteEvidence,
} from './routeEvidence';
import type { CacheRefresh, SlicedReader } from './slicedReader';

const MAX_LISTED_ROUTE_COUNT = 4;
/** The gaps' share of MAX_OVERLAY_COUNT. */
export const MAX_GAP_OVERLAY_COUNT = 80;
/** Negative, so that a gap just outside the view is already drawn when a pan begins. */
const GAP_INSETS = { top: -80, right: -80, bottom: -80, left: -80 };

export interface ProjectEvidence {
  requiredM: number;
  documentedM: number;
  gapCount: number;
  incompleteRouteCount: number;
  /** The few routes that lack the most evidence, in that order. */
  incompleteRoutes: RouteEvidence[];
}

function getCoverageKey(project: EvidenceProject, cutoffAt = END_OF_TIME): CoverageKey {
  return { projectId: project.id, intervalM: project.evidenceIntervalM, cutoffAt };
}

/** `route` is undefined if it did not exist at the cutoff. */
function createCoverageRow(
  { projectId, intervalM, cutoffAt }: CoverageKey,
  routeId: string,
  route: RouteEvidence | undefined,
): RouteCoverage {
  return {
    projectId,
    intervalM,
    cutoffAt,
    routeId,
    changedAt: route?.changedAt ?? cutoffAt,
    requiredM: route?.requiredM ?? 0,
    documentedM: route?.documentedM ?? 0,
    gapCount: route?.gaps.length ?? 0,
  };
}

function createGapRows(projectId: string, { id: routeId, gaps }: RouteEvidence): EvidenceGap[] {
  return gaps.map(({ startM, endM, positions }) => {
    const { west, south, east, north } = getPositionBounds(positions)!;
    const lengthM = endM - startM;
    return { projectId, routeId, startM, lengthM, west, south, east, north, positions };
  });
}

function cacheCurrentEvidence(db: Database, project: EvidenceProject, routeIds: string[]): void {
  const key = getCoverageKey(project);
  const routes = evaluateRoutes(db, project, routeIds);
  const coverageRows = routes.map((route) => createCoverageRow(key, route.id, route));
  const gapRows = routes.flatMap((route) => createGapRows(project.id, route));
  replaceCurrentCoverages(db, project.id, coverageRows, gapRows);
}

function cachePastEvidence(
  db: Database,
  project: EvidenceProject,
  routeIds: string[],
  before: string,
): void {
  const key = getCoverageKey(project, before);
  const routes = evaluateRoutes(db, project, routeIds, before);
  const routesById = new Map(routes.map((route) => [route.id, route]));
  const rows = routeIds.map((id) => createCoverageRow(key, id, routesById.get(id)));
  replacePastCoverages(db, key, rows);
}

/** The evidence of all routes as it was at `before`. Only changed routes are evaluated. */
export async function loadProjectEvidence(
  reader: SlicedReader,
  project: EvidenceProject,
  before?: string,
): Promise<ProjectEvidence> {
  const key = getCoverageKey(project, before);
  const refresh: CacheRefresh = {
    listStaleIds: (db) => listUnevaluatedRouteIds(db, key),
    update: (db, ids) =>
      before ? cachePastEvidence(db, project, ids, before) : cacheCurrentEvidence(db, project, ids),
  };
  return reader.queryCache(refresh, (db) => {
    const routeIds = listIncompleteRouteIds(db, key, MAX_LISTED_ROUTE_COUNT);
    return {
      ...getCoverageTotals(db, key),
      incompleteRoutes: sortByMissingLength(evaluateRoutes(db, project, routeIds, before)),
    };
  });
}

/** The longest gaps in view: those of `routeId`, or else of the whole project. */
export async function loadVisibleGaps(
  reader: SlicedReader,
  project: EvidenceProject,
  viewport: Viewport,
  routeId?: string,
) {
  const scope = { projectId: project.id, routeId };
  const view = getVisibleBounds(viewport, GAP_INSETS);
  const routeIds = await reader.runQuery((db) =>
    listUnevaluatedRouteIds(db, getCoverageKey(project), routeId),
  );
  await reader.updateInBatches(routeIds, (db, ids) => cacheCurrentEvidence(db, project, ids));
  return reader.runQuery((db) => listGapsInBounds(db, scope, view, MAX_GAP_OVERLAY_COUNT));
}
