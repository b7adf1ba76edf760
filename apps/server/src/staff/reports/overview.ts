import type { Overview } from '@fitness/api-contract/staff';
import { and, count, eq, gt } from 'drizzle-orm';
import { getOnlyRow } from '../../database/rows';
import { activitySummaries, invites, members } from '../../database/schema';
import { aggregateAdherence, countWhere } from './aggregates';
import type { StaffContext } from '../StaffContext';
import { refreshSummaries } from '../summaries/summaryService';

export async function getOverview(context: StaffContext): Promise<Overview> {
  await refreshSummaries(context);
  const { database, departmentId, now } = context;
  const isOnRoster = and(eq(members.departmentId, departmentId), eq(members.isActive, true));
  const [memberTotals, inviteTotals] = await Promise.all([
    database
      .select({
        rosterMemberCount: count(),
        activeMemberCount: countWhere(activitySummaries.hasAccess),
        adherence: aggregateAdherence(activitySummaries),
      })
      .from(members)
      .leftJoin(activitySummaries, eq(activitySummaries.memberId, members.id))
      .where(isOnRoster),
    database
      .select({ openInviteCount: count() })
      .from(invites)
      .innerJoin(members, eq(members.id, invites.memberId))
      .where(
        and(
          isOnRoster,
          eq(invites.departmentId, departmentId),
          eq(invites.status, 'issued'),
          gt(invites.expiresAt, now),
        ),
      ),
  ]);
  return { ...getOnlyRow(memberTotals), ...getOnlyRow(inviteTotals) };
}
