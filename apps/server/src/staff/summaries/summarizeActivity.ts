import {
  addDays,
  calculateMeanQuality,
  countDueDays,
  DAYS_PER_WEEK,
  getEpochMsInProgramDay,
  getMemberDate,
  getScheduleOn,
  listProgramDays,
  type ExerciseResult,
  type IsoDate,
  type ProgramDay,
  type TrainingHistory,
} from '@fitness/programs';
import { chunk, groupBy } from 'es-toolkit';
import type { activitySummaries, weeklyActivity } from '../../database/schema';
import { createDayMark } from '../history/memberDays';
import { findInactiveSinceDate, findRejectedReps } from './activityFlags';
import type { StaleMember } from './summaryQueries';

export const SUMMARY_DAY_COUNT = 28;

export interface MemberActivity {
  summary: typeof activitySummaries.$inferSelect;
  weeks: (typeof weeklyActivity.$inferSelect)[];
}

function getEndOfProgramDay(history: TrainingHistory, date: IsoDate, timeZone: string): Date {
  const dayStartHour = getScheduleOn(history, date)?.dayStartHour ?? 0;
  return new Date(
    getEpochMsInProgramDay(addDays(date, 1), { hour: dayStartHour, minute: 0 }, { timeZone, dayStartHour }),
  );
}

/** `startDate` is a Monday at least `SUMMARY_DAY_COUNT` days ago. The result has every week from that date on. */
export function summarizeActivity(
  member: StaleMember & { history: TrainingHistory },
  startDate: IsoDate,
  now: Date,
): MemberActivity {
  const { memberId, revision, hasAccess, lastSessionDate, timeZone, history } = member;
  const today = getMemberDate(history, now.getTime(), timeZone);
  const days = listProgramDays(history, { startDate, endDate: today }, today);
  const summaryDays = days.slice(-SUMMARY_DAY_COUNT);
  const sessionsByDate = groupBy(history.sessions, (session) => session.programDate);
  const listResults = (selectedDays: ProgramDay[]): ExerciseResult[] =>
    selectedDays.flatMap(({ date }) => sessionsByDate[date] ?? []).flatMap((session) => session.results);

  const summary = {
    memberId,
    revision,
    hasAccess,
    lastSessionDate,
    date: today,
    expiresAt: getEndOfProgramDay(history, today, timeZone),
    ...countDueDays(summaryDays),
    meanQuality: calculateMeanQuality(listResults(summaryDays)),
    qualityTrend: chunk(summaryDays, DAYS_PER_WEEK).flatMap(
      (weekDays) => calculateMeanQuality(listResults(weekDays)) ?? [],
    ),
    recentDays: days.slice(-DAYS_PER_WEEK).map((day) => createDayMark(day, history)),
    inactiveSinceDate: hasAccess ? findInactiveSinceDate(history, member, today) : null,
    rejectedReps: findRejectedReps(history, { today, reviewDate: member.rejectedRepsReviewDate }),
  };
  const weeks = chunk(days, DAYS_PER_WEEK).map((weekDays, weekIndex) => ({
    memberId,
    startDate: addDays(startDate, weekIndex * DAYS_PER_WEEK),
    ...countDueDays(weekDays),
    hasTrained: weekDays.some(({ date }) => date in sessionsByDate),
  }));
  // A member without access cannot train, so their stored weeks stay as they were and gain no missed days.
  return { summary, weeks: hasAccess ? weeks : [] };
}
