import type { Member } from '@/db/queries/members';

export function getMemberEmail({ email, invitedEmail }: Member): string {
  return email ?? invitedEmail ?? '';
}

/** An invited person is known only by their address. */
export function getMemberName(member: Member): string {
  return (member.state === 'active' && member.displayName) || getMemberEmail(member);
}
