import { and, asc, count, eq, exists, gte, inArray, min, sql, type SQL } from 'drizzle-orm';

import type { TaskStatus } from '@/domain/entities';
import type { Cutoff } from '@/domain/period';

import { features, fieldReports, tasks, users, workPackages } from '../schema';
import type { Database, WorkPackage } from '../types';
import { hasFeatureExisted, selectTasksAsOf } from './pastState';
import { getProgressColumns, isTaskOverdue, matchCountedReports, type Progress } from './progress';

export interface TaskFigures extends Progress {
  statusCounts: Record<TaskStatus, number>;
}

/** Selects the tasks behind one figure; without a field, all tasks. */
export interface TaskSelection {
  status?: TaskStatus;
  workPackageId?: string;
  isOverdue?: boolean;
  /** Tasks with a built length reported from this instant on; null stands for all time. */
  builtSince?: string | null;
}

export function getTaskFigures(db: Database, projectId: string, cutoff: Cutoff): TaskFigures {
  const source = selectTasksAsOf(db, projectId, cutoff.before);
  const countStatus = (status: TaskStatus) =>
    sql<number>`count(*) filter (where ${source.status} = ${status})`;
  // An aggregate without GROUP BY always returns one row.
  return db
    .select({
      ...getProgressColumns(cutoff.day, source),
      statusCounts: {
        done: countStatus('done'),
        in_progress: countStatus('in_progress'),
        blocked: countStatus('blocked'),
        open: countStatus('open'),
      },
    })
    .from(source)
    .get()!;
}

/** Packages without tasks are absent from the result. */
export function listPackageTaskFigures(db: Database, projectId: string, cutoff: Cutoff) {
  const source = selectTasksAsOf(db, projectId, cutoff.before);
  return db
    .select({ workPackageId: source.workPackageId, ...getProgressColumns(cutoff.day, source) })
    .from(source)
    .groupBy(source.workPackageId)
    .all();
}

/** A package without a planned length of its own gets the length of its tasks' routes. */
export function getPlannedLength(
  db: Database,
  { id, projectId, plannedLengthM }: WorkPackage,
): number {
  if (plannedLengthM !== null) return plannedLengthM;
  const featureIds = db
    .select({ featureId: tasks.featureId })
    .from(tasks)
    .where(and(eq(tasks.projectId, projectId), eq(tasks.workPackageId, id)));
  return db
    .select({ lengthM: sql<number>`total(${features.lengthM})` })
    .from(features)
    .where(inArray(features.id, featureIds))
    .get()!.lengthM;
}

export function getRouteTotals(db: Database, projectId: string, { before }: Cutoff) {
  return db
    .select({ routeCount: count(), routeLengthM: sql<number>`total(${features.lengthM})` })
    .from(features)
    .where(
      and(eq(features.projectId, projectId), eq(features.kind, 'route'), hasFeatureExisted(before)),
    )
    .get()!;
}

export function findFirstReportTime(db: Database, projectId: string): string | null {
  const row = db
    .select({ capturedAt: min(fieldReports.capturedAt) })
    .from(fieldReports)
    .where(eq(fieldReports.projectId, projectId))
    .get();
  return row?.capturedAt ?? null;
}

/** The selected tasks as they were at `cutoff`, earliest due date first. */
export function listSelectedTasks(
  db: Database,
  projectId: string,
  cutoff: Cutoff,
  { status, workPackageId, isOverdue, builtSince }: TaskSelection,
  limit: number,
) {
  const source = selectTasksAsOf(db, projectId, cutoff.before);
  const hasBuiltLength = (since: string | null): SQL =>
    exists(
      db
        .select({ id: fieldReports.id })
        .from(fieldReports)
        .where(
          and(
            eq(fieldReports.taskId, source.id),
            matchCountedReports(projectId, { before: cutoff.before }),
            gte(fieldReports.capturedAt, since ?? ''),
          ),
        ),
    );
  return db
    .select({
      id: source.id,
      title: source.title,
      status: source.status,
      progress: source.progress,
      dueDate: source.dueDate,
      featureName: features.name,
      packageName: workPackages.name,
      assigneeName: users.displayName,
    })
    .from(source)
    .leftJoin(features, eq(features.id, source.featureId))
    .leftJoin(workPackages, eq(workPackages.id, source.workPackageId))
    .leftJoin(users, eq(users.id, source.assigneeId))
    .where(
      and(
        status && eq(source.status, status),
        workPackageId ? eq(source.workPackageId, workPackageId) : undefined,
        isOverdue ? isTaskOverdue(cutoff.day, source) : undefined,
        builtSince === undefined ? undefined : hasBuiltLength(builtSince),
      ),
    )
    .orderBy(sql`${source.dueDate} nulls last`, asc(source.title))
    .limit(limit)
    .all();
}

export type SelectedTask = ReturnType<typeof listSelectedTasks>[number];
