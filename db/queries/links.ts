import { and, eq, sql } from 'drizzle-orm';

import { features, tasks } from '../schema';
import type { Database } from '../types';
import { searchFeatures } from './features';
import { matchTaskText, splitWords } from './textSearch';
import { taskFeatureName } from './work';

export interface Link {
  featureId: string | null;
  taskId: string | null;
}

export const MAX_LINK_OPTION_COUNT = 50;

export function searchLinkFeatures(db: Database, projectId: string, text: string) {
  return searchFeatures(db, projectId, text, MAX_LINK_OPTION_COUNT);
}

export function searchLinkTasks(db: Database, projectId: string, text: string) {
  const conditions = splitWords(text).map((word) => matchTaskText(db, projectId, word));
  return db
    .select({
      id: tasks.id,
      title: tasks.title,
      featureId: tasks.featureId,
      featureName: taskFeatureName,
    })
    .from(tasks)
    .where(and(eq(tasks.projectId, projectId), ...conditions))
    .orderBy(sql`${tasks.status} = 'done'`, tasks.title)
    .limit(MAX_LINK_OPTION_COUNT)
    .all();
}

/** The rows that `link` refers to. A deleted row is null; a task implies its own feature. */
export function getLinkTargets(db: Database, link: Link) {
  const task = db
    .select({ id: tasks.id, title: tasks.title, featureId: tasks.featureId })
    .from(tasks)
    .where(eq(tasks.id, link.taskId ?? ''))
    .get();
  const feature = db
    .select({ id: features.id, name: features.name })
    .from(features)
    .where(eq(features.id, link.featureId ?? task?.featureId ?? ''))
    .get();
  return { task: task ?? null, feature: feature ?? null };
}
