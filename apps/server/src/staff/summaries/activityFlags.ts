import { INACTIVE_DUE_DAY_COUNT } from '@fitness/api-contract/staff';
import {
  addDays,
  assumePendingActivations,
  countDueDays,
  DAYS_PER_WEEK,
  isDateInRange,
  listProgramDays,
  type IsoDate,
  type ShiftSchedule,
  type TrainingHistory,
} from '@fitness/programs';
import { maxBy } from 'es-toolkit';
import type { RejectedReps } from '../../database/schema';
import { calculateExerciseStatistics } from '../history/exerciseStatistics';
import type { StaleMember } from './summaryQueries';

/** With fewer attempts, one poor set would flag a member. */
const MIN_ATTEMPT_COUNT = 6;

/** A phone that is never opened activates no program or schedule, so its own history has no due day to miss. */
function assumeSyncedPhone(history: TrainingHistory, schedule: ShiftSchedule | null): TrainingHistory {
  const { signUpDate, scheduleActivations } = history;
  return {
    ...assumePendingActivations(history, signUpDate),
    scheduleActivations:
      scheduleActivations.length > 0 ? scheduleActivations : [{ effectiveDate: signUpDate, schedule }],
  };
}

/** Returns the date of the last session, or else of sign-up, once `INACTIVE_DUE_DAY_COUNT` due days were missed since. */
export function findInactiveSinceDate(
  history: TrainingHistory,
  { lastSessionDate, shiftSchedule }: Pick<StaleMember, 'lastSessionDate' | 'shiftSchedule'>,
  today: IsoDate,
): IsoDate | null {
  const hasTrained = lastSessionDate !== null && lastSessionDate >= history.signUpDate;
  const sinceDate = hasTrained ? lastSessionDate : history.signUpDate;
  const startDate = hasTrained ? addDays(sinceDate, 1) : sinceDate;
  const days = listProgramDays(assumeSyncedPhone(history, shiftSchedule), { startDate, endDate: today }, today);
  return countDueDays(days).missedDayCount >= INACTIVE_DUE_DAY_COUNT ? sinceDate : null;
}

/** Returns the exercise of the last 7 days, after `reviewDate`, with the most rejected reps among those mostly rejected. */
export function findRejectedReps(
  history: TrainingHistory,
  { today, reviewDate }: { today: IsoDate; reviewDate: IsoDate | null },
): RejectedReps | null {
  const weekAgo = addDays(today, -DAYS_PER_WEEK);
  const sinceDate = addDays(reviewDate !== null && reviewDate > weekAgo ? reviewDate : weekAgo, 1);
  const sessions = history.sessions.filter(({ programDate }) =>
    isDateInRange(programDate, { startDate: sinceDate, endDate: today }),
  );
  const mostlyRejected = calculateExerciseStatistics(sessions).filter(
    ({ repsVerified, repsRejected }) => repsRejected > repsVerified && repsVerified + repsRejected >= MIN_ATTEMPT_COUNT,
  );
  const statistics = maxBy(mostlyRejected, ({ repsRejected }) => repsRejected);
  if (!statistics) return null;

  const { exerciseId, repsVerified, repsRejected, rejections } = statistics;
  return { exerciseId, sinceDate, repsVerified, repsRejected, mainReason: rejections[0]?.reason ?? null };
}
