import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Position } from '@/domain/geometry/types';
import type { Overlays } from '@/domain/map/overlays';

// These tables hold values derived from the entities and are filled when they are read. Triggers
// in `migrations/*_cache_triggers.sql` invalidate a row when one of its sources is written. After
// a change to a rule or a stored format, empty the table in a migration.

// Routes are cached in the order of their ids, and each index continues with `routeId`. Any other
// order would make each transaction write hundreds of pages.
const routeColumns = { projectId: text().notNull(), routeId: text().notNull() };

/**
 * A route's length, once per package with a task on it, or once without a package. A route without
 * a row here has no valid `builtLengthSpans` either.
 */
export const plannedLengths = sqliteTable(
  'plannedLengths',
  { ...routeColumns, workPackageId: text(), lengthM: real() },
  (table) => [
    index('plannedLengths_route').on(table.projectId, table.routeId),
    index('plannedLengths_package').on(
      table.projectId,
      table.workPackageId,
      table.routeId,
      table.lengthM,
    ),
  ],
);

/** See `BuiltLengthSpan`. A row counts for a package, for the project, or for both. */
export const builtLengthSpans = sqliteTable(
  'builtLengthSpans',
  {
    ...routeColumns,
    workPackageId: text(),
    countsForProject: integer({ mode: 'boolean' }).notNull(),
    startAt: text().notNull(),
    endAt: text().notNull(),
    builtLengthM: real().notNull(),
  },
  (table) => [
    index('builtLengthSpans_route').on(table.projectId, table.routeId),
    index('builtLengthSpans_package').on(
      table.projectId,
      table.workPackageId,
      table.routeId,
      table.endAt,
      table.startAt,
      table.countsForProject,
      table.builtLengthM,
    ),
  ],
);

/** The current coverage of each route, and that at one past cutoff if it has changed since. */
export const routeCoverages = sqliteTable(
  'routeCoverages',
  {
    ...routeColumns,
    /** The instant that the row describes, or `END_OF_TIME` for the current state. */
    cutoffAt: text().notNull(),
    /** A current row also holds for every cutoff after this instant. */
    changedAt: text().notNull(),
    intervalM: real().notNull(),
    requiredM: real().notNull(),
    documentedM: real().notNull(),
    gapCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.routeId, table.cutoffAt] })],
);

/** The current gaps of a route; valid while it has a current row in `routeCoverages`. */
export const evidenceGaps = sqliteTable(
  'evidenceGaps',
  {
    ...routeColumns,
    startM: real().notNull(),
    lengthM: real().notNull(),
    west: real().notNull(),
    south: real().notNull(),
    east: real().notNull(),
    north: real().notNull(),
    positions: text({ mode: 'json' }).$type<Position[]>().notNull(),
  },
  (table) => [index('evidenceGaps_route').on(table.projectId, table.routeId)],
);

/** The unfiltered overlays of a large project, at a zoom level that shows all of it. */
export const mapOverviews = sqliteTable(
  'mapOverviews',
  {
    projectId: text().notNull(),
    zoom: real().notNull(),
    maxCount: integer().notNull(),
    /** True once a feature of the project has been written or deleted. */
    isStale: integer({ mode: 'boolean' }).notNull(),
    overlays: text({ mode: 'json' }).$type<Overlays>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.zoom] })],
);
