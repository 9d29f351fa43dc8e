import { z } from 'zod';

import { ENTITY_TABLE_NAMES } from '@/db/entityTables';
import { storePulledDeletions, storePulledRows } from '@/db/patches';
import { upsertRows } from '@/db/rows';
import { users } from '@/db/schema';
import type { Store } from '@/db/store';
import type { TableName } from '@/db/types';
import { confirmRows } from '@/db/unconfirmedRows';
import { ENTITY_NAMES, type Fields } from '@/domain/entities';

import type { UserContext } from '../context';
import { createSteps, runInSlices } from './slices';

/** Checking each field of each row would take several times as long as storing it. */
export const rowsSchema = z.custom<(Fields & { id: string })[]>(Array.isArray);

export const pageSchema = z.object({
  cursor: z.number(),
  latestCursor: z.number(),
  hasMore: z.boolean(),
  changes: z.record(z.string(), rowsSchema),
  removed: z.custom<{ entity: string; id: string }[]>(Array.isArray),
});

export type Page = z.infer<typeof pageSchema>;

/** Stores a page and adds the tables it changed to `changedTables`. Repeating it is harmless. */
export async function storePage(
  context: UserContext,
  { changes, removed }: Page,
  changedTables: Set<TableName>,
): Promise<void> {
  const { store } = context;
  const userSteps = createSteps(changes.users ?? [], (rows) => {
    upsertRows(store.db, users, rows);
    changedTables.add('users');
  });
  const entitySteps = ENTITY_NAMES.flatMap((entity) => {
    const removedIds = removed.filter((row) => row.entity === entity).map((row) => row.id);
    const steps = [
      ...createSteps(changes[`${entity}s`] ?? [], (rows) => storePulledRows(store, entity, rows)),
      ...createSteps(removedIds, (ids) => storePulledDeletions(store, entity, ids)),
    ];
    if (steps.length > 0) changedTables.add(ENTITY_TABLE_NAMES[entity]);
    return steps;
  });
  await runInSlices(context, [...userSteps, ...entitySteps]);
}

/** Records that the server still has, or has deleted, the rows of a page. */
export function confirmPage(store: Store, { changes, removed }: Page): void {
  const rows = [...Object.values(changes).flat(), ...removed];
  confirmRows(
    store.db,
    rows.map(({ id }) => id),
  );
}
