import type { AssessmentTypeId } from '@fitness/exercises';
import {
  addDays,
  getDayOfWeek,
  getEpochMsInProgramDay,
  type IsoDate,
  type ProgramItem,
  type RangeMetric,
  type ShiftSchedule,
} from '@fitness/programs';
import { eq } from 'drizzle-orm';
import { insertAssessment } from '../../apps/server/src/assessments/assessmentQueries';
import { assessments } from '../../apps/server/src/database/schema';
import { updateProfile } from '../../apps/server/src/profile/profileQueries';
import {
  createTestAccount,
  createTestAssessmentTask,
  createTestMember,
  createTestProgram,
  TEST_PASSWORD,
  type Department,
  type FactoryContext,
  type Member,
} from '../../apps/server/test/support/factories';
import { createSampleAssessment } from '../../apps/server/test/support/sampleRecords';
import { seedMemberHistory } from './memberHistory';

export const DEMO_MEMBER = { email: 'alex@example.org', password: TEST_PASSWORD };

const HISTORY_DAYS = 56;
const MISSED_DAYS_AGO = [52, 51, 47, 44, 40, 38, 33, 27, 17];

interface PastAssessment {
  daysAgo: number;
  typeId: AssessmentTypeId;
  metrics: RangeMetric[];
  isReviewed: boolean;
}

function createHipRotationMetrics(leftDegrees: number, rightDegrees: number): RangeMetric[] {
  return [
    { rangeId: 'internalRotation', side: 'left', degrees: leftDegrees },
    { rangeId: 'externalRotation', side: 'left', degrees: leftDegrees + 7 },
    { rangeId: 'internalRotation', side: 'right', degrees: rightDegrees },
    { rangeId: 'externalRotation', side: 'right', degrees: rightDegrees + 5 },
  ];
}

function createSquatMetrics(kneeDegrees: number, hipDegrees: number): RangeMetric[] {
  return [
    { rangeId: 'kneeFlexion', side: null, degrees: kneeDegrees },
    { rangeId: 'hipFlexion', side: null, degrees: hipDegrees },
  ];
}

const PAST_ASSESSMENTS: PastAssessment[] = [
  { daysAgo: 55, typeId: 'seatedHipRotationRange', metrics: createHipRotationMetrics(26, 35), isReviewed: true },
  { daysAgo: 54, typeId: 'overheadSquatRange', metrics: createSquatMetrics(96, 92), isReviewed: true },
  { daysAgo: 28, typeId: 'seatedHipRotationRange', metrics: createHipRotationMetrics(31, 36), isReviewed: true },
  { daysAgo: 14, typeId: 'overheadSquatRange', metrics: createSquatMetrics(108, 101), isReviewed: true },
  { daysAgo: 2, typeId: 'seatedHipRotationRange', metrics: createHipRotationMetrics(34, 38), isReviewed: false },
];

/** Five days a week, of which `today` is one. */
function createProgramItems(today: IsoDate): Partial<ProgramItem>[] {
  const daysOfWeek = [0, 1, 2, 4, 5].map((offset) => getDayOfWeek(addDays(today, offset))).sort();
  return [
    { exerciseId: 'squat', sets: 2, reps: 8, daysOfWeek },
    { exerciseId: 'ninety90', reps: 4, side: 'left', daysOfWeek },
    { exerciseId: 'splitSquat', reps: 1, holdSeconds: 20, side: 'each', daysOfWeek },
    { exerciseId: 'gluteBridge', sets: 2, reps: 10, daysOfWeek },
  ];
}

async function seedAssessments(
  context: FactoryContext,
  member: Member,
  today: IsoDate,
  timeZone: string,
): Promise<void> {
  for (const { daysAgo, typeId, metrics, isReviewed } of PAST_ASSESSMENTS) {
    const date = addDays(today, -daysAgo);
    const createdAt = new Date(getEpochMsInProgramDay(date, { hour: 14, minute: 22 }, { timeZone, dayStartHour: 0 }));
    const task = await createTestAssessmentTask(context, member, { typeId, dueDate: date, createdAt });
    const assessment = createSampleAssessment({ taskId: task.id, typeId, metrics, createdAt: createdAt.toISOString() });
    await insertAssessment(context.database, member.id, assessment, createdAt);
    if (isReviewed)
      await context.database
        .update(assessments)
        .set({ reviewedAt: createdAt })
        .where(eq(assessments.id, assessment.id));
  }
  await createTestAssessmentTask(context, member, { typeId: 'overheadSquatRange', dueDate: addDays(today, 4) });
  await createTestAssessmentTask(context, member, { typeId: 'shoulderFlexionRange', dueDate: addDays(today, 11) });
}

/** Seeds a member on a 24/48 rotation with eight weeks of sessions and assessments. */
export async function seedDemoMember(
  context: FactoryContext,
  { id: departmentId, timeZone }: Department,
  today: IsoDate,
): Promise<void> {
  const startDate = addDays(today, -HISTORY_DAYS);
  const createdAt = new Date(getEpochMsInProgramDay(startDate, { hour: 7, minute: 30 }, { timeZone, dayStartHour: 0 }));
  const member = await createTestMember(context, {
    departmentId,
    name: 'Alex Sample',
    employeeId: '00417',
    station: 'Station 4',
    shift: 'B',
    createdAt,
  });
  await createTestAccount(context, member, { email: DEMO_MEMBER.email, signUpDate: startDate, createdAt });
  const program = await createTestProgram(context, member, {
    items: createProgramItems(today),
    activeFrom: startDate,
    publishedAt: createdAt,
  });

  // With a later dayStartHour, the early hours of `today` would belong to yesterday, which is a rest day.
  const schedule: ShiftSchedule = { pattern: [1, 0, 0], anchorDate: today, dayStartHour: 0, flippedDates: [] };
  await updateProfile(context.database, member.id, {
    shiftSchedule: schedule,
    scheduleActivations: [{ effectiveDate: startDate, schedule }],
  });
  await seedMemberHistory(context, {
    program,
    timeZone,
    startDate,
    endDate: addDays(today, -1),
    missedDates: MISSED_DAYS_AGO.map((daysAgo) => addDays(today, -daysAgo)),
    qualityRange: [0.64, 0.87],
  });
  await seedAssessments(context, member, today, timeZone);
}
