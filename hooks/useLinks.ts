import { getLinkTargets, searchLinkFeatures, searchLinkTasks, type Link } from '@/db/queries/links';

import { useLocalQuery } from './useLocalQuery';

export function useLinkOptions(projectId: string, searchText: string) {
  return useLocalQuery({
    queryKey: ['linkOptions', projectId, searchText],
    tables: ['features', 'tasks'],
    keepPrevious: true,
    queryFn: (db) => ({
      features: searchLinkFeatures(db, projectId, searchText),
      tasks: searchLinkTasks(db, projectId, searchText),
    }),
  });
}

export function useLinkTargets({ featureId, taskId }: Link) {
  return useLocalQuery({
    queryKey: ['linkTargets', featureId, taskId],
    tables: ['features', 'tasks'],
    queryFn: (db) => getLinkTargets(db, { featureId, taskId }),
  });
}

/** "Task · Feature", or null when nothing is linked. */
export function useLinkLabel(link: Link): string | null {
  const { data } = useLinkTargets(link);
  return [data?.task?.title, data?.feature?.name].filter(Boolean).join(' · ') || null;
}
