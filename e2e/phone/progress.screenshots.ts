import { insertSession } from '../../apps/server/src/sessions/insertSession';
import { createSignedInMember, createTestHistory, createTestProgram } from '../../apps/server/test/support/factories';
import { createCompletedSession } from '../../apps/server/test/support/sampleRecords';
import { listDates } from '@fitness/programs';
import { test } from '../support/fixtures';
import { captureSmallScreen, captureWhenShown } from './captureSteps';
import { uploadSampleAssessments } from './uploadSampleAssessments';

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

test('progress', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await createImprovingHistory(server, account.member);
  await uploadSampleAssessments(server, account);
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

test('without history', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await createTestProgram(server, account.member);
  await phone.signIn(account);

  await phone.openTab('Progress');
  await captureWhenShown(phone, 'Complete a session to see progress', 'progress/empty');
});
