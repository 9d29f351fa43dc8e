import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { FeatureStatus, TaskStatus } from '@/domain/entities';

import { features, fieldReports, historyEntries, rowPatches, serverRows, tasks } from '../schema';
import type { Database } from '../types';

/** Names the project too, because the index `fieldReports_feature` begins with it. */
export const IS_FEATURE_REPORT = and(
  eq(fieldReports.projectId, features.projectId),
  eq(fieldReports.featureId, features.id),
);

/**
 * The value that `column` had at the instant `before`, or its current value without one. That is
 * the value which the first later change replaced. Unsent changes have no history entry yet, so
 * they are read from their patches.
 */
function getPastValue<Value>(
  table: typeof tasks | typeof features,
  column: SQLiteColumn,
  before: string | undefined,
): SQL<Value> {
  if (!before) return sql`${column}`;
  const path = `$.${column.name}`;
  // A report takes effect when it was captured, however late it reached the server.
  const effectiveAt = sql`coalesce(${fieldReports.capturedAt}, ${historyEntries.changedAt})`;
  // `->` keeps a JSON null distinct from a missing field.
  const replacedValue = sql`${historyEntries.changes} -> ${`${path}.from`}`;
  const patchedValue = sql`${rowPatches.fields} -> ${path}`;
  const candidates = sql`
    (select ${replacedValue} from ${historyEntries}
      left join ${fieldReports} on ${fieldReports.id} = ${historyEntries.fieldReportId}
      where ${historyEntries.entityId} = ${table.id}
        and ${effectiveAt} >= ${before} and ${replacedValue} is not null
      order by ${effectiveAt}, ${historyEntries}.rowid limit 1),
    (select ${patchedValue} from ${rowPatches}
      where ${rowPatches.entityId} = ${table.id}
        and ${rowPatches.fields} ->> '$.updatedAt' < ${before} and ${patchedValue} is not null
      order by ${rowPatches.sequence} desc limit 1),
    (select ${serverRows.row} -> ${path} from ${serverRows}
      where ${serverRows.entityId} = ${table.id}),
    json_quote(${column})`;
  return sql`iif(${table.updatedAt} < ${before}, ${column}, coalesce(${candidates}) ->> '$')`;
}

/** A row created offline reaches the server after its first reports were captured. */
function hasExisted(
  table: typeof tasks | typeof features,
  isOwnReport: SQL | undefined,
  before: string | undefined,
): SQL | undefined {
  if (!before) return undefined;
  // The unary plus keeps SQLite from walking all earlier reports of the project for each row.
  return sql`(${table.createdAt} < ${before} or exists (
    select 1 from ${fieldReports} where ${isOwnReport} and +${fieldReports.capturedAt} < ${before}))`;
}

/** The tasks that meet `condition` now, as they were at `before`. Deleted tasks are absent. */
export function selectTasksAsOf(
  db: Database,
  condition: SQL | undefined,
  before: string | undefined,
) {
  const getValue = <Value>(column: SQLiteColumn) =>
    getPastValue<Value>(tasks, column, before).as(`${column.name}AsOf`);
  const query = db
    .select({
      id: tasks.id,
      title: tasks.title,
      featureId: tasks.featureId,
      assigneeId: tasks.assigneeId,
      workPackageId: tasks.workPackageId,
      status: getValue<TaskStatus>(tasks.status),
      progress: getValue<number>(tasks.progress),
      weight: getValue<number>(tasks.weight),
      dueDate: getValue<string | null>(tasks.dueDate),
    })
    .from(tasks)
    .where(and(condition, hasExisted(tasks, eq(fieldReports.taskId, tasks.id), before)));
  // A limit stops SQLite from inlining the subquery and evaluating a past value once per use.
  return (before ? query.limit(Number.MAX_SAFE_INTEGER) : query).as('tasksAsOf');
}

export function getFeatureStatusAsOf(before: string | undefined): SQL<FeatureStatus> {
  return getPastValue(features, features.status, before);
}

export function hasFeatureExisted(before: string | undefined): SQL | undefined {
  return hasExisted(features, IS_FEATURE_REPORT, before);
}
