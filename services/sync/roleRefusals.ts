import { and, eq } from 'drizzle-orm';

import { resetFailures } from '@/db/outbox';
import { memberships } from '@/db/schema';
import { getPermissions } from '@/domain/permissions';

import { ErrorCode } from '../api/errors';
import type { UserContext } from '../context';

/**
 * Retries the items and uploads that the server refused for the user's role. The server decides
 * again, once per launch and once per version of the membership. Comparing roles instead would
 * miss a role that was lowered and raised between two pulls.
 */
export class RoleRefusals {
  private readonly retriedVersions = new Set<string>();

  constructor(private readonly context: UserContext) {}

  /** Call after a pull. Returns true if it queued anything again. */
  retryIfRoleChanged(projectId: string): boolean {
    const { store, userId } = this.context;
    const membership = store.db
      .select()
      .from(memberships)
      .where(and(eq(memberships.projectId, projectId), eq(memberships.userId, userId)))
      .get();
    if (!membership || !getPermissions(membership.role).canContribute) return false;
    const versionKey = `${membership.id}/${membership.version}`;
    if (this.retriedVersions.has(versionKey)) return false;
    // A deletion wins over other people's edits, so an old one is not repeated without asking.
    const hasRefusals = resetFailures(store, projectId, [ErrorCode.permissionDenied], {
      excludesDeletions: true,
    });
    this.retriedVersions.add(versionKey);
    return hasRefusals;
  }
}
