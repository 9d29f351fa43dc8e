import { and, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import {
  computeBuiltLength,
  computeBuiltLengthSpans,
  type LengthReport,
} from '@/domain/builtLength';
import { END_OF_TIME } from '@/domain/period';

import { isInList, upsertRows } from '../rows';
import { builtLengthSpans, features, fieldReports, plannedLengths, tasks } from '../schema';
import type { Database } from '../types';
import { aggregateObjects } from './jsonAggregates';
import { matchCountedReports } from './progress';
import { deleteCachedRows } from './routeCaches';

export const LENGTH_TABLES = ['features', 'tasks', 'fieldReports'] as const;

type SpanRow = typeof builtLengthSpans.$inferInsert;
type PackageReport = LengthReport & { workPackageId: string | null };

/** The counted reports of each of `routeIds` that has any, in the order of capture. */
function listRouteReports(db: Database, projectId: string, routeIds: string[], before?: string) {
  const { taskId, capturedAt, builtLengthM } = fieldReports;
  // A pull may delete a route before it unlinks the route's reports.
  const existingIds = db
    .select({ id: features.id })
    .from(features)
    .where(and(isInList(features.id, routeIds), eq(features.kind, 'route')));
  const columns = { taskId, capturedAt, builtLengthM, workPackageId: tasks.workPackageId };
  return db
    .select({
      routeId: sql<string>`${fieldReports.featureId}`,
      reports: aggregateObjects<PackageReport>(columns, [capturedAt, builtLengthM]),
    })
    .from(fieldReports)
    .leftJoin(tasks, eq(tasks.id, taskId))
    .where(
      and(inArray(fieldReports.featureId, existingIds), matchCountedReports(projectId, { before })),
    )
    .groupBy(fieldReports.featureId)
    .all();
}

/** Reads the reports, not the cache. Routes without a counted report are absent. */
export function getRouteBuiltLengths(
  db: Database,
  projectId: string,
  routeIds: string[],
  before?: string,
): Map<string, number> {
  const routes = listRouteReports(db, projectId, routeIds, before);
  return new Map(routes.map(({ routeId, reports }) => [routeId, computeBuiltLength(reports)]));
}

function createSpanRows(projectId: string, routeId: string, reports: PackageReport[]): SpanRow[] {
  const createRows = (
    countedReports: LengthReport[],
    workPackageId: string | null,
    countsForProject: boolean,
  ) =>
    computeBuiltLengthSpans(countedReports).map(({ startAt, endAt, builtLengthM }) => ({
      projectId,
      routeId,
      workPackageId,
      countsForProject,
      startAt,
      endAt,
      builtLengthM,
    }));
  const packageIds = [...new Set(reports.map((report) => report.workPackageId))];
  if (packageIds.length === 1) return createRows(reports, packageIds[0]!, true);
  const packageRows = packageIds.flatMap((packageId) => {
    if (packageId === null) return [];
    const packageReports = reports.filter((report) => report.workPackageId === packageId);
    return createRows(packageReports, packageId, false);
  });
  return createRows(reports, null, true).concat(packageRows);
}

/** Recomputes `plannedLengths` and `builtLengthSpans` for `routeIds`. */
export function cacheRouteLengths(db: Database, projectId: string, routeIds: string[]): void {
  const spanRows = listRouteReports(db, projectId, routeIds).flatMap(({ routeId, reports }) =>
    createSpanRows(projectId, routeId, reports),
  );
  const plannedRows = db
    .selectDistinct({
      projectId: features.projectId,
      routeId: features.id,
      workPackageId: tasks.workPackageId,
      lengthM: features.lengthM,
    })
    .from(features)
    .leftJoin(tasks, eq(tasks.featureId, features.id))
    .where(isInList(features.id, routeIds));
  deleteCachedRows(db, builtLengthSpans, projectId, routeIds);
  deleteCachedRows(db, plannedLengths, projectId, routeIds);
  upsertRows(db, builtLengthSpans, spanRows);
  db.insert(plannedLengths).select(plannedRows).run();
}

function matchSpansAt(before = END_OF_TIME): SQL | undefined {
  return and(gte(builtLengthSpans.endAt, before), lt(builtLengthSpans.startAt, before));
}

/** The built length at each of `cutoffs`, where undefined stands for now. */
export function listCachedBuiltLengths(
  db: Database,
  projectId: string,
  cutoffs: (string | undefined)[],
): number[] {
  const totals = cutoffs.map(
    (before) => sql`total(${builtLengthSpans.builtLengthM}) filter (where ${matchSpansAt(before)})`,
  );
  const [lengthsM] = db.values<number[]>(sql`
    select ${sql.join(totals, sql`, `)} from ${builtLengthSpans}
    where ${eq(builtLengthSpans.projectId, projectId)} and ${builtLengthSpans.countsForProject}`);
  return lengthsM!;
}

function sumByPackage(
  db: Database,
  table: typeof builtLengthSpans | typeof plannedLengths,
  column: SQLiteColumn,
  condition: SQL | undefined,
): Map<string | null, number> {
  const rows = db
    .select({ workPackageId: table.workPackageId, totalM: sql<number>`total(${column})` })
    .from(table)
    .where(condition)
    .groupBy(table.workPackageId)
    .all();
  return new Map(rows.map(({ workPackageId, totalM }) => [workPackageId, totalM]));
}

/** By package id. Each route counts once, with the largest total among that package's tasks. */
export function getCachedPackageBuiltLengths(db: Database, projectId: string, before?: string) {
  const condition = and(eq(builtLengthSpans.projectId, projectId), matchSpansAt(before));
  return sumByPackage(db, builtLengthSpans, builtLengthSpans.builtLengthM, condition);
}

/** By package id, the length of the routes that its tasks are linked to. */
export function getCachedPackageRouteLengths(db: Database, projectId: string) {
  const condition = eq(plannedLengths.projectId, projectId);
  return sumByPackage(db, plannedLengths, plannedLengths.lengthM, condition);
}
