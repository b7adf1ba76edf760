import { insertSession } from '../../apps/server/src/sessions/sessionQueries';
import {
  createSignedInMember,
  createTestAssessmentTask,
  createTestHistory,
  createTestProgram,
} from '../../apps/server/test/support/factories';
import { createCompletedSession, createSampleAssessment } from '../../apps/server/test/support/sampleRecords';
import { listDates } from '@fitness/programs';
import { test } from '../support/fixtures';
import { captureSmallScreen, captureWhenShown } from './captureSteps';

const daysOfWeek = [1, 2, 4, 5, 6];

/** Adherence and quality both rise over eight weeks. */
async function createImprovingHistory(server, member) {
  const items = [
    { daysOfWeek, sets: 2, reps: 8 },
    { daysOfWeek, exerciseId: 'standingHipAbduction', side: 'each' },
  ];
  const program = await createTestProgram(server, member, { items });
  const dates = listDates({ startDate: '2026-11-23', endDate: '2027-01-13' });
  await createTestHistory(server, member, { dayCount: dates.length, missedDates: dates });
  for (const [index, date] of dates.entries()) {
    const session = createCompletedSession(program, date);
    const results = session.results.map((result) => ({
      ...result,
      meanQuality: 0.64 + index / 240 + Math.sin(index) / 60,
    }));
    const isMissed = index < 35 && index % 3 === 1;
    if (results.length > 0 && !isMissed)
      await insertSession(server.database, member.id, { ...session, results }, server.clock.now());
  }
}

function createRotationMetrics(leftDegrees, rightDegrees) {
  return [
    { rangeId: 'internalRotation', side: 'left', degrees: leftDegrees },
    { rangeId: 'internalRotation', side: 'right', degrees: rightDegrees },
    { rangeId: 'externalRotation', side: 'left', degrees: leftDegrees + 7 },
    { rangeId: 'externalRotation', side: 'right', degrees: rightDegrees + 5 },
  ];
}

async function uploadAssessments(server, { headers }) {
  const assessments = [
    ['2026-11-23', 'seatedHipRotationRange', createRotationMetrics(26, 35)],
    ['2026-12-18', 'seatedHipRotationRange', createRotationMetrics(30, 36)],
    ['2027-01-13', 'forwardBendRange', [{ rangeId: 'hipFlexion', side: null, degrees: 104 }]],
    ['2027-01-14', 'seatedHipRotationRange', createRotationMetrics(34, 38)],
  ].map(([date, typeId, metrics]) => createSampleAssessment({ createdAt: `${date}T20:00:00.000Z`, typeId, metrics }));
  for (const payload of assessments)
    await server.server.inject({ method: 'POST', url: '/assessments', headers, payload });
}

test('progress', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await createImprovingHistory(server, account.member);
  await uploadAssessments(server, account);
  await phone.signIn(account);

  await phone.openTab('Progress');
  await captureWhenShown(phone, '75%', 'progress/charts');
  await captureSmallScreen(phone, 'progress/charts');
  await phone.tapButton('Exercise: Squat');
  await captureWhenShown(phone, 'Choose an exercise', 'progress/exercise-picker');
  await phone.page.getByRole('radio', { checked: false }).click();
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureSmallScreen(phone, 'progress/long-name');
  await phone.tapButton(/^Session history/);
  await captureWhenShown(phone, 'Jan 12 · 10:00', 'progress/session-history');
  await phone.relaunch({ path: '/progress', textScale: 2 });
  await captureWhenShown(phone, '75%', 'progress/charts-large-text');
});

test('assessments', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await uploadAssessments(server, account);
  await phone.signIn(account);

  await phone.openTab('Assessments');
  await captureWhenShown(phone, 'No re-checks right now', 'assessments/history');
  await createTestAssessmentTask(server, account.member, { dueDate: '2027-01-18' });
  await phone.setForeground(true);
  await captureWhenShown(phone, '1 requested', 'assessments/requested');
  await captureSmallScreen(phone, 'assessments/requested');
  await phone.tapButton(/^Forward bend/);
  await captureWhenShown(phone, 'This is your baseline', 'assessments/baseline');
  await phone.tapButton('Done');
  await phone.tapButton(/^Hip rotation Today/);
  await captureWhenShown(phone, 'Internal rotation', 'assessments/result');
  await captureSmallScreen(phone, 'assessments/result');
  await phone.relaunch({ path: '/assessments', textScale: 2 });
  await captureWhenShown(phone, '1 requested', 'assessments/requested-large-text');
  await phone.tapButton(/^Hip rotation Today/);
  await captureWhenShown(phone, 'Internal rotation', 'assessments/result-large-text');
});

test('without history', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await createTestProgram(server, account.member);
  await phone.page.route('**/sync*', (route) => route.fulfill({ status: 503 }));
  await phone.signIn(account);

  await phone.openTab('Progress');
  await captureWhenShown(phone, 'Your history hasn’t downloaded yet', 'progress/not-downloaded');
  await phone.page.unrouteAll();
  await phone.tapButton('Try again');
  await captureWhenShown(phone, 'Complete a session to see progress', 'progress/empty');
  await phone.openTab('Assessments');
  await captureWhenShown(phone, 'No re-checks right now', 'assessments/empty');
});
