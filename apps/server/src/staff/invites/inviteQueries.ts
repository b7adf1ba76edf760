import type { Invite, InviteQuery, InviteStatus, Page } from '@fitness/api-contract/staff';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../database/rows';
import { invites, members } from '../../database/schema';
import { createSearchCondition, memberSummaryColumns } from '../members/memberQueries';
import { requireRow } from '../requireRow';
import { getPageBounds } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';

function selectStatus({ now }: StaffContext): SQL<InviteStatus> {
  return sql`case
    when ${invites.status} = 'issued' and ${invites.expiresAt} <= ${now} then 'expired'
    else ${invites.status} end`;
}

/** Returns the department's matching invites, newest first. */
export async function selectInvites(
  context: StaffContext,
  condition: SQL | undefined,
  bounds?: { limit: number; offset: number },
): Promise<Invite[]> {
  const query = context.database
    .select({ invite: invites, member: memberSummaryColumns, status: selectStatus(context) })
    .from(invites)
    .innerJoin(members, eq(members.id, invites.memberId))
    .where(and(eq(invites.departmentId, context.departmentId), condition))
    .orderBy(desc(invites.createdAt), members.name, invites.id);
  const rows = await (bounds ? query.limit(bounds.limit).offset(bounds.offset) : query);
  return rows.map(({ invite, member, status }) => ({
    id: invite.id,
    code: invite.code,
    status,
    createdAt: invite.createdAt.toISOString(),
    expiresAt: invite.expiresAt.toISOString(),
    member,
  }));
}

export async function requireInvite(context: StaffContext, inviteId: string): Promise<Invite> {
  return requireRow(await selectInvites(context, eq(invites.id, inviteId)));
}

export async function findCurrentInvite(context: StaffContext, memberId: string): Promise<Invite | null> {
  const memberInvites = await selectInvites(context, eq(invites.memberId, memberId));
  return memberInvites.find(({ status }) => status !== 'revoked') ?? memberInvites[0] ?? null;
}

export async function listInvites(context: StaffContext, query: InviteQuery): Promise<Page<Invite>> {
  const condition = and(
    eq(members.isActive, true),
    query.status && eq(selectStatus(context), query.status),
    createSearchCondition(query.search),
  );
  const [items, totals] = await Promise.all([
    selectInvites(context, condition, getPageBounds(query)),
    context.database
      .select({ totalCount: count() })
      .from(invites)
      .innerJoin(members, eq(members.id, invites.memberId))
      .where(and(eq(invites.departmentId, context.departmentId), condition)),
  ]);
  return { items, ...getOnlyRow(totals) };
}
