import type { SkippedMember } from '@fitness/api-contract/staff';
import { convertMemberRow, type Member } from './memberQueries';

/** Splits the members of a bulk action. A deactivated member is always skipped. */
export function partitionMembers(
  members: Member[],
  findSkipReason: (member: Member) => string | null,
): { eligible: Member[]; skipped: SkippedMember[] } {
  const eligible: Member[] = [];
  const skipped: SkippedMember[] = [];
  for (const member of members) {
    const reason = member.isActive ? findSkipReason(member) : 'Deactivated';
    if (reason === null) eligible.push(member);
    else skipped.push({ member: convertMemberRow(member), reason });
  }
  return { eligible, skipped };
}
