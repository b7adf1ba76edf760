import type {
  MemberFilters,
  MemberSummary,
  Page,
  RosterFilter,
  RosterGroup,
  RosterQuery,
  RosterRow,
  RosterSortKey,
} from '@fitness/api-contract/staff';
import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { activitySummaries, members } from '../../database/schema';
import { selectAttentionFlags, selectFirstAttentionKinds } from '../attention/attentionFlags';
import { createSearchCondition, memberSummaryColumns, removeCaseAndAccents } from '../members/memberQueries';
import { getPageBounds } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';
import { refreshSummaries } from '../summaries/summaryService';
import { adherenceFraction, hasAccess, hasOpenInvite, hasProgram, isRevoked } from './rosterExpressions';
import { loadRosterRows } from './rosterRows';

const NATURAL_ORDER = new Intl.Collator('en', { numeric: true });

const SORT_EXPRESSIONS: Record<RosterSortKey, SQLWrapper[]> = {
  status: [sql`attention.kind_index`],
  name: [removeCaseAndAccents(members.name)],
  // Text before number, so that "Station 2" precedes "Station 10".
  station: [
    sql`regexp_replace(${members.station}, '[0-9].*', '')`,
    sql`substring(${members.station} from '[0-9]+')::numeric`,
    members.station,
    members.shift,
  ],
  adherence: [adherenceFraction],
  quality: [activitySummaries.meanQuality],
  lastSession: [activitySummaries.lastSessionDate],
};

function createGroupCondition(context: StaffContext, group: RosterGroup): SQL | undefined {
  switch (group) {
    case 'active':
    case 'deactivated':
      return undefined;
    case 'needsAttention':
      return sql`${members.id} in (select member_id from (${selectAttentionFlags(context)}) as flags)`;
    case 'hasProgram':
      return hasProgram;
    case 'noProgram':
      return not(hasProgram);
    case 'notInvited':
      return and(not(hasAccess), not(hasOpenInvite(context.now)), not(isRevoked));
    case 'signedUp':
      return hasAccess;
  }
}

function createFilterCondition(
  context: StaffContext,
  { search, station, shift, group = 'active' }: RosterFilter,
): SQL | undefined {
  return and(
    eq(members.departmentId, context.departmentId),
    eq(members.isActive, group !== 'deactivated'),
    station ? eq(members.station, station) : undefined,
    shift ? eq(members.shift, shift) : undefined,
    createSearchCondition(search),
    createGroupCondition(context, group),
  );
}

export async function listRoster(context: StaffContext, query: RosterQuery): Promise<Page<RosterRow>> {
  await refreshSummaries(context);
  const condition = createFilterCondition(context, query);
  const direction = query.direction === 'desc' ? sql`desc` : sql`asc`;
  const order = SORT_EXPRESSIONS[query.sort ?? 'status'].map(
    (expression) => sql`${expression} ${direction} nulls last`,
  );
  const { limit, offset } = getPageBounds(query);
  // PostgreSQL drops a left join that the sort order does not use.
  const [pageMembers, totalCount] = await Promise.all([
    context.database
      .select({ id: members.id })
      .from(members)
      .leftJoin(activitySummaries, eq(activitySummaries.memberId, members.id))
      .leftJoin(sql`(${selectFirstAttentionKinds(context)}) as attention`, sql`attention.member_id = ${members.id}`)
      .where(condition)
      .orderBy(...order, members.name, members.id)
      .limit(limit)
      .offset(offset),
    context.database.$count(members, condition),
  ]);
  const memberIds = pageMembers.map((member) => member.id);
  return { items: await loadRosterRows(context, memberIds), totalCount };
}

export async function listMemberOptions(context: StaffContext, filter: RosterFilter): Promise<MemberSummary[]> {
  if (filter.group === 'needsAttention') await refreshSummaries(context);
  return context.database
    .select(memberSummaryColumns)
    .from(members)
    .where(createFilterCondition(context, filter))
    .orderBy(members.name);
}

function listDistinctValues(values: (string | null)[]): string[] {
  return [...new Set(values)].filter((value) => value !== null).sort(NATURAL_ORDER.compare);
}

export async function listMemberFilters({ database, departmentId }: StaffContext): Promise<MemberFilters> {
  const rows = await database
    .selectDistinct({ station: members.station, shift: members.shift })
    .from(members)
    .where(eq(members.departmentId, departmentId));
  return {
    stations: listDistinctValues(rows.map((row) => row.station)),
    shifts: listDistinctValues(rows.map((row) => row.shift)),
  };
}
