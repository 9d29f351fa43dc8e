import { and, eq, inArray, sql } from 'drizzle-orm';

import type { FeatureKind } from '@/domain/entities';

import { features } from '../schema';
import type { Database, Feature } from '../types';

export type CoverFeature = Pick<Feature, 'status' | 'geometry'>;

const FEATURE_LIMITS: [FeatureKind, number][] = [
  ['area', 8],
  ['route', 150],
  ['object', 60],
];

/** A bounded selection for a project's cover: the features nearest to its centre. */
export function listCoverFeatures(db: Database, projectId: string): CoverFeature[] {
  const center = db
    .select({
      lon: sql<number | null>`avg(${features.minLon})`,
      lat: sql<number | null>`avg(${features.minLat})`,
    })
    .from(features)
    .where(eq(features.projectId, projectId))
    .get();
  if (!center || center.lon === null) return [];

  // Latitude weighs more, because the cover is wider than it is high.
  const distance = sql`max(abs(${features.minLon} - ${center.lon}), 3 * abs(${features.minLat} - ${center.lat}))`;
  const rowId = sql`rowid`;

  return FEATURE_LIMITS.flatMap(([kind, limit]) => {
    // Reads only the bounds index, so no geometry outside the selection is loaded.
    const nearestRowIds = db
      .select({ rowId })
      .from(features)
      .where(and(eq(features.projectId, projectId), eq(features.kind, kind)))
      .orderBy(distance)
      .limit(limit);
    return db
      .select({ status: features.status, geometry: features.geometry })
      .from(features)
      .where(inArray(rowId, nearestRowIds))
      .all();
  });
}
