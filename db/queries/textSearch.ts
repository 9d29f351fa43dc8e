import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { features, tasks } from '../schema';
import type { Database } from '../types';

function toGlobPattern(character: string): string {
  if ('*?['.includes(character)) return `[${character}]`;
  const lowerCase = character.toLowerCase();
  const upperCase = character.toUpperCase();
  const hasTwoCases = lowerCase !== upperCase && upperCase.length === 1;
  return hasTwoCases ? `[${lowerCase}${upperCase}]` : character;
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Uses GLOB because SQLite's LIKE ignores the case of ASCII letters only. */
export function containsText(column: SQLWrapper, text: string): SQL {
  const pattern = Array.from(text.trim().normalize(), toGlobPattern).join('');
  return sql`${column} glob ${`*${pattern}*`}`;
}

/** Matches tasks by their title or their feature's name, without a feature lookup per task. */
export function matchTaskText(db: Database, projectId: string, text: string): SQL | undefined {
  const featureIds = db
    .select({ id: features.id })
    .from(features)
    .where(and(eq(features.projectId, projectId), containsText(features.name, text)));
  return or(containsText(tasks.title, text), inArray(tasks.featureId, featureIds));
}
