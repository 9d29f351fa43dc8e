import { getProjectBuiltLength } from '@/db/queries/progress';
import { getTaskDetails } from '@/db/queries/taskDetails';
import {
  countUnfinishedTasks,
  listPackageSummaries,
  listTaskGroups,
  listTasks,
  listWorkPackages,
  type RowLimits,
  type TaskQuery,
} from '@/db/queries/work';

import { useLocalQuery, useScreenQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

export function useWorkPackages(projectId: string) {
  return useLocalQuery({
    queryKey: ['workPackages', projectId],
    tables: ['workPackages'],
    queryFn: (db) => listWorkPackages(db, projectId),
  });
}

export function usePackageSummaries(projectId: string, today: string) {
  return useScreenQuery({
    queryKey: ['packageSummaries', projectId, today],
    tables: ['workPackages', 'tasks'],
    keepPrevious: true,
    queryFn: (db) => listPackageSummaries(db, projectId, today),
  });
}

/** A query per package, so that a large project computes it only for the packages on screen. */
export function usePackageBuiltLength(projectId: string, workPackageId: string) {
  return useScreenQuery({
    queryKey: ['packageBuiltLength', workPackageId],
    tables: ['tasks', 'fieldReports', 'features'],
    queryFn: (db) => getProjectBuiltLength(db, projectId, { workPackageId }),
  });
}

export function useTaskGroups(projectId: string, query: TaskQuery, rowLimits: RowLimits) {
  return useScreenQuery({
    queryKey: ['taskGroups', projectId, query, rowLimits],
    tables: ['workPackages', 'tasks', 'features'],
    keepPrevious: true,
    queryFn: (db) => listTaskGroups(db, projectId, query, rowLimits),
  });
}

export function useTasks(projectId: string, query: TaskQuery, limit: number) {
  return useLocalQuery({
    queryKey: ['tasks', projectId, query, limit],
    tables: ['tasks', 'features'],
    keepPrevious: true,
    queryFn: (db) => listTasks(db, projectId, query, limit),
  });
}

/** Counts the signed-in user's unfinished tasks. */
export function useOwnTaskCount(projectId: string) {
  const { userId } = useUserServices();
  return useScreenQuery({
    queryKey: ['ownTaskCount', projectId],
    tables: ['tasks'],
    queryFn: (db) => countUnfinishedTasks(db, projectId, userId),
  });
}

/** The data is null without `taskId`, and after the task was deleted. */
export function useTaskDetails(projectId: string, taskId: string | undefined) {
  return useLocalQuery({
    queryKey: ['taskDetails', projectId, taskId],
    tables: ['tasks', 'workPackages', 'features', 'fieldReports', 'documents', 'scans'],
    queryFn: (db) => (taskId ? getTaskDetails(db, projectId, taskId) : null),
  });
}
