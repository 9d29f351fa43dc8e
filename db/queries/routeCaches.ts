import { and, eq, notExists, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { isInList } from '../rows';
import { features } from '../schema';
import type { Database } from '../types';
import { aggregateValues } from './jsonAggregates';

type RouteCache = SQLiteTable & { projectId: SQLiteColumn; routeId: SQLiteColumn };

/** In ascending order. */
export function listRouteIds(db: Database, projectId: string, condition?: SQL): string[] {
  const routes = db
    .select({ id: features.id })
    .from(features)
    .where(and(eq(features.projectId, projectId), eq(features.kind, 'route'), condition))
    .orderBy(features.id)
    .as('routes');
  return db
    .select({ ids: aggregateValues<string>(routes.id) })
    .from(routes)
    .get()!.ids;
}

/** Matches the features that have no row in `cache`, or none that meets `condition`. */
export function matchUncached(db: Database, cache: RouteCache, condition?: SQL): SQL {
  return notExists(
    db
      .select({ one: sql`1` })
      .from(cache)
      .where(
        and(eq(cache.projectId, features.projectId), eq(cache.routeId, features.id), condition),
      ),
  );
}

export function deleteCachedRows(
  db: Database,
  cache: RouteCache,
  projectId: string,
  routeIds: string[],
  condition?: SQL,
): void {
  db.delete(cache)
    .where(and(eq(cache.projectId, projectId), isInList(cache.routeId, routeIds), condition))
    .run();
}
