import { ne } from 'drizzle-orm';

import { outboxItems } from '../schema';
import type { Database } from '../types';

/** Whether any outbox item has failed or is in conflict. */
export function hasOutboxProblem(db: Database): boolean {
  const query = db.select({ id: outboxItems.id }).from(outboxItems);
  return query.where(ne(outboxItems.state, 'pending')).limit(1).get() !== undefined;
}
