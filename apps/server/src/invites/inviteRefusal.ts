import type { InviteDetails } from './inviteQueries';

export type InviteRefusal = 'inviteRevoked' | 'inviteUsed' | 'inviteExpired';

/** Returns null for an invite that can be redeemed. */
export function getInviteRefusal({ invite, member }: InviteDetails, now: Date): InviteRefusal | null {
  if (invite.status === 'revoked' || !member.isActive) return 'inviteRevoked';
  if (invite.status === 'redeemed') return 'inviteUsed';
  return invite.expiresAt <= now ? 'inviteExpired' : null;
}
