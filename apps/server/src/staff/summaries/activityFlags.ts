import { INACTIVE_DUE_DAY_COUNT } from '@fitness/api-contract/staff';
import {
  addDays,
  countDueDays,
  DAYS_PER_WEEK,
  isDateInRange,
  listProgramDays,
  type IsoDate,
  type TrainingHistory,
} from '@fitness/programs';
import { maxBy } from 'es-toolkit';
import type { RejectedReps } from '../../database/schema';
import { calculateExerciseStatistics } from '../history/exerciseStatistics';

/** With fewer attempts, one poor set would flag a member. */
const MIN_ATTEMPT_COUNT = 6;

/**
 * Returns the date of the last session, or else of sign-up, once `INACTIVE_DUE_DAY_COUNT` due days were missed since.
 * A review hides the flag until the member has trained again.
 */
export function findInactiveSinceDate(
  history: TrainingHistory,
  {
    today,
    lastSessionDate,
    reviewDate,
  }: { today: IsoDate; lastSessionDate: IsoDate | null; reviewDate: IsoDate | null },
): IsoDate | null {
  const hasTrained = lastSessionDate !== null && lastSessionDate >= history.signUpDate;
  const sinceDate = hasTrained ? lastSessionDate : history.signUpDate;
  if (reviewDate !== null && reviewDate > sinceDate) return null;

  const startDate = hasTrained ? addDays(sinceDate, 1) : sinceDate;
  const { missedDayCount } = countDueDays(listProgramDays(history, { startDate, endDate: today }, today));
  return missedDayCount >= INACTIVE_DUE_DAY_COUNT ? sinceDate : null;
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
