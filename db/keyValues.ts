import { eq } from 'drizzle-orm';

import { keyValues } from './schema';
import type { Store } from './store';

/** Durable JSON values of one user, such as form drafts. */
export class KeyValues {
  constructor(private readonly store: Store) {}

  get<Value>(key: string): Value | null {
    const row = this.store.db.select().from(keyValues).where(eq(keyValues.key, key)).get();
    return (row?.value ?? null) as Value | null;
  }

  /** A value stored with a `projectId` is wiped with that project. */
  set(key: string, value: NonNullable<unknown>, projectId: string | null = null): void {
    this.store.transaction(() => {
      this.store.db
        .insert(keyValues)
        .values({ key, value, projectId })
        .onConflictDoUpdate({ target: keyValues.key, set: { value, projectId } })
        .run();
      this.store.markChanged('keyValues');
    });
  }

  remove(key: string): void {
    this.store.db.delete(keyValues).where(eq(keyValues.key, key)).run();
    this.store.markChanged('keyValues');
  }
}
