import { createContext, use } from 'react';

import type { ProjectWithRole } from '@/db/queries/projects';

export const CurrentProjectContext = createContext<ProjectWithRole | null>(null);

/** The project of the enclosing /projects/[projectId] route. */
export function useCurrentProject() {
  const project = use(CurrentProjectContext);
  if (!project) throw new Error('useCurrentProject requires a CurrentProjectContext provider.');
  return { project, projectId: project.id, role: project.role };
}
