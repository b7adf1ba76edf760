import type { DayMark, MemberDay } from '@fitness/api-contract/staff';
import {
  getMemberDate,
  listDates,
  listProgramDays,
  type DateRange,
  type ProgramDay,
  type TrainingHistory,
} from '@fitness/programs';
import { findMemberAccount } from '../members/memberQueries';
import type { StaffContext } from '../StaffContext';
import { loadMemberDate } from './memberDates';
import { loadTrainingHistories } from './trainingHistories';

export function createDayMark({ date, status }: ProgramDay, history: TrainingHistory): DayMark {
  return { date, status, hasPainStop: history.painReports.some((report) => report.programDate === date) };
}

/** For a member without an account. */
export function listEmptyDayMarks(range: DateRange): DayMark[] {
  return listDates(range).map((date) => ({ date, status: 'nothingDue', hasPainStop: false }));
}

export async function listMemberDays(
  { database, now }: StaffContext,
  memberId: string,
  range: DateRange,
): Promise<MemberDay[]> {
  const account = await findMemberAccount(database, memberId);
  const [owner] = account ? await loadTrainingHistories(database, [account], range) : [];
  if (!owner)
    return listEmptyDayMarks(range).map((mark) => ({ ...mark, isOnShift: null, programVersion: null, entries: [] }));

  const { history, timeZone } = owner;
  return listProgramDays(history, range, getMemberDate(history, now.getTime(), timeZone)).map((day) => ({
    ...createDayMark(day, history),
    isOnShift: day.isOnShift,
    programVersion: day.program?.version ?? null,
    entries: day.entries.map(({ exercise, side, repsPrescribed, repsVerified, isDone }) => ({
      exerciseId: exercise.id,
      side,
      repsPrescribed,
      repsVerified,
      isDone,
    })),
  }));
}

export async function listDaysSinceSignUp(context: StaffContext, memberId: string): Promise<MemberDay[]> {
  const account = await findMemberAccount(context.database, memberId);
  if (!account) return [];
  return listMemberDays(context, memberId, {
    startDate: account.signUpDate,
    endDate: await loadMemberDate(context, memberId),
  });
}
