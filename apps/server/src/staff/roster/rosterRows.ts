import { ATTENTION_KINDS, type AttentionKind, type MemberStatus, type RosterRow } from '@fitness/api-contract/staff';
import { addDays, DAYS_PER_WEEK, type IsoDate } from '@fitness/programs';
import { desc, eq, inArray, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { activitySummaries, members, programs } from '../../database/schema';
import { selectAttentionFlags } from '../attention/attentionFlags';
import { listEmptyDayMarks } from '../history/memberDays';
import { memberSummaryColumns } from '../members/memberQueries';
import type { StaffContext } from '../StaffContext';
import { adherenceFraction, hasOpenInvite, isRevoked } from './rosterExpressions';

interface StatusFacts {
  isActive: boolean;
  isRevoked: boolean;
  hasOpenInvite: boolean;
  program: object | null;
  /** Null without an account. */
  summary: { hasAccess: boolean; inactiveSinceDate: IsoDate | null } | null;
}

function getMemberStatus(facts: StatusFacts, flaggedKinds: AttentionKind[]): MemberStatus {
  if (!facts.isActive) return 'deactivated';
  const attentionKind = ATTENTION_KINDS.find((kind) => flaggedKinds.includes(kind));
  if (attentionKind) return attentionKind;
  if (facts.isRevoked) return 'revoked';
  if (!facts.program) return 'noProgram';
  // A review clears the queue's item, but the member is still not training.
  if (facts.summary?.inactiveSinceDate) return 'inactive';
  if (facts.summary?.hasAccess) return 'onTrack';
  return facts.hasOpenInvite ? 'invited' : 'notInvited';
}

/** Returns the rows in the order of `memberIds`. The caller refreshes those members' summaries first. */
export async function loadRosterRows(context: StaffContext, memberIds: string[]): Promise<RosterRow[]> {
  const { database, now, today } = context;
  const newestProgram = database
    .select({ name: programs.name, version: programs.version, publishedAt: programs.publishedAt })
    .from(programs)
    .where(eq(programs.memberId, members.id))
    .orderBy(desc(programs.version))
    .limit(1)
    .as('newest_program');
  const rows = await database
    .select({
      member: memberSummaryColumns,
      isActive: members.isActive,
      isRevoked,
      hasOpenInvite: hasOpenInvite(now),
      program: { name: newestProgram.name, version: newestProgram.version, publishedAt: newestProgram.publishedAt },
      summary: activitySummaries,
      adherence: adherenceFraction,
    })
    .from(members)
    .leftJoin(activitySummaries, eq(activitySummaries.memberId, members.id))
    .leftJoinLateral(newestProgram, sql`true`)
    .where(inArray(members.id, memberIds));
  const { rows: flags } = await database.execute<{ memberId: string; kind: AttentionKind }>(sql`
    select member_id as "memberId", kind from (${selectAttentionFlags(context)}) as flags
    where ${inArray(sql`member_id`, memberIds)}`);

  const emptyWeek = listEmptyDayMarks({ startDate: addDays(today, 1 - DAYS_PER_WEEK), endDate: today });
  return sortBy(rows, [(row) => memberIds.indexOf(row.member.id)]).map((row) => {
    const { member, program, summary, adherence } = row;
    const flaggedKinds = flags.filter((flag) => flag.memberId === member.id).map((flag) => flag.kind);
    return {
      ...member,
      status: getMemberStatus(row, flaggedKinds),
      program: program && { ...program, publishedAt: program.publishedAt.toISOString() },
      recentDays: summary?.recentDays ?? emptyWeek,
      adherence,
      meanQuality: summary?.meanQuality ?? null,
      qualityTrend: summary?.qualityTrend ?? [],
      lastSessionDate: summary?.lastSessionDate ?? null,
    };
  });
}
