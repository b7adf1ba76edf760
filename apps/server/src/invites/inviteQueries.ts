import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { accounts, departments, invites, members } from '../database/schema';

export interface InviteDetails {
  invite: typeof invites.$inferSelect;
  member: typeof members.$inferSelect;
  department: typeof departments.$inferSelect;
  /** The member's account, which this invite or an earlier one created. */
  account: typeof accounts.$inferSelect | null;
}

export async function findInviteDetails(queryable: Queryable, code: string): Promise<InviteDetails | undefined> {
  const [details] = await queryable
    .select({ invite: invites, member: members, department: departments, account: accounts })
    .from(invites)
    .innerJoin(members, eq(members.id, invites.memberId))
    .innerJoin(departments, eq(departments.id, invites.departmentId))
    .leftJoin(accounts, eq(accounts.memberId, invites.memberId))
    .where(eq(invites.code, code));
  return details;
}

/** Returns false when a concurrent request has redeemed or revoked the invite. */
export async function markInviteRedeemed(queryable: Queryable, inviteId: string): Promise<boolean> {
  const { rowCount } = await queryable
    .update(invites)
    .set({ status: 'redeemed' })
    .where(and(eq(invites.id, inviteId), eq(invites.status, 'issued')));
  return rowCount === 1;
}
