export interface OrderedRow {
  id: string;
  order: number;
}

/**
 * The new `order` values that swap `rows[index]` with its successor. `rows` is
 * sorted by `order`. Ties are resolved downwards, so no row after the pair changes.
 */
export function swapWithNext(rows: readonly OrderedRow[], index: number): OrderedRow[] {
  const [upper, lower] = [rows[index], rows[index + 1]];
  if (!upper || !lower) return [];
  // Taking the successor's value frees a value for it, unless a later row ties with it.
  const nextOrder = rows[index + 2]?.order ?? Infinity;
  let limit = nextOrder > lower.order ? lower.order : upper.order;
  const changes: OrderedRow[] = [];
  for (const row of [upper, lower, ...rows.slice(0, index).reverse()]) {
    const order = row === upper ? limit : Math.min(row.order, limit);
    if (order !== row.order) changes.push({ id: row.id, order });
    limit = order - 1;
  }
  return changes;
}
