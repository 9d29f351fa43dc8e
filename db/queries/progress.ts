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

import { isInList } from '../rows';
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
  workPackageIds: string[],
): (Progress & { workPackageId: string })[] {
  return db
    .select({ workPackageId: tasks.workPackageId, ...getProgressColumns(today) })
    .from(tasks)
    .where(and(eq(tasks.projectId, projectId), isInList(tasks.workPackageId, workPackageIds)))
    .groupBy(tasks.workPackageId)
    .all();
}

export function matchCountedReports(projectId: string, filter: BuiltLengthFilter) {
  const { featureId, before } = filter;
  return and(
    eq(fieldReports.projectId, projectId),
    isNotNull(fieldReports.builtLengthM),
    ne(fieldReports.reviewState, 'returned'),
    featureId ? eq(fieldReports.featureId, featureId) : undefined,
    before ? lt(fieldReports.capturedAt, before) : undefined,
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
