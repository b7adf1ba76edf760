import {
  countDaysBetween,
  estimateItemSeconds,
  getEpochMsInProgramDay,
  isItemDue,
  listDates,
  type DateRange,
  type ExerciseResult,
  type IsoDate,
  type Program,
  type Session,
} from '@fitness/programs';
import { updateProfile } from '../../apps/server/src/profile/profileQueries';
import { insertSession } from '../../apps/server/src/sessions/insertSession';
import type { FactoryContext } from '../../apps/server/test/support/factories';
import { createCompletedSession } from '../../apps/server/test/support/sampleRecords';

export interface HistoryPlan extends DateRange {
  program: Program;
  timeZone: string;
  missedDates: IsoDate[];
  /** Mean rep quality moves from the first value to the second over the range. */
  qualityRange: [number, number];
}

const QUALITY_VARIATION = 0.025;
const REJECTIONS_AT_ZERO_QUALITY = 10;

function applyQuality(result: ExerciseResult, meanQuality: number): ExerciseResult {
  const repsRejected = Math.floor((1 - meanQuality) * Math.min(result.repsPrescribed, REJECTIONS_AT_ZERO_QUALITY));
  const counts = { tooShallow: Math.ceil(repsRejected / 2), tooFast: Math.floor(repsRejected / 2) };
  const rejectionCounts = Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0));
  return { ...result, meanQuality, repsRejected, rejectionCounts };
}

function createHistorySession(plan: HistoryPlan, date: IsoDate): Session {
  const {
    program,
    timeZone,
    startDate,
    endDate,
    qualityRange: [firstQuality, lastQuality],
  } = plan;
  const dayIndex = countDaysBetween(startDate, date);
  const trendQuality =
    firstQuality + ((lastQuality - firstQuality) * dayIndex) / (countDaysBetween(startDate, endDate) + 1);
  const startTime = { hour: 8 + ((dayIndex * 5) % 11), minute: (dayIndex * 23) % 60 };
  const startEpochMs = getEpochMsInProgramDay(date, startTime, { timeZone, dayStartHour: 0 });
  const dueItems = program.items.filter((item) => isItemDue(item, date, null));
  const durationSeconds = dueItems.reduce((sum, item) => sum + estimateItemSeconds(item), 0) - ((dayIndex * 13) % 30);

  const session = createCompletedSession(program, date);
  return {
    ...session,
    startedAt: new Date(startEpochMs).toISOString(),
    endedAt: new Date(startEpochMs + durationSeconds * 1000).toISOString(),
    durationSeconds,
    results: session.results.map((result, index) =>
      applyQuality(result, Math.min(1, trendQuality + QUALITY_VARIATION * Math.sin(dayIndex * 2 + index))),
    ),
  };
}

/** Activates `plan.program` on `plan.startDate` and completes its due days. The program's member needs an account. */
export async function seedMemberHistory({ database }: FactoryContext, plan: HistoryPlan): Promise<void> {
  const { userId: memberId, version } = plan.program;
  await updateProfile(database, memberId, { programActivations: [{ effectiveDate: plan.startDate, version }] });

  for (const date of listDates(plan)) {
    const session = createHistorySession(plan, date);
    if (session.results.length === 0 || plan.missedDates.includes(date)) continue;
    await insertSession(database, memberId, session, new Date(session.endedAt));
  }
}
