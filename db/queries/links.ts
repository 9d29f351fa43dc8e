import { and, asc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { features, tasks } from '@/db/schema';
import type { Database } from '@/db/types';

export interface Link {
  featureId: string | null;
  taskId: string | null;
}

export const MAX_LINK_OPTION_COUNT = 50;

function toGlobPattern(character: string): string {
  if ('*?['.includes(character)) return `[${character}]`;
  const lowerCase = character.toLowerCase();
  const upperCase = character.toUpperCase();
  const hasTwoCases = lowerCase !== upperCase && upperCase.length === 1;
  return hasTwoCases ? `[${lowerCase}${upperCase}]` : character;
}

/** Uses GLOB because SQLite's LIKE ignores the case of ASCII letters only. */
export function containsText(column: SQLWrapper, text: string): SQL {
  const pattern = Array.from(text.trim().normalize(), toGlobPattern).join('');
  return sql`${column} glob ${`*${pattern}*`}`;
}

export function searchLinkFeatures(db: Database, projectId: string, text: string) {
  return db
    .select({
      id: features.id,
      name: features.name,
      kind: features.kind,
      lengthM: features.lengthM,
    })
    .from(features)
    .where(and(eq(features.projectId, projectId), containsText(features.name, text)))
    .orderBy(sql`${features.kind} != 'route'`, asc(features.name))
    .limit(MAX_LINK_OPTION_COUNT)
    .all();
}

export function searchLinkTasks(db: Database, projectId: string, text: string) {
  const searchableText = sql`(${tasks.title} || ' ' || coalesce(${features.name}, ''))`;
  return db
    .select({
      id: tasks.id,
      title: tasks.title,
      featureId: features.id,
      featureName: features.name,
    })
    .from(tasks)
    .leftJoin(features, eq(features.id, tasks.featureId))
    .where(and(eq(tasks.projectId, projectId), containsText(searchableText, text)))
    .orderBy(sql`${tasks.status} = 'done'`, asc(tasks.title))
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
