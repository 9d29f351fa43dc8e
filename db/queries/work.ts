import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { and, between, count, eq, max, ne, sql, type SQL } from 'drizzle-orm';

import { getLocalDate } from '@/domain/progress';
import { isFilterActive, type DueFilter, type TaskFilter } from '@/domain/tasks';

import { listPlainRows, listRows } from '../rows';
import { tasks, workPackages } from '../schema';
import type { Database, Task, WorkPackage } from '../types';
import { createPage, type Page } from './paging';
import { isTaskOverdue, listPackageProgress, type Progress } from './progress';
import { matchTaskText } from './textSearch';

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
  summary: PackageSummary;
  matchCount: number;
  /** Null while the package is collapsed. */
  tasks: TaskListItem[] | null;
}

export interface TaskGroupPage extends Page<TaskGroup> {
  /** All packages of the project, whatever the filter. */
  packageCount: number;
}

export interface TaskQuery {
  filter: TaskFilter;
  today: string;
}

/** Rows to load by work package id; 0 collapses the package. */
export type RowLimits = Record<string, number>;

export const INITIAL_ROW_LIMIT = 20;
export const PACKAGE_PAGE_SIZE = 30;

const FILTERED_EXPANDED_COUNT = 8;
const NO_PROGRESS: Progress = { progress: 0, taskCount: 0, doneCount: 0, overdueCount: 0 };

const PACKAGE_ORDER = [workPackages.order, workPackages.name, workPackages.id];

/** Select from `tasks`. Unlike a join, it is evaluated only for rows within the query's limit. */
export const taskFeatureName = sql<
  string | null
>`(select name from features where id = tasks.featureId)`;

export function listWorkPackages(db: Database, projectId: string): WorkPackage[] {
  return listPlainRows(
    db,
    db
      .select()
      .from(workPackages)
      .where(eq(workPackages.projectId, projectId))
      .orderBy(...PACKAGE_ORDER),
  );
}

function listWorkPackageIds(db: Database, projectId: string): string[] {
  const query = db
    .select({ id: workPackages.id })
    .from(workPackages)
    .where(eq(workPackages.projectId, projectId))
    .orderBy(...PACKAGE_ORDER);
  return listPlainRows(db, query).map(({ id }) => id);
}

/** In the order of `workPackageIds`. */
function listPackageSummaries(
  db: Database,
  projectId: string,
  today: string,
  workPackageIds: string[],
): PackageSummary[] {
  const progressRows = listPackageProgress(db, projectId, today, workPackageIds);
  const progress = new Map(progressRows.map((row) => [row.workPackageId, row]));
  const rows = new Map(listRows(db, 'workPackage', workPackageIds).map((row) => [row.id, row]));
  return workPackageIds
    .flatMap((id) => rows.get(id) ?? [])
    .map((workPackage) => ({ workPackage, ...(progress.get(workPackage.id) ?? NO_PROGRESS) }));
}

function matchDue(due: DueFilter, today: string): SQL | undefined {
  if (due === 'overdue') return isTaskOverdue(today);
  const lastDate = due === 'today' ? today : getLocalDate(addDays(parseISO(today), 6));
  return and(between(tasks.dueDate, today, lastDate), ne(tasks.status, 'done'));
}

function matchTasks(db: Database, projectId: string, { filter, today }: TaskQuery) {
  const { assigneeId, status, due, workPackageId, search } = filter;
  return and(
    eq(tasks.projectId, projectId),
    workPackageId ? eq(tasks.workPackageId, workPackageId) : undefined,
    assigneeId ? eq(tasks.assigneeId, assigneeId) : undefined,
    status && eq(tasks.status, status),
    due && matchDue(due, today),
    search ? matchTaskText(db, projectId, search) : undefined,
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
function listOrderedTasks(db: Database, condition: SQL | undefined, limit: number): TaskListItem[] {
  const query = db
    .select({
      id: tasks.id,
      projectId: tasks.projectId,
      title: tasks.title,
      status: tasks.status,
      dueDate: tasks.dueDate,
      assigneeId: tasks.assigneeId,
      order: tasks.order,
      featureName: taskFeatureName.as('featureName'),
    })
    .from(tasks)
    .where(condition)
    .orderBy(sql`${tasks.status} = 'done'`, tasks.order, tasks.title, tasks.id)
    .limit(limit);
  return listPlainRows(db, query);
}

export function listTasks(
  db: Database,
  projectId: string,
  query: TaskQuery,
  limit: number,
): TaskListItem[] {
  return listOrderedTasks(db, matchTasks(db, projectId, query), limit);
}

/** By work package id. `rowIds` is a JSON array, so that no package repeats the search. */
function getMatches(db: Database, projectId: string, query: TaskQuery) {
  const matchQuery = db
    .select({
      workPackageId: tasks.workPackageId,
      matchCount: count().as('matchCount'),
      rowIds: sql<string>`json_group_array(rowid)`.as('rowIds'),
    })
    .from(tasks)
    .where(matchTasks(db, projectId, query))
    .groupBy(tasks.workPackageId);
  return new Map(listPlainRows(db, matchQuery).map((row) => [row.workPackageId, row]));
}

/**
 * One group for each of the first `packageLimit` packages; an active filter omits packages without
 * a match. Packages absent from `rowLimits` are collapsed, except for the first one, or the first
 * few of a filtered list.
 */
export function getTaskGroupPage(
  db: Database,
  projectId: string,
  query: TaskQuery,
  rowLimits: RowLimits,
  packageLimit: number,
): TaskGroupPage {
  const matches = isFilterActive(query.filter) ? getMatches(db, projectId, query) : null;
  const expandedCount = matches ? FILTERED_EXPANDED_COUNT : 1;

  function createGroup(summary: PackageSummary, index: number): TaskGroup {
    const { id } = summary.workPackage;
    const match = matches?.get(id);
    const limit = rowLimits[id] ?? (index < expandedCount ? INITIAL_ROW_LIMIT : 0);
    const condition = and(
      eq(tasks.projectId, projectId),
      eq(tasks.workPackageId, id),
      // The unary plus keeps SQLite on the ordered index, where it stops at the limit.
      match && sql`+rowid in (select value from json_each(${match.rowIds}))`,
    );
    return {
      summary,
      matchCount: match?.matchCount ?? summary.taskCount,
      tasks: limit > 0 ? listOrderedTasks(db, condition, limit) : null,
    };
  }

  const allIds = listWorkPackageIds(db, projectId);
  const page = createPage(matches ? allIds.filter((id) => matches.has(id)) : allIds, packageLimit);
  return {
    items: listPackageSummaries(db, projectId, query.today, page.items).map(createGroup),
    hasMore: page.hasMore,
    packageCount: allIds.length,
  };
}
