import { and, count, eq, gte, inArray, lte, sql } from 'drizzle-orm';

import { FEATURE_KINDS } from '@/domain/entities';
import type { Bounds, Position } from '@/domain/geometry/types';
import type { MapFeature } from '@/domain/map/featureIndex';

import { isInList } from '../rows';
import { features } from '../schema';
import type { Database } from '../types';
import { aggregateObjects, aggregateValues } from './jsonAggregates';

/** The bounds are those of the stored longitudes, and all zero for a project without features. */
export function getFeatureTotals(db: Database, projectId: string) {
  return db
    .select({
      featureCount: count(),
      bounds: {
        west: sql<number>`coalesce(min(${features.minLon}), 0)`,
        south: sql<number>`coalesce(min(${features.minLat}), 0)`,
        east: sql<number>`coalesce(max(${features.maxLon}), 0)`,
        north: sql<number>`coalesce(max(${features.maxLat}), 0)`,
      },
    })
    .from(features)
    .where(eq(features.projectId, projectId))
    .get()!;
}

/** The features whose bounding boxes reach into `bounds`; with `center`, the nearest first. */
export function listFeatureIdsInBounds(
  db: Database,
  projectId: string,
  { west, south, east, north }: Bounds,
  center?: Position,
): string[] {
  const { minLon, minLat, maxLon, maxLat } = features;
  const distance =
    center &&
    sql`max(${minLon} - ${center[0]}, ${center[0]} - ${maxLon},
      ${minLat} - ${center[1]}, ${center[1]} - ${maxLat})`;
  return db
    .select({ ids: aggregateValues<string>(features.id, distance && [distance]) })
    .from(features)
    .where(
      and(
        eq(features.projectId, projectId),
        // Naming every kind lets SQLite use the next column of `features_bounds`.
        inArray(features.kind, FEATURE_KINDS),
        lte(minLon, east),
        gte(maxLon, west),
        lte(minLat, north),
        gte(maxLat, south),
      ),
    )
    .get()!.ids;
}

export function listMapFeatures(db: Database, ids: string[]): MapFeature[] {
  const { id, name, kind, objectType, status, lengthM } = features;
  const geometry = sql`json(${features.geometry})`;
  const columns = { id, name, kind, objectType, status, lengthM, geometry };
  return db
    .select({ rows: aggregateObjects<MapFeature>(columns) })
    .from(features)
    .where(isInList(id, ids))
    .get()!.rows;
}
