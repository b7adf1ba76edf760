import { INVITE_LIFETIME_DAYS } from '@fitness/api-contract';
import type { Invite, IssuedInvites } from '@fitness/api-contract/staff';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { chunk, difference } from 'es-toolkit';
import { addMilliseconds, MS_PER_DAY } from '../../clock';
import type { Queryable } from '../../database/database';
import { invites } from '../../database/schema';
import { incrementRevision } from '../../history/revisions';
import { ApiError } from '../../http/ApiError';
import { generateInviteCode } from '../../invites/inviteCodes';
import { runWithDepartmentLock } from '../departmentLock';
import { partitionMembers } from '../members/bulkSelection';
import { requireMember, requireMembers, selectMemberIds } from '../members/memberQueries';
import { requireRow } from '../requireRow';
import { hasAccess, hasOpenInvite, isRevoked } from '../roster/rosterExpressions';
import { ROWS_PER_STATEMENT } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';
import { requireInvite, selectInvites } from './inviteQueries';

async function insertInvites(
  transaction: Queryable,
  { departmentId, now }: StaffContext,
  memberIds: string[],
): Promise<void> {
  const expiresAt = addMilliseconds(now, INVITE_LIFETIME_DAYS * MS_PER_DAY);
  let remainingIds = memberIds;
  // Repeats only for a member whose random code is already in use.
  while (remainingIds.length > 0) {
    const inserted = await transaction
      .insert(invites)
      .values(
        remainingIds.map((memberId) => ({
          memberId,
          departmentId,
          code: generateInviteCode(),
          createdAt: now,
          expiresAt,
        })),
      )
      .onConflictDoNothing({ target: invites.code })
      .returning({ memberId: invites.memberId });
    const insertedIds = inserted.map((invite) => invite.memberId);
    remainingIds = difference(remainingIds, insertedIds);
  }
}

/** Leaves each of `memberIds` with one new code and no other. */
async function replaceInvites(transaction: Queryable, context: StaffContext, memberIds: string[]): Promise<void> {
  await transaction.update(invites).set({ status: 'revoked' }).where(inArray(invites.memberId, memberIds));
  for (const batch of chunk(memberIds, ROWS_PER_STATEMENT)) await insertInvites(transaction, context, batch);
}

function isUnredeemedInviteOf(memberIds: string[]): SQL | undefined {
  return and(inArray(invites.memberId, memberIds), eq(invites.status, 'issued'));
}

export async function issueInvites(context: StaffContext, memberIds: string[]): Promise<IssuedInvites> {
  const selectedMembers = await requireMembers(context, memberIds);
  const { eligibleIds, ...result } = await runWithDepartmentLock(context, 'invites', async (transaction) => {
    // A sign-up turns an open invite into access. Reading in this order finds such a member in at least one set.
    const idsWithOpenInvite = await selectMemberIds(transaction, memberIds, hasOpenInvite(context.now));
    const idsWithAccess = await selectMemberIds(transaction, memberIds, hasAccess);
    const revokedIds = await selectMemberIds(transaction, memberIds, isRevoked);
    const { eligible, skipped } = partitionMembers(selectedMembers, ({ id }) => {
      if (revokedIds.has(id)) return 'Access was revoked. Reissue their code to restore it';
      return idsWithAccess.has(id) ? 'Already signed up' : null;
    });
    const eligibleIds = eligible.map((member) => member.id);
    const idsWithoutInvite = eligibleIds.filter((id) => !idsWithOpenInvite.has(id));
    await replaceInvites(transaction, context, idsWithoutInvite);
    return { eligibleIds, createdCount: idsWithoutInvite.length, skipped };
  });
  return { ...result, invites: await selectInvites(context, isUnredeemedInviteOf(eligibleIds)) };
}

export async function revokeInvite(context: StaffContext, inviteId: string): Promise<void> {
  const { member } = await requireInvite(context, inviteId);
  await runWithDepartmentLock(context, 'invites', async (transaction) => {
    await incrementRevision(transaction, member.id);
    await transaction.update(invites).set({ status: 'revoked' }).where(eq(invites.id, inviteId));
  });
}

/** Reissuing from an outdated page would revoke a newer code, and sign out the member who has redeemed it. */
async function assertNotReplaced(transaction: Queryable, { id, member }: Invite): Promise<void> {
  const invitesInForce = await transaction
    .select({ id: invites.id })
    .from(invites)
    .where(and(eq(invites.memberId, member.id), ne(invites.status, 'revoked')));
  if (invitesInForce.length > 0 && !invitesInForce.some((invite) => invite.id === id)) {
    throw new ApiError(409, 'inviteReplaced', `${member.name} already has a newer code. Print or reissue that one.`);
  }
}

export async function reissueInvite(context: StaffContext, inviteId: string): Promise<Invite> {
  const invite = await requireInvite(context, inviteId);
  const member = await requireMember(context, invite.member.id);
  if (!member.isActive) throw new ApiError(409, 'memberDeactivated', 'Reactivate this member before issuing a code.');

  await runWithDepartmentLock(context, 'invites', async (transaction) => {
    await incrementRevision(transaction, member.id);
    await assertNotReplaced(transaction, invite);
    await replaceInvites(transaction, context, [member.id]);
  });
  return requireRow(await selectInvites(context, isUnredeemedInviteOf([member.id])));
}
