import { eq } from 'drizzle-orm';

import { features, tasks, users, workPackages } from '../schema';
import type { Database } from '../types';

const LINKS = {
  assigneeId: { table: users, name: users.displayName },
  featureId: { table: features, name: features.name },
  taskId: { table: tasks, name: tasks.title },
  workPackageId: { table: workPackages, name: workPackages.name },
};

export type LinkField = keyof typeof LINKS;

export function isLinkField(field: string): field is LinkField {
  return Object.hasOwn(LINKS, field);
}

/** The name of the row that a link field points to; null if that row does not exist. */
export function findLinkedName(db: Database, field: LinkField, id: string): string | null {
  const { table, name } = LINKS[field];
  return db.select({ name }).from(table).where(eq(table.id, id)).get()?.name ?? null;
}
