import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { computeBoundingBox, type FeatureGeometry } from '@/domain/boundingBox';
import type { EntityName, Fields } from '@/domain/entities';

import { getEntityTable } from './entityTables';
import type { Database, EntityRows } from './types';

export function findRow<Entity extends EntityName>(
  db: Database,
  entity: Entity,
  id: string,
): EntityRows[Entity] | undefined {
  const table = getEntityTable(entity);
  return db.select().from(table).where(eq(table.id, id)).get() as EntityRows[Entity] | undefined;
}

export function listRows<Entity extends EntityName>(
  db: Database,
  entity: Entity,
  ids: string[],
): EntityRows[Entity][] {
  if (ids.length === 0) return [];
  const table = getEntityTable(entity);
  return db.select().from(table).where(isInList(table.id, ids)).all() as EntityRows[Entity][];
}

/**
 * Like `query.all()` without Drizzle's decoding of each value, which dominates a long list on
 * Hermes. Each key must be its column's name or alias, and no column may be JSON or boolean.
 */
export function listPlainRows<Row>(db: Database, query: SQLWrapper & { all(): Row[] }): Row[] {
  return db.all<Row>(query);
}

/** The ids of the rows that match `condition`. One JSON value is read faster than a row per id. */
export function listRowIds(db: Database, entity: EntityName, condition: SQL | undefined): string[] {
  const table = getEntityTable(entity);
  const ids = sql<string>`json_group_array(${table.id})`;
  return JSON.parse(db.select({ ids }).from(table).where(condition).get()?.ids ?? '[]');
}

/** The SQL expression for a row of `table` as JSON, with the values that `findRow` returns. */
export function getRowJson(table: SQLiteTable): SQL {
  const pairs = Object.entries(getTableColumns(table)).map(([name, { dataType }]) => {
    if (dataType === 'json') return `'${name}', json("${name}")`;
    if (dataType === 'boolean') return `'${name}', json(iif("${name}", 'true', 'false'))`;
    return `'${name}', "${name}"`;
  });
  return sql.raw(`json_object(${pairs.join(', ')})`);
}

/** Matches any number of `values` with a single bound parameter. */
export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

const upsertStatements = new Map<SQLiteTable, SQL>();

/** Column names come from the schema, never from data, so they are safe to inline. */
function getUpsertStatement(table: SQLiteTable): SQL {
  let statement = upsertStatements.get(table);
  if (!statement) {
    const names = Object.keys(getTableColumns(table));
    const columns = sql.raw(names.map((name) => `"${name}"`).join(', '));
    const values = sql.raw(names.map((name) => `value ->> '${name}'`).join(', '));
    statement = sql`insert or replace into ${table} (${columns}) select ${values}`;
    upsertStatements.set(table, statement);
  }
  return statement;
}

/**
 * Inserts or replaces `rows`. SQLite unpacks them from one JSON parameter, which avoids per-value
 * work in JavaScript. Unknown fields are ignored; missing ones get the column's default.
 */
export function upsertRows(db: Database, table: SQLiteTable, rows: object[]): void {
  if (rows.length === 0) return;
  db.run(sql`${getUpsertStatement(table)} from jsonb_each(${JSON.stringify(rows)})`);
}

export function upsertEntityRows(db: Database, entity: EntityName, rows: Fields[]): void {
  upsertRows(db, getEntityTable(entity), entity === 'feature' ? rows.map(addBoundingBox) : rows);
}

function addBoundingBox(feature: Fields): Fields {
  return { ...feature, ...computeBoundingBox(feature.geometry as FeatureGeometry) };
}

export function deleteEntityRows(db: Database, entity: EntityName, ids: string[]): void {
  if (ids.length === 0) return;
  const table = getEntityTable(entity);
  db.delete(table).where(isInList(table.id, ids)).run();
}
