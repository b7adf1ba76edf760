import { randomUUID } from 'node:crypto';
import { calculateAssessmentChecksum, type PainReportUpload } from '@fitness/api-contract';
import {
  createDueEntries,
  isItemDue,
  type Assessment,
  type ExerciseResult,
  type IsoDate,
  type Program,
  type Session,
  type ShiftSchedule,
} from '@fitness/programs';

export const SAMPLE_SCHEDULE: ShiftSchedule = {
  pattern: [1, 0, 0],
  anchorDate: '2027-01-14',
  dayStartHour: 7,
  flippedDates: ['2027-01-15'],
};

export function createSampleResult(overrides: Partial<ExerciseResult> = {}): ExerciseResult {
  return {
    exerciseId: 'squat',
    programItemId: 'item1',
    side: null,
    repsPrescribed: 10,
    repsVerified: 10,
    repsRejected: 1,
    meanQuality: 0.85,
    stageCounts: [overrides.repsVerified ?? 10],
    rejectionCounts: { tooShallow: 1 },
    ...overrides,
  };
}

export function createSampleSession(overrides: Partial<Session> = {}): Session {
  const { programDate = '2027-01-14' } = overrides;
  return {
    id: `s_${randomUUID()}`,
    programVersion: 1,
    programDate,
    startedAt: `${programDate}T18:00:00.000Z`,
    endedAt: `${programDate}T18:03:00.000Z`,
    durationSeconds: 180,
    endReason: 'completed',
    stopDetail: null,
    muted: false,
    results: [createSampleResult()],
    ...overrides,
  };
}

/** Returns a session with every rep that `program` prescribes on `programDate` for a member without a schedule. */
export function createCompletedSession(program: Program, programDate: IsoDate): Session {
  const entries = createDueEntries(program.items.filter((item) => isItemDue(item, programDate, null)));
  const results = entries.map(({ item, side, repsPrescribed, stageCounts }) =>
    createSampleResult({
      exerciseId: item.exerciseId,
      programItemId: item.id,
      side,
      repsPrescribed,
      repsVerified: repsPrescribed,
      stageCounts: stageCounts.map(() => item.sets * item.reps),
    }),
  );
  return createSampleSession({ programVersion: program.version, programDate, results });
}

export function createSampleAssessment(overrides: Partial<Omit<Assessment, 'checksum'>> = {}): Assessment {
  const assessment: Omit<Assessment, 'checksum'> = {
    id: `a_${randomUUID()}`,
    taskId: randomUUID(),
    typeId: 'forwardBendRange',
    createdAt: '2027-01-14T18:00:00.000Z',
    metrics: [{ rangeId: 'hipFlexion', side: null, degrees: 82.5 }],
    ...overrides,
  };
  return { ...assessment, checksum: calculateAssessmentChecksum(assessment) };
}

export function createSamplePainReport(overrides: Partial<PainReportUpload> = {}): PainReportUpload {
  return {
    id: `p_${randomUUID()}`,
    sessionId: null,
    exerciseId: 'squat',
    bodyArea: null,
    score: null,
    programDate: '2027-01-14',
    createdAt: '2027-01-14T18:02:00.000Z',
    ...overrides,
  };
}
