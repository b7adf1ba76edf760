import type { ExerciseStatistics, MemberSessionQuery, Page } from '@fitness/api-contract/staff';
import type { DateRange, PainReport, Session } from '@fitness/programs';
import { and, between, desc, eq } from 'drizzle-orm';
import { painReports, sessions } from '../../database/schema';
import { convertPainReportRow } from '../../painReports/painReportQueries';
import { convertSessionRow } from '../../sessions/sessionQueries';
import { requireRow } from '../requireRow';
import { getPageBounds } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';
import { calculateExerciseStatistics } from './exerciseStatistics';

/** Returns the newest session first. */
export async function listMemberSessions(
  { database }: StaffContext,
  memberId: string,
  query: MemberSessionQuery,
): Promise<Page<Session>> {
  const condition = and(eq(sessions.memberId, memberId), query.date ? eq(sessions.programDate, query.date) : undefined);
  const { limit, offset } = getPageBounds(query);
  const rows = await database
    .select()
    .from(sessions)
    .where(condition)
    .orderBy(desc(sessions.programDate), desc(sessions.startedAt), sessions.id)
    .limit(limit)
    .offset(offset);
  return { items: rows.map(convertSessionRow), totalCount: await database.$count(sessions, condition) };
}

/** Returns the oldest session first. */
export async function listAllMemberSessions({ database }: StaffContext, memberId: string): Promise<Session[]> {
  const rows = await database
    .select()
    .from(sessions)
    .where(eq(sessions.memberId, memberId))
    .orderBy(sessions.startedAt);
  return rows.map(convertSessionRow);
}

export async function requireMemberSession(
  { database }: StaffContext,
  memberId: string,
  sessionId: string,
): Promise<Session> {
  const rows = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.memberId, memberId), eq(sessions.id, sessionId)));
  return convertSessionRow(requireRow(rows));
}

/** Returns the newest report first. */
export async function listMemberPainReports({ database }: StaffContext, memberId: string): Promise<PainReport[]> {
  const rows = await database
    .select()
    .from(painReports)
    .where(eq(painReports.memberId, memberId))
    .orderBy(desc(painReports.createdAt));
  return rows.map(convertPainReportRow);
}

export async function listExerciseStatistics(
  { database }: StaffContext,
  memberId: string,
  { startDate, endDate }: DateRange,
): Promise<ExerciseStatistics[]> {
  const rows = await database
    .select({ programDate: sessions.programDate, results: sessions.results })
    .from(sessions)
    .where(and(eq(sessions.memberId, memberId), between(sessions.programDate, startDate, endDate)))
    .orderBy(sessions.programDate);
  return calculateExerciseStatistics(rows);
}
