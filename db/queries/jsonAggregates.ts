import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// One JSON value is decoded several times faster than a result row per element.

export function aggregateValues<Value>(value: SQLWrapper, orderBy?: SQLWrapper[]): SQL<Value[]> {
  const order = orderBy && sql` order by ${sql.join(orderBy, sql`, `)}`;
  return sql`json_group_array(${value}${order})`.mapWith(JSON.parse);
}

/** Aggregates the rows of a query or group into objects with the keys of `columns`. */
export function aggregateObjects<Row>(
  columns: Record<keyof Row, SQLWrapper>,
  orderBy?: SQLWrapper[],
): SQL<Row[]> {
  const pairs = Object.entries<SQLWrapper>(columns).map(([key, column]) => sql`${key}, ${column}`);
  return aggregateValues<Row>(sql`json_object(${sql.join(pairs, sql`, `)})`, orderBy);
}
