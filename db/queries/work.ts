import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { and, between, count, eq, inArray, max, ne, or, sql, type SQL } from 'drizzle-orm';

import { getLocalDate } from '@/domain/progress';
import { isFilterActive, type DueFilter, type TaskFilter } from '@/domain/tasks';

import { features, tasks, workPackages } from '../schema';
import type { Database, Task, WorkPackage } from '../types';
import { containsText } from './links';
import { isTaskOverdue, listPackageProgress, type Progress } from './progress';

export interface PackageSummary extends Progress {
  workPackage: WorkPackage;
}

export interface TaskListItem extends Pick<
  Task,
  'id' | 'projectId' | 'title' | 'status' | 'dueDate' | 'assigneeId' | 'order'
> {
  featureName: string | null;
}

export interface TaskGroup {
  workPackageId: string;
  matchCount: number;
  /** Null while the package is collapsed. */
  tasks: TaskListItem[] | null;
}

export interface TaskQuery {
  filter: TaskFilter;
  today: string;
}

/** Rows to load by work package id; 0 collapses the package. */
export type RowLimits = Record<string, number>;

export const INITIAL_ROW_LIMIT = 20;

const FILTERED_EXPANDED_COUNT = 8;
const NO_PROGRESS: Progress = { progress: 0, taskCount: 0, doneCount: 0, overdueCount: 0 };

export function listWorkPackages(db: Database, projectId: string): WorkPackage[] {
  return db
    .select()
    .from(workPackages)
    .where(eq(workPackages.projectId, projectId))
    .orderBy(workPackages.order, workPackages.name, workPackages.id)
    .all();
}

export function listPackageSummaries(
  db: Database,
  projectId: string,
  today: string,
): PackageSummary[] {
  const progress = new Map(
    listPackageProgress(db, projectId, today).map((row) => [row.workPackageId, row]),
  );
  return listWorkPackages(db, projectId).map((workPackage) => ({
    workPackage,
    ...(progress.get(workPackage.id) ?? NO_PROGRESS),
  }));
}

function matchDue(due: DueFilter, today: string): SQL | undefined {
  if (due === 'overdue') return isTaskOverdue(today);
  const lastDate = due === 'today' ? today : getLocalDate(addDays(parseISO(today), 6));
  return and(between(tasks.dueDate, today, lastDate), ne(tasks.status, 'done'));
}

function matchSearch(db: Database, projectId: string, search: string): SQL | undefined {
  const featureIds = db
    .select({ id: features.id })
    .from(features)
    .where(and(eq(features.projectId, projectId), containsText(features.name, search)));
  return or(containsText(tasks.title, search), inArray(tasks.featureId, featureIds));
}

function matchTasks(db: Database, projectId: string, { filter, today }: TaskQuery) {
  const { assigneeId, status, due, workPackageId, search } = filter;
  return and(
    eq(tasks.projectId, projectId),
    workPackageId ? eq(tasks.workPackageId, workPackageId) : undefined,
    assigneeId ? eq(tasks.assigneeId, assigneeId) : undefined,
    status && eq(tasks.status, status),
    due && matchDue(due, today),
    search ? matchSearch(db, projectId, search) : undefined,
  );
}

export function countUnfinishedTasks(db: Database, projectId: string, assigneeId: string): number {
  const row = db
    .select({ taskCount: count() })
    .from(tasks)
    .where(
      and(
        eq(tasks.projectId, projectId),
        eq(tasks.assigneeId, assigneeId),
        ne(tasks.status, 'done'),
      ),
    )
    .get();
  return row?.taskCount ?? 0;
}

/** The `order` that appends a task to its package. */
export function getNextTaskOrder(db: Database, projectId: string, workPackageId: string): number {
  const row = db
    .select({ order: max(tasks.order) })
    .from(tasks)
    .where(and(eq(tasks.projectId, projectId), eq(tasks.workPackageId, workPackageId)))
    .get();
  return (row?.order ?? 0) + 1;
}

/** Unfinished tasks come first. */
export function listTasks(
  db: Database,
  projectId: string,
  query: TaskQuery,
  limit: number,
): TaskListItem[] {
  return db
    .select({
      id: tasks.id,
      projectId: tasks.projectId,
      title: tasks.title,
      status: tasks.status,
      dueDate: tasks.dueDate,
      assigneeId: tasks.assigneeId,
      order: tasks.order,
      featureName: sql<string | null>`(select name from features where id = tasks.featureId)`,
    })
    .from(tasks)
    .where(matchTasks(db, projectId, query))
    .orderBy(sql`${tasks.status} = 'done'`, tasks.order, tasks.title, tasks.id)
    .limit(limit)
    .all();
}

/**
 * One group per package; an active filter omits packages without a match. Packages absent from
 * `rowLimits` are collapsed, except for the first one, or the first few of a filtered list.
 */
export function listTaskGroups(
  db: Database,
  projectId: string,
  { filter, today }: TaskQuery,
  rowLimits: RowLimits,
): TaskGroup[] {
  const matchCounts = new Map(
    db
      .select({ workPackageId: tasks.workPackageId, matchCount: count() })
      .from(tasks)
      .where(matchTasks(db, projectId, { filter, today }))
      .groupBy(tasks.workPackageId)
      .all()
      .map((row) => [row.workPackageId, row.matchCount]),
  );
  const isFiltered = isFilterActive(filter);
  const expandedCount = isFiltered ? FILTERED_EXPANDED_COUNT : 1;

  return listWorkPackages(db, projectId)
    .filter(({ id }) => !isFiltered || matchCounts.has(id))
    .map(({ id: workPackageId }, index) => {
      const limit = rowLimits[workPackageId] ?? (index < expandedCount ? INITIAL_ROW_LIMIT : 0);
      const query = { filter: { ...filter, workPackageId }, today };
      return {
        workPackageId,
        matchCount: matchCounts.get(workPackageId) ?? 0,
        tasks: limit > 0 ? listTasks(db, projectId, query, limit) : null,
      };
    });
}
