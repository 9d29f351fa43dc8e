import { and, eq, inArray, isNull, like, lt, sql, type SQL } from 'drizzle-orm';

import type { FeatureStatus } from '@/domain/entities';
import type { Position } from '@/domain/geometry/types';
import type { RecordedPosition } from '@/domain/position';

import { isInList } from '../rows';
import { documents, features, fieldReports, scans, tasks } from '../schema';
import type { Database } from '../types';
import { aggregateObjects } from './jsonAggregates';
import { getFeatureStatusAsOf, hasFeatureExisted, IS_FEATURE_REPORT } from './pastState';

export const EVIDENCE_TABLES = ['features', 'documents', 'scans', 'tasks', 'fieldReports'] as const;

export interface RouteSummary {
  id: string;
  name: string;
  status: FeatureStatus;
  lengthM: number;
  /** The latest of the route's creation, its last update and the capture of its reports. */
  changedAt: string;
}

export interface EvidencePosition extends RecordedPosition {
  capturedAt: string;
}

/** The routes among `featureIds` that existed at `before`, with their status at that time. */
export function listRouteSummaries(
  db: Database,
  featureIds: string[],
  before?: string,
): RouteSummary[] {
  const latestReportTime = db
    // The unary plus keeps SQLite from walking all reports of the project in the order of capture.
    .select({ capturedAt: sql`max(+${fieldReports.capturedAt})` })
    .from(fieldReports)
    .where(IS_FEATURE_REPORT);
  const routes = aggregateObjects<RouteSummary>({
    id: features.id,
    name: features.name,
    status: getFeatureStatusAsOf(before),
    lengthM: sql`coalesce(${features.lengthM}, 0)`,
    changedAt: sql`max(${features.createdAt}, ${features.updatedAt}, coalesce(${latestReportTime}, ''))`,
  });
  return db
    .select({ routes })
    .from(features)
    .where(
      and(isInList(features.id, featureIds), eq(features.kind, 'route'), hasFeatureExisted(before)),
    )
    .get()!.routes;
}

export function getRouteLines(db: Database, routeIds: string[]): Map<string, Position[]> {
  const { lines } = db
    .select({
      lines: aggregateObjects<{ id: string; vertices: Position[] }>({
        id: features.id,
        vertices: sql`${features.geometry} -> 'coordinates'`,
      }),
    })
    .from(features)
    .where(isInList(features.id, routeIds))
    .get()!;
  return new Map(lines.map(({ id, vertices }) => [id, vertices]));
}

/** Per route, the positions of the rows linked to it or to one of its tasks. */
function listPositionGroups(
  db: Database,
  table: typeof documents | typeof scans,
  routeIds: string[],
  before: string | undefined,
  isEvidence?: SQL,
) {
  const { lon, lat, accuracyM } = table;
  const capturedAt = sql`coalesce(${table.capturedAt}, ${table.createdAt})`;
  const positions = aggregateObjects<EvidencePosition>({ lon, lat, accuracyM, capturedAt });
  const condition = and(isEvidence, before ? lt(capturedAt, before) : undefined);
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
): Map<string | null, EvidencePosition[]> {
  const isPhoto = and(
    inArray(documents.folder, ['photos', 'scans']),
    like(documents.mime, 'image/%'),
  );
  const groups = [
    ...listPositionGroups(db, documents, routeIds, before, isPhoto),
    ...listPositionGroups(db, scans, routeIds, before),
  ];
  const positionsByRoute = new Map<string | null, EvidencePosition[]>();
  for (const { routeId, positions } of groups) {
    positionsByRoute.set(routeId, positionsByRoute.get(routeId)?.concat(positions) ?? positions);
  }
  return positionsByRoute;
}
