import {
  countFeatureDocuments,
  findFeature,
  getAsBuiltValues,
  listAssignedFeatureIds,
  listFeatureScans,
  listFeatureTasks,
  listUnits,
  searchFeatures,
} from '@/db/queries/features';
import { getRouteBuiltLengths } from '@/db/queries/routeLengths';
import type { Database } from '@/db/types';

import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

export function useFeatureSearch(projectId: string, text: string, limit = 100) {
  return useLocalQuery({
    queryKey: ['featureNameSearch', projectId, text, limit],
    tables: ['features'],
    queryFn: (db) => searchFeatures(db, projectId, text, limit),
    keepPrevious: true,
  });
}

/** The features on which the signed-in user has an unfinished task. */
export function useAssignedFeatureIds(projectId: string, enabled: boolean) {
  const { userId } = useUserServices();
  return useLocalQuery({
    queryKey: ['assignedFeatureIds', projectId],
    tables: ['tasks'],
    queryFn: (db) => listAssignedFeatureIds(db, projectId, userId),
    enabled,
  });
}

function getFeatureDetails(db: Database, featureId: string) {
  const feature = findFeature(db, featureId);
  if (!feature) return null;
  return {
    feature,
    tasks: listFeatureTasks(db, featureId),
    scans: listFeatureScans(db, featureId),
    documentCounts: countFeatureDocuments(db, featureId),
    units: listUnits(db, featureId),
    asBuilt: getAsBuiltValues(db, feature),
    builtLengthM: getRouteBuiltLengths(db, feature.projectId, [featureId]).get(featureId) ?? 0,
  };
}

export type FeatureDetails = NonNullable<ReturnType<typeof getFeatureDetails>>;

/** Keeps the previous feature's details while the next loads, so the sheet does not flicker. */
export function useFeatureDetails(featureId: string | null) {
  return useLocalQuery({
    queryKey: ['featureDetails', featureId],
    tables: ['features', 'tasks', 'scans', 'documents', 'units', 'fieldReports'],
    queryFn: (db) => (featureId ? getFeatureDetails(db, featureId) : null),
    keepPrevious: true,
  });
}
