import { useState } from 'react';

import { getTaskDetails } from '@/db/queries/taskDetails';
import {
  countUnfinishedTasks,
  getTaskGroupPage,
  listTasks,
  listWorkPackages,
  PACKAGE_PAGE_SIZE,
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

/** `loadMore` adds packages. It raises one query's limit, so that expanding a package keeps them. */
export function useTaskGroups(projectId: string, taskQuery: TaskQuery, rowLimits: RowLimits) {
  const [packageLimit, setPackageLimit] = useState(PACKAGE_PAGE_SIZE);
  const query = useScreenQuery({
    queryKey: ['taskGroups', projectId, taskQuery, rowLimits, packageLimit],
    tables: ['workPackages', 'tasks', 'features'],
    keepPrevious: true,
    queryFn: (db) => getTaskGroupPage(db, projectId, taskQuery, rowLimits, packageLimit),
  });

  function loadMore(): void {
    if (query.data?.hasMore) setPackageLimit(query.data.items.length + PACKAGE_PAGE_SIZE);
  }

  return { query, loadMore };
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
