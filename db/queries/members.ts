import { eq, getTableColumns, sql } from 'drizzle-orm';

import { memberships, users } from '../schema';
import type { Database, Membership, User } from '../types';

export type Member = Membership & { displayName: string | null };

export function listMembers(db: Database, projectId: string): Member[] {
  return db
    .select({ ...getTableColumns(memberships), displayName: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.projectId, projectId))
    .orderBy(sql`coalesce(${users.displayName}, ${memberships.email}) collate nocase`)
    .all();
}

export function listUsers(db: Database): User[] {
  return db.select().from(users).all();
}
