import type { Role } from './entities';

/** What the UI offers to a role. The server enforces the same rules on every outbox item. */
export interface Permissions {
  /** Edit the project, its members, features, units, work packages and tasks; import; review. */
  canManage: boolean;
  /** File reports, photos, scans and documents; change the status of tasks and units. */
  canContribute: boolean;
  canComment: boolean;
}

export function getPermissions(role: Role | undefined): Permissions {
  return {
    canManage: role === 'manager',
    canContribute: role === 'manager' || role === 'field',
    canComment: role !== undefined,
  };
}

/** Applies to documents, scans and measurements: managers edit any, field users their own. */
export function canEditUpload(
  role: Role | undefined,
  userId: string,
  creatorId: string | null,
): boolean {
  return role === 'manager' || (role === 'field' && creatorId === userId);
}
