import type {
  AssessmentRequest,
  AssessmentRequestQuery,
  AssessmentRequestStatus,
  MemberAssessments,
  Page,
} from '@fitness/api-contract/staff';
import { and, count, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../database/rows';
import { assessmentTasks, members } from '../../database/schema';
import { createSearchCondition, memberSummaryColumns } from '../members/memberQueries';
import { requireRow } from '../requireRow';
import { getPageBounds } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';
import { listAssessmentResults } from './assessmentResults';

function selectStatus({ today }: StaffContext): SQL<AssessmentRequestStatus> {
  return sql`case
    when ${assessmentTasks.completedAt} is not null then 'completed'
    when ${assessmentTasks.dueDate} < ${today} then 'overdue'
    else 'open' end`;
}

/** Returns open requests by due date, then completed ones, newest first. */
async function selectRequests(
  context: StaffContext,
  condition: SQL | undefined,
  { limit, offset } = getPageBounds({}),
): Promise<AssessmentRequest[]> {
  const rows = await context.database
    .select({ task: assessmentTasks, member: memberSummaryColumns, status: selectStatus(context) })
    .from(assessmentTasks)
    .innerJoin(members, eq(members.id, assessmentTasks.memberId))
    .where(and(eq(members.departmentId, context.departmentId), condition))
    .orderBy(desc(assessmentTasks.completedAt), assessmentTasks.dueDate, members.name, assessmentTasks.id)
    .limit(limit)
    .offset(offset);
  const memberIds = rows.map((row) => row.member.id);
  const resultsByMember = await listAssessmentResults(context.database, memberIds);
  return rows.map(({ task, member, status }) => ({
    id: task.id,
    member,
    typeId: task.typeId,
    dueDate: task.dueDate,
    createdAt: task.createdAt.toISOString(),
    status,
    result: resultsByMember[member.id]?.find((result) => result.taskId === task.id) ?? null,
  }));
}

export async function requireAssessmentRequest(context: StaffContext, requestId: string): Promise<AssessmentRequest> {
  return requireRow(await selectRequests(context, eq(assessmentTasks.id, requestId)));
}

export async function listAssessmentRequests(
  context: StaffContext,
  query: AssessmentRequestQuery,
): Promise<Page<AssessmentRequest>> {
  const condition = and(
    eq(members.isActive, true),
    query.status && eq(selectStatus(context), query.status),
    createSearchCondition(query.search),
  );
  const [items, totals] = await Promise.all([
    selectRequests(context, condition, getPageBounds(query)),
    context.database
      .select({ totalCount: count() })
      .from(assessmentTasks)
      .innerJoin(members, eq(members.id, assessmentTasks.memberId))
      .where(and(eq(members.departmentId, context.departmentId), condition)),
  ]);
  return { items, ...getOnlyRow(totals) };
}

export async function getMemberAssessments(context: StaffContext, memberId: string): Promise<MemberAssessments> {
  const resultsByMember = await listAssessmentResults(context.database, [memberId]);
  // A member has at most one open request per assessment type, so they fit on one page.
  const openRequests = await selectRequests(
    context,
    and(eq(members.id, memberId), isNull(assessmentTasks.completedAt)),
  );
  return { results: resultsByMember[memberId] ?? [], openRequests };
}
