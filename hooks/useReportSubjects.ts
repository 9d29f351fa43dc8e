import {
  findFeatureGeometry,
  findReportSubject,
  listTaskChoices,
} from '@/db/queries/reportSubjects';
import type { Position } from '@/domain/geometry/types';
import type { ReportTarget } from '@/domain/report';
import { listReportDrafts } from '@/services/reports/reportDrafts';

import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

export const TASK_CHOICE_LIMIT = 20;

export function useTaskChoices(projectId: string, origin: Position | null, search: string) {
  const { userId } = useUserServices();
  return useLocalQuery({
    queryKey: ['taskChoices', projectId, origin, search],
    tables: ['tasks', 'features'],
    keepPrevious: true,
    queryFn(db) {
      const filter = { userId, origin, search, limit: TASK_CHOICE_LIMIT };
      return {
        assigned: listTaskChoices(db, projectId, { ...filter, isAssigned: true }),
        others: listTaskChoices(db, projectId, { ...filter, isAssigned: false }),
      };
    },
  });
}

export function useHasReportSubject(projectId: string, target: ReportTarget) {
  return useLocalQuery({
    queryKey: ['hasReportSubject', projectId, target],
    tables: ['tasks', 'features', 'fieldReports'],
    queryFn: (db) => findReportSubject(db, projectId, target) !== null,
  });
}

export function useReportDrafts(projectId: string) {
  return useLocalQuery({
    queryKey: ['reportDrafts', projectId],
    tables: ['keyValues'],
    queryFn: (db) => listReportDrafts(db, projectId),
  });
}

export function useFeatureGeometry(featureId: string | undefined) {
  return useLocalQuery({
    queryKey: ['featureGeometry', featureId],
    tables: ['features'],
    queryFn: (db) => (featureId ? findFeatureGeometry(db, featureId) : null),
  });
}
