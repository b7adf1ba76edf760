import type { AttentionItem, AttentionKind, MemberSummary, Page, PageNumberQuery } from '@fitness/api-contract/staff';
import { and, inArray, isNull, sql } from 'drizzle-orm';
import { activitySummaries, assessmentTasks, invites, painReports } from '../../database/schema';
import { getOnlyRow } from '../../database/rows';
import { convertPainReportRow } from '../../painReports/painReportQueries';
import { listAssessmentResults } from '../assessments/assessmentResults';
import { requireMembers, convertMemberRow } from '../members/memberQueries';
import { getPageBounds } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';
import { refreshSummaries } from '../summaries/summaryService';
import { selectAttentionFlags } from './attentionFlags';

type AttentionFlag = { memberId: string; kind: AttentionKind; subjectId: string };

/** The rows that the flags of one page can refer to. */
interface Subjects {
  reports: (typeof painReports.$inferSelect)[];
  summaries: (typeof activitySummaries.$inferSelect)[];
  resultsByMember: Awaited<ReturnType<typeof listAssessmentResults>>;
  tasks: (typeof assessmentTasks.$inferSelect)[];
  invites: (typeof invites.$inferSelect)[];
}

async function loadSubjects({ database }: StaffContext, memberIds: string[]): Promise<Subjects> {
  return {
    reports: await database
      .select()
      .from(painReports)
      .where(and(inArray(painReports.memberId, memberIds), isNull(painReports.reviewedDate))),
    summaries: await database.select().from(activitySummaries).where(inArray(activitySummaries.memberId, memberIds)),
    resultsByMember: await listAssessmentResults(database, memberIds),
    tasks: await database.select().from(assessmentTasks).where(inArray(assessmentTasks.memberId, memberIds)),
    invites: await database.select().from(invites).where(inArray(invites.memberId, memberIds)),
  };
}

/** Returns undefined when the subject was deleted or resolved after the flag was read. */
function createItem(
  { kind, subjectId }: AttentionFlag,
  member: MemberSummary,
  subjects: Subjects,
): AttentionItem | undefined {
  const summary = subjects.summaries.find((row) => row.memberId === member.id);
  switch (kind) {
    case 'painStop': {
      const report = subjects.reports.find((row) => row.memberId === member.id && row.id === subjectId);
      return report && { kind, subjectId, member, painReport: convertPainReportRow(report) };
    }
    case 'inactive':
      return summary?.inactiveSinceDate ? { kind, subjectId, member, sinceDate: summary.inactiveSinceDate } : undefined;
    case 'rejectedReps':
      return summary?.rejectedReps ? { kind, subjectId, member, ...summary.rejectedReps } : undefined;
    case 'newAssessment': {
      const assessment = subjects.resultsByMember[member.id]?.find((result) => result.id === subjectId);
      return assessment && { kind, subjectId, member, assessment };
    }
    case 'overdueAssessment': {
      const task = subjects.tasks.find((row) => row.id === subjectId);
      return task && { kind, subjectId, member, typeId: task.typeId, dueDate: task.dueDate };
    }
    case 'expiringInvite': {
      const invite = subjects.invites.find((row) => row.id === subjectId);
      return invite && { kind, subjectId, member, expiresAt: invite.expiresAt.toISOString() };
    }
  }
}

/** Returns pain stops first, then the oldest matters. */
export async function listAttentionItems(context: StaffContext, query: PageNumberQuery): Promise<Page<AttentionItem>> {
  await refreshSummaries(context);
  const { rows: allFlags } = await context.database.execute<AttentionFlag>(sql`
    select member_id as "memberId", kind, subject_id as "subjectId"
    from (${selectAttentionFlags(context)}) as flags
    order by kind <> 'painStop', since, member_id, subject_id`);
  const { limit, offset } = getPageBounds(query);
  const flags = allFlags.slice(offset, offset + limit);

  const memberIds = flags.map((flag) => flag.memberId);
  const [members, subjects] = await Promise.all([requireMembers(context, memberIds), loadSubjects(context, memberIds)]);
  const items = flags.map((flag) => {
    const member = members.find(({ id }) => id === flag.memberId);
    return member && createItem(flag, convertMemberRow(member), subjects);
  });
  return { items: items.filter((item) => item !== undefined), totalCount: allFlags.length };
}

export async function countAttentionItems(context: StaffContext): Promise<{ totalCount: number }> {
  await refreshSummaries(context);
  const { rows } = await context.database.execute<{ totalCount: number }>(
    sql`select count(*)::int as "totalCount" from (${selectAttentionFlags(context)}) as flags`,
  );
  return getOnlyRow(rows);
}
