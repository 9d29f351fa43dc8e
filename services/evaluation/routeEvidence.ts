import {
  getEvidencePositions,
  getRouteLines,
  listRouteSummaries,
  type EvidencePosition,
  type RouteSummary,
} from '@/db/queries/evidence';
import { listRouteIds } from '@/db/queries/routeCaches';
import { getRouteBuiltLengths } from '@/db/queries/routeLengths';
import type { Database, Project } from '@/db/types';
import {
  computeCoverage,
  isRouteBuilt,
  listChainages,
  type Coverage,
  type Stretch,
} from '@/domain/evidence';
import { MeasuredLine } from '@/domain/geometry/measuredLine';
import type { Position } from '@/domain/geometry/types';

import type { SlicedReader } from './slicedReader';

export type EvidenceProject = Pick<Project, 'id' | 'evidenceIntervalM'>;

export interface Gap extends Stretch {
  positions: Position[];
}

export interface RouteEvidence extends RouteSummary, Coverage {
  /** Also counts the capture of the route's photos and scans. */
  changedAt: string;
  builtLengthM: number;
  gaps: Gap[];
  chainagesM: number[];
  /** Linked photos and scans whose position is missing, inaccurate or away from the route. */
  unusableCount: number;
}

export interface RouteEvidenceDetails extends RouteEvidence {
  line: MeasuredLine;
}

/** `line` may be omitted for a route that is not built and has no `positions`. */
function evaluateRoute(
  route: RouteSummary,
  line: MeasuredLine | undefined,
  positions: EvidencePosition[],
  builtLengthM: number,
  intervalM: number,
): RouteEvidence {
  const { id, name, status } = route;
  const lengthM = line?.lengthM ?? route.lengthM;
  const chainagesM = line ? listChainages(line, positions) : [];
  const coverage = computeCoverage({ lengthM, status, builtLengthM }, chainagesM, intervalM);
  const gaps = coverage.gaps.map(({ startM, endM }) => ({
    startM,
    endM,
    positions: line!.sliceLine(startM, endM),
  }));
  const changedAt = positions.reduce(
    (latest, { capturedAt }) => (capturedAt > latest ? capturedAt : latest),
    route.changedAt,
  );
  return {
    id,
    name,
    status,
    lengthM,
    changedAt,
    builtLengthM,
    gaps,
    chainagesM,
    covered: coverage.covered,
    requiredM: coverage.requiredM,
    documentedM: coverage.documentedM,
    unusableCount: positions.length - chainagesM.length,
  };
}

/** The routes among `featureIds` as they were at `before`. Reads the entities, not the caches. */
export function evaluateRoutes(
  db: Database,
  project: EvidenceProject,
  featureIds: string[],
  before?: string,
): RouteEvidence[] {
  const routes = listRouteSummaries(db, featureIds, before);
  const positions = getEvidencePositions(db, featureIds, before);
  const builtLengths = getRouteBuiltLengths(db, project.id, featureIds, before);
  // Any other route has no gaps, so its geometry need not be read.
  const startedIds = routes
    .filter(({ id, status }) => positions.has(id) || isRouteBuilt(status))
    .map(({ id }) => id);
  const lines = getRouteLines(db, startedIds);
  return routes.map((route) => {
    const vertices = lines.get(route.id);
    return evaluateRoute(
      route,
      vertices && new MeasuredLine(vertices),
      positions.get(route.id) ?? [],
      builtLengths.get(route.id) ?? 0,
      project.evidenceIntervalM,
    );
  });
}

/** Returns null if `featureId` is not a route. */
export function findRouteEvidence(
  db: Database,
  project: EvidenceProject,
  featureId: string,
): RouteEvidenceDetails | null {
  const [route] = evaluateRoutes(db, project, [featureId]);
  if (!route) return null;
  const vertices = getRouteLines(db, [featureId]).get(featureId)!;
  return { ...route, line: new MeasuredLine(vertices) };
}

/** Evaluates every route as it was at `before`, including those on which no work has begun. */
export async function loadAllRouteEvidence(
  reader: SlicedReader,
  project: EvidenceProject,
  before?: string,
): Promise<RouteEvidence[]> {
  const routes: RouteEvidence[] = [];
  const routeIds = await reader.runQuery((db) => listRouteIds(db, project.id));
  await reader.runInBatches(routeIds, (db, ids) =>
    routes.push(...evaluateRoutes(db, project, ids, before)),
  );
  return routes;
}

/** The route that lacks the most evidence comes first. */
export function sortByMissingLength(routes: RouteEvidence[]): RouteEvidence[] {
  return [...routes].sort(
    (first, second) =>
      second.requiredM - second.documentedM - (first.requiredM - first.documentedM),
  );
}
