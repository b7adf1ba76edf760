import type {
  ExerciseResult,
  IsoDate,
  Program,
  ProgramItem,
  ScheduleActivation,
  ShiftSchedule,
  TrainingHistory,
} from '../src';

/** A Monday. */
const SIGN_UP_DATE = '2027-01-04';

/** 10 squats, due every day. */
export function createTestItem(overrides: Partial<ProgramItem> = {}): ProgramItem {
  return {
    id: 'item1',
    programId: 'program1',
    exerciseId: 'squat',
    order: 0,
    sets: 1,
    reps: 10,
    holdSeconds: null,
    daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
    side: null,
    shiftFilter: null,
    startDegrees: null,
    targetDegrees: null,
    limitDegrees: null,
    ...overrides,
  };
}

export function createTestProgram(overrides: Partial<Program> = {}): Program {
  return {
    id: 'program1',
    userId: 'user1',
    prescribedBy: 'Physical therapist',
    version: 1,
    focusAreas: ['hips'],
    activeFrom: SIGN_UP_DATE,
    updatedAt: '2027-01-04T00:00:00.000Z',
    items: [createTestItem()],
    ...overrides,
  };
}

/** A session with one result, which by default completes the item of `createTestItem`. */
export function createTestDaySession(
  programDate: IsoDate,
  overrides: Partial<ExerciseResult> = {},
): TrainingHistory['sessions'][number] {
  const { repsVerified = 10 } = overrides;
  const result: ExerciseResult = {
    exerciseId: 'squat',
    programItemId: 'item1',
    side: null,
    repsPrescribed: 10,
    repsVerified,
    repsRejected: 0,
    meanQuality: 0.9,
    stageCounts: [repsVerified],
    rejectionCounts: {},
    ...overrides,
  };
  return { programDate, results: [result] };
}

/** 24/48, on shift on `effectiveDate`. */
export function createTestScheduleActivation(
  effectiveDate: IsoDate,
  overrides: Partial<ShiftSchedule> = {},
): ScheduleActivation {
  return {
    effectiveDate,
    schedule: { pattern: [1, 0, 0], anchorDate: effectiveDate, dayStartHour: 0, flippedDates: [], ...overrides },
  };
}

export function createTestHistory(overrides: Partial<TrainingHistory> = {}): TrainingHistory {
  return {
    signUpDate: SIGN_UP_DATE,
    programs: [createTestProgram()],
    programActivations: [{ effectiveDate: SIGN_UP_DATE, version: 1 }],
    scheduleActivations: [],
    excusedRanges: [],
    painReports: [],
    sessions: [],
    ...overrides,
  };
}
