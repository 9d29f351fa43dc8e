import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Role } from '@/domain/entities';

import { projects, projectStates } from '../schema';
import type { Database, Project } from '../types';

export type ProjectWithRole = Project & { role: Role; keepsPlansOffline: boolean };

function selectProjects(db: Database) {
  return db
    .select({
      ...getTableColumns(projects),
      role: projectStates.role,
      keepsPlansOffline: projectStates.keepsPlansOffline,
    })
    .from(projects)
    .innerJoin(projectStates, eq(projectStates.projectId, projects.id));
}

export function findProject(db: Database, projectId: string): ProjectWithRole | null {
  return selectProjects(db).where(eq(projects.id, projectId)).get() ?? null;
}

export function listProjects(db: Database): ProjectWithRole[] {
  return selectProjects(db)
    .orderBy(sql`${projects.name} collate nocase`)
    .all();
}
