import { calculateAssessmentChecksum, type Profile } from '@fitness/api-contract';
import type { Assessment, ExerciseResult, PainReport, Program, ProgramItem, Session } from '@fitness/programs';
import {
  createTestDaySession,
  createTestItem,
  createTestProgram,
} from '../../../../packages/programs/test/historyFactories';
import { SAFETY_NOTICE_VERSION } from '../../src/account/safetyNoticeVersion';
import { createRecordId } from '../../src/data/createRecordId';
import { TEST_TIME_ZONE } from '../fakes/testServices';

/** The date of `TEST_EPOCH_MS`. */
const TEST_DATE = '2027-01-14';

export const SAMPLE_PROFILE: Profile = {
  id: 'user1',
  authUid: 'account1',
  displayName: 'Alex Sample',
  email: 'a.sample@example.org',
  departmentId: 'department1',
  departmentName: 'Example Valley Fire',
  station: 'Station 4',
  inviteCodeId: 'invite1',
  signUpDate: '2027-01-04',
  createdAt: '2027-01-04T17:00:00.000Z',
  safetyAcceptedVersion: SAFETY_NOTICE_VERSION,
  spokenFeedbackDefault: true,
  defaultCamera: 'front',
  shiftSchedule: null,
  timeZone: TEST_TIME_ZONE,
};

/** By default, 10 squats a day from 4 January 2027. The items' ids are `item1`, `item2` and so on. */
export function createSampleProgram({
  items = [{}],
  ...overrides
}: Partial<Omit<Program, 'items'>> & { items?: Partial<ProgramItem>[] } = {}): Program {
  return createTestProgram({
    items: items.map((item, index) => createTestItem({ id: `item${index + 1}`, order: index, ...item })),
    ...overrides,
  });
}

/** By default, it completes the default program on 14 January 2027. */
export function createSampleSession({
  programDate = TEST_DATE,
  results = [{}],
  ...overrides
}: Partial<Omit<Session, 'results'>> & { results?: Partial<ExerciseResult>[] } = {}): Session {
  return {
    id: createRecordId('session'),
    programVersion: 1,
    programDate,
    startedAt: `${programDate}T20:40:00.000Z`,
    endedAt: `${programDate}T20:46:00.000Z`,
    durationSeconds: 360,
    endReason: 'completed',
    stopDetail: null,
    muted: false,
    results: results.flatMap(
      (result, index) => createTestDaySession(programDate, { programItemId: `item${index + 1}`, ...result }).results,
    ),
    ...overrides,
  };
}

export function createSampleAssessment(overrides: Partial<Omit<Assessment, 'checksum'>> = {}): Assessment {
  const assessment: Omit<Assessment, 'checksum'> = {
    id: createRecordId('assessment'),
    taskId: 'completedTask',
    typeId: 'forwardBendRange',
    createdAt: `${TEST_DATE}T21:00:00.000Z`,
    metrics: [{ rangeId: 'hipFlexion', side: null, degrees: 82 }],
    ...overrides,
  };
  return { ...assessment, checksum: calculateAssessmentChecksum(assessment) };
}

export function createSamplePainReport(overrides: Partial<PainReport> = {}): PainReport {
  const { programDate = TEST_DATE } = overrides;
  return {
    id: createRecordId('painReport'),
    sessionId: null,
    exerciseId: 'squat',
    bodyArea: null,
    score: null,
    programDate,
    createdAt: `${programDate}T20:46:00.000Z`,
    reviewedDate: null,
    ...overrides,
  };
}
