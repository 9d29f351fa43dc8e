import { getPermissions } from '@/domain/permissions';

import { useProject } from './useProjects';

/** Every permission is false until the project has loaded. */
export function usePermissions(projectId: string) {
  const { data: project, isPending } = useProject(projectId);
  return { role: project?.role, isLoaded: !isPending, ...getPermissions(project?.role) };
}
