import {
  getEvidencePositions,
  getRouteLines,
  listRouteIds,
  listRouteSummaries,
  type RouteSummary,
} from '@/db/queries/evidence';
import { listRouteBuiltLengths } from '@/db/queries/progress';
import type { Database, Project } from '@/db/types';
import {
  computeCoverage,
  isRouteBuilt,
  listChainages,
  type Coverage,
  type Stretch,
} from '@/domain/evidence';
import { getPositionBounds } from '@/domain/geometry/bounds';
import { MeasuredLine } from '@/domain/geometry/measuredLine';
import type { Bounds, Position } from '@/domain/geometry/types';

import type { SlicedReader } from './slicedReader';

export type EvidenceProject = Pick<Project, 'id' | 'evidenceIntervalM'>;

export interface Gap extends Stretch {
  routeId: string;
  positions: Position[];
  bounds: Bounds;
}

export interface RouteEvidence extends RouteSummary, Coverage {
  builtLengthM: number;
  gaps: Gap[];
}

export interface RouteEvidenceDetails extends RouteEvidence {
  line: MeasuredLine;
  chainagesM: number[];
  /** Linked photos and scans whose position is missing, inaccurate or away from the route. */
  unusableCount: number;
}

export interface ProjectEvidence {
  /** Every route, including those on which no work has begun. */
  routes: RouteEvidence[];
  requiredM: number;
  documentedM: number;
  gapCount: number;
}

function evaluateRoute(
  route: RouteSummary,
  builtLengthM: number,
  intervalM: number,
  located: { line: MeasuredLine; chainagesM: number[] } | null,
): RouteEvidence {
  const { id, name, status } = route;
  const lengthM = located?.line.lengthM ?? route.lengthM;
  const { covered, gaps, requiredM, documentedM } = computeCoverage(
    { lengthM, status, builtLengthM },
    located?.chainagesM ?? [],
    intervalM,
  );
  const locatedGaps = located ? gaps.map((gap) => locateGap(id, located.line, gap)) : [];
  return {
    id,
    name,
    status,
    lengthM,
    builtLengthM,
    covered,
    gaps: locatedGaps,
    requiredM,
    documentedM,
  };
}

function locateGap(routeId: string, line: MeasuredLine, { startM, endM }: Stretch): Gap {
  const positions = line.sliceLine(startM, endM);
  return { routeId, startM, endM, positions, bounds: getPositionBounds(positions)! };
}

/** Returns null if `featureId` is not a route. */
export function findRouteEvidence(
  db: Database,
  project: EvidenceProject,
  featureId: string,
): RouteEvidenceDetails | null {
  const [route] = listRouteSummaries(db, [featureId]);
  const vertices = getRouteLines(db, [featureId]).get(featureId);
  if (!route || !vertices) return null;
  const line = new MeasuredLine(vertices);
  const positions = getEvidencePositions(db, [featureId]).get(featureId) ?? [];
  const located = { line, chainagesM: listChainages(line, positions) };
  const builtLengthM = listRouteBuiltLengths(db, project.id, { featureId })[0]?.builtLengthM ?? 0;
  return {
    ...evaluateRoute(route, builtLengthM, project.evidenceIntervalM, located),
    ...located,
    unusableCount: positions.length - located.chainagesM.length,
  };
}

/** Evaluates every route as it was at `before`. */
export async function loadProjectEvidence(
  reader: SlicedReader,
  project: EvidenceProject,
  before?: string,
): Promise<ProjectEvidence> {
  const result: ProjectEvidence = { routes: [], requiredM: 0, documentedM: 0, gapCount: 0 };
  const lengthRows = await reader.runQuery((db) =>
    listRouteBuiltLengths(db, project.id, { before }),
  );
  const builtLengths = new Map(lengthRows.map((row) => [row.featureId, row.builtLengthM]));

  function addRoutes(db: Database, routeIds: string[]) {
    const routes = listRouteSummaries(db, routeIds, before);
    const positions = getEvidencePositions(db, routeIds, before);
    // Any other route has no gaps, so its geometry need not be read.
    const startedRoutes = routes.filter(
      ({ id, status }) => positions.has(id) || isRouteBuilt(status),
    );
    const lines = getRouteLines(
      db,
      startedRoutes.map(({ id }) => id),
    );
    for (const route of routes) {
      const vertices = lines.get(route.id);
      const line = vertices && new MeasuredLine(vertices);
      const located = line && {
        line,
        chainagesM: listChainages(line, positions.get(route.id) ?? []),
      };
      const builtLengthM = builtLengths.get(route.id) ?? 0;
      const evidence = evaluateRoute(
        route,
        builtLengthM,
        project.evidenceIntervalM,
        located ?? null,
      );
      result.routes.push(evidence);
      result.requiredM += evidence.requiredM;
      result.documentedM += evidence.documentedM;
      result.gapCount += evidence.gaps.length;
    }
  }

  await reader.runInBatches(await reader.runQuery((db) => listRouteIds(db, project.id)), addRoutes);
  return result;
}

/** The route that lacks the most evidence comes first. */
export function sortByMissingLength(routes: RouteEvidence[]): RouteEvidence[] {
  return [...routes].sort(
    (first, second) =>
      second.requiredM - second.documentedM - (first.requiredM - first.documentedM),
  );
}
