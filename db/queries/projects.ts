import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Role } from '@/domain/entities';

import { projects, projectStates } from '../schema';
import type { Database, Project } from '../types';
import { getProjectBuiltLength, getProjectProgress, type Progress } from './progress';

export type ProjectWithRole = Project & { role: Role; keepsPlansOffline: boolean };
export type ProjectSummary = ProjectWithRole & Progress & { builtLengthM: number };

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

export function listProjectSummaries(db: Database, today: string): ProjectSummary[] {
  return selectProjects(db)
    .orderBy(sql`${projects.name} collate nocase`)
    .all()
    .map((project) => ({
      ...project,
      ...getProjectProgress(db, project.id, today),
      builtLengthM: getProjectBuiltLength(db, project.id),
    }));
}
