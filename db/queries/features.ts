import {
  and,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  max,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { listPlainRows } from '../rows';
import { documents, features, fieldReports, scans, tasks, units } from '../schema';
import { FEATURE_ORDER } from '../schema/sortKeys';
import type { Database, Feature } from '../types';
import { containsText, splitWords } from './textSearch';

export type FeatureListItem = Pick<
  Feature,
  'id' | 'name' | 'kind' | 'objectType' | 'status' | 'lengthM' | 'areaM2'
>;

const listColumns = {
  id: features.id,
  name: features.name,
  kind: features.kind,
  objectType: features.objectType,
  status: features.status,
  lengthM: features.lengthM,
};

export function findFeature(db: Database, featureId: string): Feature | null {
  return db.select().from(features).where(eq(features.id, featureId)).get() ?? null;
}

/** The features whose name contains every word of `text`, in any case: routes first, then by name. */
export function searchFeatures(
  db: Database,
  projectId: string,
  text: string,
  limit: number,
  extraCondition?: SQL,
): FeatureListItem[] {
  const conditions = splitWords(text).map((word) => containsText(features.name, word));
  const query = db
    .select({ ...listColumns, areaM2: features.areaM2 })
    .from(features)
    .where(and(eq(features.projectId, projectId), extraCondition, ...conditions))
    .orderBy(...FEATURE_ORDER)
    .limit(limit);
  return listPlainRows(db, query);
}

export function listAssignedFeatureIds(db: Database, projectId: string, userId: string): string[] {
  return db
    .selectDistinct({ featureId: tasks.featureId })
    .from(tasks)
    .where(
      and(eq(tasks.projectId, projectId), eq(tasks.assigneeId, userId), ne(tasks.status, 'done')),
    )
    .all()
    .flatMap(({ featureId }) => featureId ?? []);
}

export function listFeatureTasks(db: Database, featureId: string) {
  return db
    .select({ id: tasks.id, title: tasks.title, status: tasks.status, progress: tasks.progress })
    .from(tasks)
    .where(eq(tasks.featureId, featureId))
    .orderBy(sql`${tasks.status} = 'done'`, tasks.createdAt)
    .all();
}

/** Matches rows linked to the feature itself or to one of its tasks. */
export function matchLinked(
  db: Database,
  table: typeof documents | typeof scans,
  featureId: string,
) {
  const taskIds = db.select({ id: tasks.id }).from(tasks).where(eq(tasks.featureId, featureId));
  return or(eq(table.featureId, featureId), inArray(table.taskId, taskIds));
}

export function listFeatureScans(db: Database, featureId: string) {
  return db
    .select({ id: scans.id, name: documents.name, capturedAt: scans.capturedAt })
    .from(scans)
    .innerJoin(documents, eq(documents.id, scans.documentId))
    .where(matchLinked(db, scans, featureId))
    .orderBy(desc(scans.capturedAt))
    .all();
}

/** The photos inside a photo series count as their scan. */
export function countFeatureDocuments(db: Database, featureId: string) {
  return db
    .select({ folder: documents.folder, count: count(), latestAt: max(documents.createdAt) })
    .from(documents)
    .where(and(matchLinked(db, documents, featureId), isNull(documents.scanId)))
    .groupBy(documents.folder)
    .all();
}

/** Each value comes from the latest report that has it. Returned reports do not count. */
export function getAsBuiltValues(db: Database, { projectId, id }: Feature) {
  const findLatestReport = (column: SQLiteColumn) =>
    db
      .select()
      .from(fieldReports)
      .where(
        and(
          eq(fieldReports.projectId, projectId),
          eq(fieldReports.featureId, id),
          ne(fieldReports.reviewState, 'returned'),
          isNotNull(column),
        ),
      )
      .orderBy(desc(fieldReports.capturedAt))
      .limit(1)
      .get();
  return {
    depthM: findLatestReport(fieldReports.depthM)?.depthM ?? null,
    layingMethod: findLatestReport(fieldReports.layingMethod)?.layingMethod ?? null,
    surface: findLatestReport(fieldReports.surface)?.surface ?? null,
  };
}

export function listUnits(db: Database, featureId: string) {
  return db
    .select()
    .from(units)
    .where(eq(units.featureId, featureId))
    .orderBy(units.floor, sql`length(${units.name})`, units.name)
    .all();
}
