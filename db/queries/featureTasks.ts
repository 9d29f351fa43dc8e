import { and, eq, isNotNull, notInArray, sql } from 'drizzle-orm';

import { features, tasks } from '../schema';
import type { Database, Feature } from '../types';
import { searchFeatures, type FeatureListItem } from './features';

export type FeatureType = Pick<Feature, 'kind' | 'objectType'>;

export interface CandidateFilter {
  workPackageId: string;
  type: FeatureType | null;
  search: string;
}

export function listFeatureTypes(db: Database, projectId: string): FeatureType[] {
  return db
    .selectDistinct({ kind: features.kind, objectType: features.objectType })
    .from(features)
    .where(eq(features.projectId, projectId))
    .orderBy(sql`${features.kind} desc`, features.objectType)
    .all();
}

/** The matching features that have no task in the work package yet. */
export function listTaskCandidates(
  db: Database,
  projectId: string,
  { workPackageId, type, search }: CandidateFilter,
  limit = Number.MAX_SAFE_INTEGER,
): FeatureListItem[] {
  const linkedIds = db
    .select({ id: tasks.featureId })
    .from(tasks)
    .where(
      and(
        eq(tasks.projectId, projectId),
        eq(tasks.workPackageId, workPackageId),
        isNotNull(tasks.featureId),
      ),
    );
  const isOfType = type
    ? and(eq(features.kind, type.kind), sql`${features.objectType} is ${type.objectType}`)
    : undefined;
  const condition = and(isOfType, notInArray(features.id, linkedIds));
  return searchFeatures(db, projectId, search, limit, condition);
}
