import { MIN_REPORT_MEMBER_COUNT, type DepartmentReport, type ReportWeek } from '@fitness/api-contract/staff';
import { addDays, DAYS_PER_WEEK, getWeekRange, type DateRange, type IsoDate } from '@fitness/programs';
import { and, eq, inArray, lt, min, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import { activitySummaries, members, weeklyActivity } from '../../database/schema';
import type { StaffContext } from '../StaffContext';
import { refreshSummaries, REPORT_WEEK_COUNT } from '../summaries/summaryService';
import { aggregateAdherence, countWhere } from './aggregates';

/** 20 steps of 5%. */
const ROUNDING_STEP_COUNT = 20;

interface WeekTotals {
  startDate: IsoDate;
  activeMemberCount: number;
  dueMemberCount: number;
  trainedMemberCount: number;
  adherence: number | null;
}

/** A week is finished once it has ended for every member, which on a shift schedule is at Monday's shift change. */
async function getEarliestOpenDate({ database, departmentId, today }: StaffContext): Promise<IsoDate> {
  const [earliest] = await database
    .select({ date: min(activitySummaries.date) })
    .from(activitySummaries)
    .innerJoin(members, eq(members.id, activitySummaries.memberId))
    .where(and(eq(members.departmentId, departmentId), lt(activitySummaries.date, today)));
  return earliest?.date ?? today;
}

function listWeekTotals({ database, departmentId }: StaffContext, weeks: DateRange[]): Promise<WeekTotals[]> {
  const startDates = weeks.map((week) => week.startDate);
  const hasDueDay = sql`${weeklyActivity.adherentDayCount} + ${weeklyActivity.missedDayCount} > 0`;
  return database
    .select({
      startDate: weeklyActivity.startDate,
      activeMemberCount: countWhere(sql`${hasDueDay} or ${weeklyActivity.hasTrained}`),
      dueMemberCount: countWhere(hasDueDay),
      trainedMemberCount: countWhere(weeklyActivity.hasTrained),
      adherence: aggregateAdherence(weeklyActivity),
    })
    .from(weeklyActivity)
    .innerJoin(members, eq(members.id, weeklyActivity.memberId))
    .where(and(eq(members.departmentId, departmentId), inArray(weeklyActivity.startDate, startDates)))
    .groupBy(weeklyActivity.startDate);
}

/** Rounds `fraction`, and withholds it when it describes so few members that one could be identified. */
function anonymizeFraction(fraction: number | null, memberCount: number): number | null {
  if (fraction === null || memberCount < MIN_REPORT_MEMBER_COUNT) return null;
  return Math.round(fraction * ROUNDING_STEP_COUNT) / ROUNDING_STEP_COUNT;
}

function createReportWeek(week: DateRange, totals: WeekTotals | undefined): ReportWeek {
  if (!totals) return { ...week, participation: null, adherence: null };
  return {
    ...week,
    participation: anonymizeFraction(totals.trainedMemberCount / totals.activeMemberCount, totals.activeMemberCount),
    adherence: anonymizeFraction(totals.adherence, totals.dueMemberCount),
  };
}

export async function getDepartmentReport(context: StaffContext): Promise<DepartmentReport> {
  await refreshSummaries(context);
  const openDate = await getEarliestOpenDate(context);
  const weeks = Array.from({ length: REPORT_WEEK_COUNT }, (_, weekIndex) =>
    getWeekRange(addDays(openDate, (weekIndex - REPORT_WEEK_COUNT) * DAYS_PER_WEEK)),
  );
  const totalsByStartDate = keyBy(await listWeekTotals(context, weeks), (totals) => totals.startDate);
  return {
    departmentName: context.staff.department.name,
    weeks: weeks.map((week) => createReportWeek(week, totalsByStartDate[week.startDate])),
  };
}
