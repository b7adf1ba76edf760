import { addDays, getProgramDate, type RangeMetric } from '@fitness/programs';
import { eq } from 'drizzle-orm';
import { insertAssessment } from '../../apps/server/src/assessments/assessmentQueries';
import { addMilliseconds, MS_PER_MINUTE } from '../../apps/server/src/clock';
import { assessments, excusedRanges, invites, members } from '../../apps/server/src/database/schema';
import { savePainReport } from '../../apps/server/src/painReports/painReportQueries';
import { insertSession } from '../../apps/server/src/sessions/insertSession';
import { createTestAssessmentTask, type Member } from '../../apps/server/test/support/factories';
import {
  createCompletedSession,
  createSampleAssessment,
  createSamplePainReport,
} from '../../apps/server/test/support/sampleRecords';
import { createPastContext, type RosterContext, type TrainingMember } from './rosterMembers';

// Each function adds one recent event to a training member's history.

export async function seedPainStop(
  { database, clock, department }: RosterContext,
  { member, program }: TrainingMember,
): Promise<void> {
  const endedAt = addMilliseconds(clock.now(), -48 * MS_PER_MINUTE);
  const programDate = getProgramDate(endedAt.getTime(), { timeZone: department.timeZone, dayStartHour: 0 });
  const session = createCompletedSession(program, programDate);
  const results = session.results
    .slice(0, 1)
    .map((result) => ({ ...result, repsVerified: 5, stageCounts: [5], meanQuality: 0.66 }));
  const times = {
    startedAt: addMilliseconds(endedAt, -95_000).toISOString(),
    endedAt: endedAt.toISOString(),
    durationSeconds: 95,
  };
  await insertSession(database, member.id, { ...session, ...times, endReason: 'pain', results }, endedAt);

  const report = createSamplePainReport({
    sessionId: session.id,
    exerciseId: results[0]?.exerciseId,
    bodyArea: 'knee',
    score: 4,
    programDate,
    createdAt: times.endedAt,
  });
  await savePainReport(database, member.id, report, endedAt);
}

export async function seedRejectedReps(
  { database, today }: RosterContext,
  { member, program }: TrainingMember,
): Promise<void> {
  const rejectedResult = {
    repsVerified: 3,
    stageCounts: [3],
    meanQuality: 0.52,
    repsRejected: 9,
    rejectionCounts: { tooShallow: 7, tooFast: 2 },
  };
  for (const daysAgo of [4, 3, 1]) {
    const session = createCompletedSession(program, addDays(today, -daysAgo));
    const results = session.results.map((result, index) => (index === 0 ? { ...result, ...rejectedResult } : result));
    await insertSession(
      database,
      member.id,
      { ...session, endReason: 'userStopped', results },
      new Date(session.endedAt),
    );
  }
}

async function seedAssessment(
  context: RosterContext,
  member: Member,
  degrees: { left: number; right: number },
): Promise<void> {
  const { database, clock, today } = context;
  const { id: taskId, typeId } = await createTestAssessmentTask(context, member, {
    typeId: 'shoulderFlexionRange',
    dueDate: today,
  });
  const metrics: RangeMetric[] = [
    { rangeId: 'shoulderFlexion', side: 'left', degrees: degrees.left },
    { rangeId: 'shoulderFlexion', side: 'right', degrees: degrees.right },
  ];
  const assessment = createSampleAssessment({ taskId, typeId, metrics, createdAt: clock.now().toISOString() });
  await insertAssessment(database, member.id, assessment, clock.now());
  await database.update(assessments).set({ reviewedAt: clock.now() }).where(eq(assessments.id, assessment.id));
}

export async function seedReviewedAssessments(context: RosterContext, { member }: TrainingMember): Promise<void> {
  const baselineDegrees = 135 + member.name.length;
  await seedAssessment(createPastContext(context, 38), member, { left: baselineDegrees, right: baselineDegrees + 11 });
  await seedAssessment(createPastContext(context, 9), member, {
    left: baselineDegrees + 9,
    right: baselineDegrees + 14,
  });
}

export async function seedOverdueAssessment(context: RosterContext, { member }: TrainingMember): Promise<void> {
  await createTestAssessmentTask(createPastContext(context, 10), member, { dueDate: addDays(context.today, -1) });
}

export async function seedExcusedLeave(
  { database, clock, today }: RosterContext,
  { member }: TrainingMember,
): Promise<void> {
  const range = { startDate: addDays(today, -9), endDate: addDays(today, 5) };
  await database
    .insert(excusedRanges)
    .values({ ...range, memberId: member.id, reason: 'Wildland deployment', createdAt: clock.now() });
}

export async function seedRevocation({ database }: RosterContext, { member }: TrainingMember): Promise<void> {
  await database.update(invites).set({ status: 'revoked' }).where(eq(invites.memberId, member.id));
}

export async function seedDeactivation({ database }: RosterContext, { member }: TrainingMember): Promise<void> {
  await database.update(members).set({ isActive: false }).where(eq(members.id, member.id));
}
