import { and, desc, eq, gte, lt, lte, ne, or, sql, type SQL } from 'drizzle-orm';

import type { Bounds } from '@/domain/geometry/types';
import { END_OF_TIME } from '@/domain/period';

import { upsertRows } from '../rows';
import { evidenceGaps, features, routeCoverages } from '../schema';
import type { Database } from '../types';
import { deleteCachedRows, listRouteIds, matchUncached } from './routeCaches';

/** A route that lacks less evidence than this counts as complete. */
const MIN_MISSING_M = 1;

/** Identifies the cached rows of one evaluation. */
export type CoverageKey = Pick<RouteCoverage, 'projectId' | 'intervalM' | 'cutoffAt'>;
export type RouteCoverage = typeof routeCoverages.$inferSelect;
export type EvidenceGap = typeof evidenceGaps.$inferSelect;

const missingM = sql`${routeCoverages.requiredM} - ${routeCoverages.documentedM}`;
const isIncomplete = gte(missingM, MIN_MISSING_M);

/** A route that has not changed since a past cutoff is represented by its current row. */
function matchCoverages({ projectId, intervalM, cutoffAt }: CoverageKey): SQL | undefined {
  return and(
    eq(routeCoverages.projectId, projectId),
    eq(routeCoverages.intervalM, intervalM),
    or(
      eq(routeCoverages.cutoffAt, cutoffAt),
      and(eq(routeCoverages.cutoffAt, END_OF_TIME), lt(routeCoverages.changedAt, cutoffAt)),
    ),
  );
}

/** The routes without a row for `key`: all of the project, or at most `routeId`. */
export function listUnevaluatedRouteIds(db: Database, key: CoverageKey, routeId?: string) {
  const condition = and(
    routeId ? eq(features.id, routeId) : undefined,
    matchUncached(db, routeCoverages, matchCoverages(key)),
  );
  return listRouteIds(db, key.projectId, condition);
}

export function replaceCurrentCoverages(
  db: Database,
  projectId: string,
  coverages: RouteCoverage[],
  gaps: EvidenceGap[],
): void {
  const routeIds = coverages.map(({ routeId }) => routeId);
  deleteCachedRows(db, routeCoverages, projectId, routeIds);
  deleteCachedRows(db, evidenceGaps, projectId, routeIds);
  upsertRows(db, routeCoverages, coverages);
  upsertRows(db, evidenceGaps, gaps);
}

/**
 * Replaces the routes' rows for any other past cutoff. It keeps their current rows, except one that
 * a concurrent load has written and that also matches `key`: that route would count twice.
 */
export function replacePastCoverages(
  db: Database,
  key: CoverageKey,
  coverages: RouteCoverage[],
): void {
  const routeIds = coverages.map(({ routeId }) => routeId);
  const isReplaced = or(ne(routeCoverages.cutoffAt, END_OF_TIME), matchCoverages(key));
  deleteCachedRows(db, routeCoverages, key.projectId, routeIds, isReplaced);
  upsertRows(db, routeCoverages, coverages);
}

export function getCoverageTotals(db: Database, key: CoverageKey) {
  return db
    .select({
      requiredM: sql<number>`total(${routeCoverages.requiredM})`,
      documentedM: sql<number>`total(${routeCoverages.documentedM})`,
      gapCount: sql<number>`total(${routeCoverages.gapCount})`,
      incompleteRouteCount: sql<number>`count(*) filter (where ${isIncomplete})`,
    })
    .from(routeCoverages)
    .where(matchCoverages(key))
    .get()!;
}

/** The route that lacks the most evidence comes first. */
export function listIncompleteRouteIds(db: Database, key: CoverageKey, limit: number): string[] {
  return db
    .select({ routeId: routeCoverages.routeId })
    .from(routeCoverages)
    .where(and(matchCoverages(key), isIncomplete))
    .orderBy(desc(missingM))
    .limit(limit)
    .all()
    .map(({ routeId }) => routeId);
}

/** The longest gaps that reach into `view`: those of `routeId`, or else of the whole project. */
export function listGapsInBounds(
  db: Database,
  { projectId, routeId }: { projectId: string; routeId?: string },
  view: Bounds,
  limit: number,
) {
  const { west, south, east, north } = evidenceGaps;
  // As in `unwrapLongitude`, for a view on the antimeridian.
  const shift = sql`360 * round((${west} - ${(view.west + view.east) / 2}) / 360)`;
  return db
    .select({
      routeId: evidenceGaps.routeId,
      startM: evidenceGaps.startM,
      positions: evidenceGaps.positions,
    })
    .from(evidenceGaps)
    .where(
      and(
        eq(evidenceGaps.projectId, projectId),
        routeId ? eq(evidenceGaps.routeId, routeId) : undefined,
        lte(south, view.north),
        gte(north, view.south),
        lte(sql`${west} - ${shift}`, view.east),
        gte(sql`${east} - ${shift}`, view.west),
      ),
    )
    .orderBy(desc(evidenceGaps.lengthM))
    .limit(limit)
    .all();
}
