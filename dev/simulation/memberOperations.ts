import { listMembers } from '@/db/queries/members';
import { type Role } from '@/domain/entities';

import type { Phone, SimulatedAccount } from './phone';
import { countEvent, type World } from './world';

/** Removes the member if `role` is null. Only `ownerPhone` edits members, so its rows are current. */
function setRole(ownerPhone: Phone, world: World, email: string, role: Role | null): void {
  const { db, writer } = ownerPhone.user;
  const member = listMembers(db, world.projectId).find((row) => row.email === email);
  if (member && !role) {
    writer.remove('membership', member.id);
    countEvent(world, 'removals');
  } else if (!member && role) {
    writer.create('membership', world.projectId, { invitedEmail: email, role });
    countEvent(world, 'invitations');
  } else if (member && role && member.role !== role) {
    writer.update('membership', member.id, { role });
    countEvent(world, 'roleChanges');
  }
}

/** Half of the changes give the account its own role back. */
export function changeMembership(ownerPhone: Phone, world: World, account: SimulatedAccount): void {
  const { random } = world;
  const otherRoles: (Role | null)[] =
    account.disruption === 'removal' ? [null] : ['field', 'viewer', 'viewer'];
  const role = random.getBoolean(0.5) ? account.role : random.pickValue(otherRoles);
  setRole(ownerPhone, world, account.email, role ?? null);
}

export function restoreMembership(
  ownerPhone: Phone,
  world: World,
  account: SimulatedAccount,
): void {
  setRole(ownerPhone, world, account.email, account.role);
}
