import {
  and,
  count,
  desc,
  eq,
  isNotNull,
  isNull,
  lt,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import { fieldReports, tasks } from '../schema';
import type { Database } from '../types';

export interface Progress {
  /** Weighted percentage from 0 to 100, unrounded. */
  progress: number;
  taskCount: number;
  doneCount: number;
  overdueCount: number;
}

interface BuiltLengthFilter {
  featureId?: string;
  /** Only the reports of this package's tasks count. */
  workPackageId?: string;
  /** ISO 8601 instant; only reports captured before it count. */
  before?: string;
}

/** The `tasks` table, or a subquery that gives these columns' values on a past day. */
type TaskSource = Record<'status' | 'dueDate' | 'progress' | 'weight', SQLWrapper>;

export function isTaskOverdue(today: string, source: TaskSource = tasks): SQL {
  return sql`(${source.dueDate} < ${today} and ${source.status} <> 'done')`;
}

export function getProgressColumns(today: string, source: TaskSource = tasks) {
  return {
    progress: sql<number>`coalesce(total(${source.progress} * ${source.weight}) / sum(${source.weight}), 0)`,
    taskCount: count(),
    doneCount: sql<number>`count(*) filter (where ${source.status} = 'done')`,
    overdueCount: sql<number>`count(*) filter (where ${isTaskOverdue(today, source)})`,
  };
}

export function getProjectProgress(db: Database, projectId: string, today: string): Progress {
  const row = db
    .select(getProgressColumns(today))
    .from(tasks)
    .where(eq(tasks.projectId, projectId))
    .get();
  return row ?? { progress: 0, taskCount: 0, doneCount: 0, overdueCount: 0 };
}

/** Packages without tasks are absent from the result. */
export function listPackageProgress(
  db: Database,
  projectId: string,
  today: string,
): (Progress & { workPackageId: string })[] {
  return db
    .select({ workPackageId: tasks.workPackageId, ...getProgressColumns(today) })
    .from(tasks)
    .where(eq(tasks.projectId, projectId))
    .groupBy(tasks.workPackageId)
    .all();
}

/** The tasks of a package imply the project; naming it too would make SQLite scan all its reports. */
function matchReportScope(projectId: string, workPackageId: string | undefined): SQL {
  if (!workPackageId) return eq(fieldReports.projectId, projectId);
  return sql`${fieldReports.taskId} in (
    select id from tasks where projectId = ${projectId} and workPackageId = ${workPackageId})`;
}

export function matchCountedReports(projectId: string, filter: BuiltLengthFilter) {
  const { featureId, workPackageId, before } = filter;
  return and(
    matchReportScope(projectId, workPackageId),
    isNotNull(fieldReports.builtLengthM),
    ne(fieldReports.reviewState, 'returned'),
    featureId ? eq(fieldReports.featureId, featureId) : undefined,
    before ? lt(fieldReports.capturedAt, before) : undefined,
  );
}

/** The latest total of each task, and of each route's direct reports. */
function selectCurrentLengths(db: Database, projectId: string, filter: BuiltLengthFilter) {
  return db
    .select({
      featureId: fieldReports.featureId,
      taskId: fieldReports.taskId,
      // SQLite takes the other columns from the row that holds this maximum.
      latestCapturedAt: sql`max(${fieldReports.capturedAt})`.as('latestCapturedAt'),
      builtLengthM: fieldReports.builtLengthM,
    })
    .from(fieldReports)
    .where(and(matchCountedReports(projectId, filter), isNotNull(fieldReports.featureId)))
    .groupBy(fieldReports.featureId, fieldReports.taskId)
    .as('currentLengths');
}

/** The largest current total per route, so that digging and then blowing fibre count once. */
function selectRouteLengths(db: Database, projectId: string, filter: BuiltLengthFilter) {
  const current = selectCurrentLengths(db, projectId, filter);
  return db
    .select({
      featureId: sql<string>`${current.featureId}`.as('featureId'),
      builtLengthM: sql<number>`max(${current.builtLengthM})`.as('routeLengthM'),
    })
    .from(current)
    .groupBy(current.featureId)
    .having(sql`(select kind from features where id = currentLengths.featureId) = 'route'`);
}

export function getProjectBuiltLength(
  db: Database,
  projectId: string,
  filter: BuiltLengthFilter = {},
): number {
  const routes = selectRouteLengths(db, projectId, filter).as('routes');
  return (
    db
      .select({ total: sql<number>`total(${routes.builtLengthM})` })
      .from(routes)
      .get()?.total ?? 0
  );
}

/** The total that the next report of a task, or directly on a route, continues from. */
export function getLatestBuiltLength(
  db: Database,
  projectId: string,
  subject: { taskId?: string | null; featureId?: string | null },
): number | null {
  const { taskId, featureId } = subject;
  if (!taskId && !featureId) return null;
  const row = db
    .select({ builtLengthM: fieldReports.builtLengthM })
    .from(fieldReports)
    .where(
      and(
        matchCountedReports(projectId, { featureId: featureId ?? undefined }),
        taskId ? eq(fieldReports.taskId, taskId) : isNull(fieldReports.taskId),
      ),
    )
    .orderBy(desc(fieldReports.capturedAt))
    .limit(1)
    .get();
  return row?.builtLengthM ?? null;
}
