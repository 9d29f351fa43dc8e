import { eq } from 'drizzle-orm';

import { projectStates } from './schema';
import type { Store } from './store';
import type { Database, ProjectState } from './types';

export function findProjectState(db: Database, projectId: string): ProjectState | undefined {
  return db.select().from(projectStates).where(eq(projectStates.projectId, projectId)).get();
}

export function listProjectStates(db: Database): ProjectState[] {
  return db.select().from(projectStates).all();
}

export function updateProjectState(
  store: Store,
  projectId: string,
  values: Partial<ProjectState>,
): void {
  store.db.update(projectStates).set(values).where(eq(projectStates.projectId, projectId)).run();
  store.markChanged('projectStates');
  // Queries on projects include these two fields, and need not re-run whenever a cursor moves.
  if ('role' in values || 'keepsPlansOffline' in values) store.markChanged('projects');
}
