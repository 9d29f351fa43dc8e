import { and, eq, inArray, isNull, like, lt, sql, type SQL } from 'drizzle-orm';

import type { FeatureStatus } from '@/domain/entities';
import type { Position } from '@/domain/geometry/types';
import type { RecordedPosition } from '@/domain/position';

import { isInList } from '../rows';
import { documents, features, scans, tasks } from '../schema';
import type { Database } from '../types';
import { getFeatureStatusAsOf, hasFeatureExisted } from './pastState';

export const EVIDENCE_TABLES = ['features', 'documents', 'scans', 'tasks', 'fieldReports'] as const;

export interface RouteSummary {
  id: string;
  name: string;
  status: FeatureStatus;
  lengthM: number;
}

export function listRouteIds(db: Database, projectId: string): string[] {
  return db
    .select({ id: features.id })
    .from(features)
    .where(and(eq(features.projectId, projectId), eq(features.kind, 'route')))
    .values()
    .map(([id]) => String(id));
}

/** The routes among `featureIds` that existed at `before`, with their status at that time. */
export function listRouteSummaries(
  db: Database,
  featureIds: string[],
  before?: string,
): RouteSummary[] {
  return db
    .select({
      id: features.id,
      name: features.name,
      status: getFeatureStatusAsOf(before),
      lengthM: sql<number>`coalesce(${features.lengthM}, 0)`,
    })
    .from(features)
    .where(
      and(isInList(features.id, featureIds), eq(features.kind, 'route'), hasFeatureExisted(before)),
    )
    .all();
}

export function getRouteLines(db: Database, routeIds: string[]): Map<string, Position[]> {
  const rows = db
    .select({ id: features.id, geometry: features.geometry })
    .from(features)
    .where(isInList(features.id, routeIds))
    .all();
  return new Map(
    rows.flatMap(({ id, geometry }) =>
      geometry.type === 'LineString' ? [[id, geometry.coordinates]] : [],
    ),
  );
}

/** Per route, a JSON array of the positions of the rows linked to it or to one of its tasks. */
function listPositionGroups(
  db: Database,
  table: typeof documents | typeof scans,
  routeIds: string[],
  condition: SQL | undefined,
) {
  // One JSON value per route is decoded several times faster than one result row per photo.
  const positions = sql<string>`json_group_array(json_object(
    'lon', ${table.lon}, 'lat', ${table.lat}, 'accuracyM', ${table.accuracyM}))`;
  const linkedToRoute = db
    .select({ routeId: table.featureId, positions })
    .from(table)
    .where(and(isInList(table.featureId, routeIds), condition))
    .groupBy(table.featureId);
  const linkedToTask = db
    .select({ routeId: tasks.featureId, positions })
    .from(tasks)
    .crossJoin(table)
    .where(
      and(
        isInList(tasks.featureId, routeIds),
        eq(table.taskId, tasks.id),
        // The unary plus keeps SQLite on the task index.
        isNull(sql`+${table.featureId}`),
        condition,
      ),
    )
    .groupBy(tasks.featureId);
  return [...linkedToRoute.all(), ...linkedToTask.all()];
}

/** The positions of each route's photos and scans captured before `before`, usable or not. */
export function getEvidencePositions(
  db: Database,
  routeIds: string[],
  before?: string,
): Map<string | null, RecordedPosition[]> {
  const isPhoto = and(
    inArray(documents.folder, ['photos', 'scans']),
    like(documents.mime, 'image/%'),
    before ? sql`coalesce(${documents.capturedAt}, ${documents.createdAt}) < ${before}` : undefined,
  );
  const groups = [
    ...listPositionGroups(db, documents, routeIds, isPhoto),
    ...listPositionGroups(db, scans, routeIds, before ? lt(scans.capturedAt, before) : undefined),
  ];
  const positionsByRoute = new Map<string | null, RecordedPosition[]>();
  for (const { routeId, positions } of groups) {
    positionsByRoute.set(
      routeId,
      (positionsByRoute.get(routeId) ?? []).concat(JSON.parse(positions)),
    );
  }
  return positionsByRoute;
}
