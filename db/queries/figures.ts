import { and, asc, count, eq, exists, gte, lt, min, sql, type SQL } from 'drizzle-orm';

import type { TaskStatus } from '@/domain/entities';
import type { Cutoff } from '@/domain/period';

import { isInList } from '../rows';
import { features, fieldReports, tasks, users, workPackages } from '../schema';
import type { Database } from '../types';
import { aggregateValues } from './jsonAggregates';
import { hasFeatureExisted, selectTasksAsOf } from './pastState';
import { getProgressColumns, isTaskOverdue, matchCountedReports } from './progress';

/** Values over a set of tasks that can be added to those of another set. */
export type TaskSums = Record<TaskStatus | 'overdueCount' | 'weight' | 'weightedProgress', number>;

/** Selects the tasks behind one figure; without a field, all tasks. */
export interface TaskSelection {
  status?: TaskStatus;
  workPackageId?: string;
  isOverdue?: boolean;
  /** Tasks with a built length reported from this instant on; null stands for all time. */
  builtSince?: string | null;
}

function listPackageTaskSums(db: Database, condition: SQL | undefined, { day, before }: Cutoff) {
  const source = selectTasksAsOf(db, condition, before);
  const countStatus = (status: TaskStatus) =>
    sql<number>`count(*) filter (where ${source.status} = ${status})`;
  return db
    .select({
      workPackageId: source.workPackageId,
      done: countStatus('done'),
      in_progress: countStatus('in_progress'),
      blocked: countStatus('blocked'),
      open: countStatus('open'),
      overdueCount: getProgressColumns(day, source).overdueCount,
      weight: sql<number>`sum(${source.weight})`,
      weightedProgress: sql<number>`sum(${source.progress} * ${source.weight})`,
    })
    .from(source)
    .groupBy(source.workPackageId)
    .all();
}

/** Per package, over the tasks that have not been updated since `cutoff`. */
export function listUnchangedTaskSums(db: Database, projectId: string, cutoff: Cutoff) {
  const isUnchanged = cutoff.before ? lt(tasks.updatedAt, cutoff.before) : undefined;
  return listPackageTaskSums(db, and(eq(tasks.projectId, projectId), isUnchanged), cutoff);
}

/** Per package, over `taskIds` as they were at `cutoff`. */
export function listPastTaskSums(db: Database, taskIds: string[], cutoff: Cutoff) {
  return listPackageTaskSums(db, isInList(tasks.id, taskIds), cutoff);
}

export function listChangedTaskIds(db: Database, projectId: string, since: string): string[] {
  return db
    .select({ ids: aggregateValues<string>(tasks.id) })
    .from(tasks)
    .where(and(eq(tasks.projectId, projectId), gte(tasks.updatedAt, since)))
    .get()!.ids;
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
  const source = selectTasksAsOf(db, eq(tasks.projectId, projectId), cutoff.before);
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
