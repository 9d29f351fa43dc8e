import { and, eq, like, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { getDistanceToGeometryM } from '@/domain/geometry/proximity';
import type { Geometry, Position } from '@/domain/geometry/types';
import type { ReportSubject, ReportTarget } from '@/domain/report';

import { findRow, listRows } from '../rows';
import { features, keyValues, tasks } from '../schema';
import type { Database, Task } from '../types';
import { getLatestBuiltLength } from './progress';
import { containsText, matchTaskText } from './textSearch';
import { taskFeatureName } from './work';

const NEARBY_FEATURE_COUNT = 200;

export interface TaskChoice extends Pick<Task, 'id' | 'title' | 'status'> {
  featureName: string | null;
  distanceM: number | null;
}

interface TaskChoiceFilter {
  userId: string;
  /** True for the tasks of `userId`, false for all others. */
  isAssigned: boolean;
  origin: Position | null;
  /** Without a search, done tasks are left out. */
  search: string;
  limit: number;
}

/** Null if the task or feature is gone. A correction can be filed even then. */
export function findReportSubject(
  db: Database,
  projectId: string,
  target: ReportTarget,
): ReportSubject | null {
  function findInProject<Entity extends 'fieldReport' | 'task' | 'feature'>(
    entity: Entity,
    id: string | null | undefined,
  ) {
    const row = id ? findRow(db, entity, id) : undefined;
    return row?.projectId === projectId ? row : undefined;
  }

  const correctedReport = findInProject('fieldReport', target.correctsReportId);
  const { taskId, featureId } = correctedReport ?? target;
  const task = findInProject('task', taskId);
  const feature = findInProject('feature', task ? task.featureId : featureId);
  const name = task?.title ?? feature?.name ?? correctedReport?.subjectName;
  if (name === undefined) return null;

  return {
    taskId: task?.id ?? null,
    name,
    status: (task ?? feature)?.status ?? null,
    progress: task?.progress ?? null,
    feature: feature
      ? { id: feature.id, name: feature.name, kind: feature.kind, lengthM: feature.lengthM }
      : null,
    lastBuiltLengthM: getLatestBuiltLength(db, projectId, {
      taskId: task?.id,
      featureId: feature?.id,
    }),
    correctedReport: correctedReport ?? null,
  };
}

export function findFeatureGeometry(db: Database, featureId: string): Geometry | null {
  return (findRow(db, 'feature', featureId)?.geometry as Geometry | undefined) ?? null;
}

/** Squared distance to the feature's bounding box, in degrees of latitude. */
function getBoxDistance([lon, lat]: Position): SQL {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  const east = sql`(max(${features.minLon} - ${lon}, ${lon} - ${features.maxLon}, 0) * ${longitudeScale})`;
  const north = sql`max(${features.minLat} - ${lat}, ${lat} - ${features.maxLat}, 0)`;
  return sql`${east} * ${east} + ${north} * ${north}`;
}

/** Scans only the bounding box index, which is far cheaper than looking up each task's feature. */
function matchNearbyFeatures(projectId: string, origin: Position): SQL {
  return sql`${tasks.featureId} in (select id from features where rowid in (
    select rowid from features where projectId = ${projectId}
    order by ${getBoxDistance(origin)} limit ${NEARBY_FEATURE_COUNT}))`;
}

function matchAssignee(column: SQLWrapper, { userId, isAssigned }: TaskChoiceFilter): SQL {
  return isAssigned ? sql`${column} = ${userId}` : sql`${column} is not ${userId}`;
}

function listCandidates(
  db: Database,
  condition: SQL | undefined,
  { origin, search, limit }: TaskChoiceFilter,
) {
  const sortKey = origin
    ? sql`(select ${getBoxDistance(origin)} from features where id = tasks.featureId)`
    : tasks.dueDate;
  return db
    .select({
      id: tasks.id,
      title: tasks.title,
      status: tasks.status,
      featureId: tasks.featureId,
      featureName: taskFeatureName,
    })
    .from(tasks)
    .where(and(search ? undefined : ne(tasks.status, 'done'), condition))
    .orderBy(sql`${sortKey} nulls last`, tasks.title)
    .limit(limit)
    .all();
}

/** Looks at the whole project only if the nearby features have too few tasks. */
function listFirstCandidates(db: Database, projectId: string, filter: TaskChoiceFilter) {
  const { origin, search, limit } = filter;
  if (origin) {
    const isMatch = or(containsText(tasks.title, search), containsText(taskFeatureName, search));
    // The unary plus keeps SQLite from reading the user's tasks of all projects.
    const isOfAssignee = matchAssignee(sql`+${tasks.assigneeId}`, filter);
    const condition = and(
      matchNearbyFeatures(projectId, origin),
      isOfAssignee,
      search ? isMatch : undefined,
    );
    const nearbyRows = listCandidates(db, condition, filter);
    if (nearbyRows.length === limit) return nearbyRows;
  }
  const isMatch = search ? matchTaskText(db, projectId, search) : undefined;
  const isOfAssignee = matchAssignee(tasks.assigneeId, filter);
  return listCandidates(db, and(eq(tasks.projectId, projectId), isOfAssignee, isMatch), filter);
}

/** Nearest first, or by due date without an `origin`. Tasks without a feature come last. */
export function listTaskChoices(
  db: Database,
  projectId: string,
  filter: TaskChoiceFilter,
): TaskChoice[] {
  const { origin } = filter;
  const rows = listFirstCandidates(db, projectId, filter);

  // The box distance selects the candidates; only those get the exact distance to their geometry.
  const featureIds = origin ? rows.flatMap(({ featureId }) => featureId ?? []) : [];
  const geometries = new Map(
    listRows(db, 'feature', featureIds).map(({ id, geometry }) => [id, geometry as Geometry]),
  );
  return rows
    .map(({ featureId, ...task }) => {
      const geometry = (featureId && geometries.get(featureId)) || null;
      return { ...task, distanceM: origin && geometry && getDistanceToGeometryM(origin, geometry) };
    })
    .sort((a, b) => (a.distanceM ?? Number.MAX_VALUE) - (b.distanceM ?? Number.MAX_VALUE));
}

export function listDraftValues<Value>(db: Database, keyPrefix: string): Value[] {
  return db
    .select({ value: keyValues.value })
    .from(keyValues)
    .where(like(keyValues.key, `${keyPrefix}%`))
    .all()
    .map((row) => row.value as Value);
}
