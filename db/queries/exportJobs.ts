import { and, desc, eq, inArray } from 'drizzle-orm';

import type { ExportKind } from '@/domain/entities';

import { exportJobs } from '../schema';
import type { Database, ExportJob } from '../types';

const RECENT_JOB_COUNT = 5;

/** The latest exports that `userId` requested, newest first. */
export function listRecentExportJobs(
  db: Database,
  projectId: string,
  userId: string,
  kinds: readonly ExportKind[],
): ExportJob[] {
  return db
    .select()
    .from(exportJobs)
    .where(
      and(
        eq(exportJobs.projectId, projectId),
        eq(exportJobs.createdBy, userId),
        inArray(exportJobs.kind, kinds),
      ),
    )
    .orderBy(desc(exportJobs.createdAt))
    .limit(RECENT_JOB_COUNT)
    .all();
}
