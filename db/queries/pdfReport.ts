import { and, count, desc, eq, gte, lt } from 'drizzle-orm';

import { getCutoff, getDayStart, type Period } from '@/domain/period';

import { isInList } from '../rows';
import { documents, features, fieldReports } from '../schema';
import type { Database } from '../types';
import { getFeatureStatusAsOf, hasFeatureExisted } from './pastState';

export function matchPeriodReports(projectId: string, { start, end }: Period) {
  const { before } = getCutoff(end);
  return and(
    eq(fieldReports.projectId, projectId),
    start ? gte(fieldReports.capturedAt, getDayStart(start)) : undefined,
    before ? lt(fieldReports.capturedAt, before) : undefined,
  );
}

export function countPeriodReports(db: Database, projectId: string, period: Period) {
  const condition = matchPeriodReports(projectId, period);
  const { reportCount } = db
    .select({ reportCount: count() })
    .from(fieldReports)
    .where(condition)
    .get()!;
  const { photoCount } = db
    .select({ photoCount: count() })
    .from(fieldReports)
    .innerJoin(documents, eq(documents.fieldReportId, fieldReports.id))
    .where(condition)
    .get()!;
  return { reportCount, photoCount };
}

/** Routes first, then areas, then objects; the larger first. */
export function listFeatureIdsBySize(db: Database, projectId: string, before?: string): string[] {
  return db
    .select({ id: features.id })
    .from(features)
    .where(and(eq(features.projectId, projectId), hasFeatureExisted(before)))
    .orderBy(desc(features.lengthM), desc(features.areaM2))
    .values()
    .map(([id]) => String(id));
}

export function listFeatureShapes(db: Database, featureIds: string[], before?: string) {
  return db
    .select({ status: getFeatureStatusAsOf(before), geometry: features.geometry })
    .from(features)
    .where(isInList(features.id, featureIds))
    .all();
}
