import { insertSession } from '../../apps/server/src/sessions/insertSession';
import { createTestAccount, createTestHistory, createTestProgram } from '../../apps/server/test/support/factories';
import { createCompletedSession } from '../../apps/server/test/support/sampleRecords';
import { expect, test } from './consoleFixtures';
import { clickButton, clickLink, getRegion, recordScreening, submitDialog } from './consoleSteps';

test.beforeEach(async ({ server, member }) => {
  await createTestAccount(server, member);
});

test(
  '6 reps before a call and 4 after it total 10 on an adherent day',
  { tag: '@shift-work' },
  async ({ page, server, member }) => {
    const program = await createTestProgram(server, member, { items: [{ exerciseId: 'squat', sets: 1, reps: 10 }] });
    await createTestHistory(server, member, { dayCount: 0 });
    for (const { repCount, ...ending } of [
      { repCount: 6, endReason: 'userStopped', stopDetail: 'call' },
      { repCount: 4, endReason: 'completed', stopDetail: null },
    ] as const) {
      const session = createCompletedSession(program, '2027-01-14');
      const results = session.results.map((result) => ({ ...result, repsVerified: repCount, stageCounts: [repCount] }));
      await insertSession(server.database, member.id, { ...session, ...ending, results }, server.clock.now());
    }

    await page.goto(`/console/members/${member.id}`);

    await expect(getRegion(page, 'Thursday, January 14')).toContainText(/Adherent.*10 of 10.*Got a call/);
  },
);

test('a schedule with a trade is saved', { tag: '@shift-work' }, async ({ page, member }) => {
  await page.goto(`/console/members/${member.id}/schedule`);
  await clickButton(page, 'Set schedule');

  await page.getByLabel('Rotation').selectOption('48/96 (2 days on, 4 off)');
  await page.getByLabel('First day of a cycle').fill('2027-01-15');
  await page.getByLabel('Shift change').selectOption('08:00');
  await clickButton(page, 'Saturday, January 16: on shift');
  await submitDialog(page, 'Save');

  const schedule = getRegion(page, 'Shift schedule');
  await expect(schedule).toContainText(/48\/96 rotation.*Shift change at 08:00/);
  await expect(schedule.getByLabel('Friday, January 15: on shift')).toBeVisible();
  await expect(schedule.getByLabel('Saturday, January 16: off shift, trade or overtime')).toBeVisible();
});

test('an overtime day stays on shift when the rotation changes', { tag: '@shift-work' }, async ({ page, member }) => {
  await page.goto(`/console/members/${member.id}/schedule`);
  await clickButton(page, 'Set schedule');
  await clickButton(page, 'Friday, January 15: off shift');

  await page.getByLabel('Rotation').selectOption('48/96 (2 days on, 4 off)');
  await submitDialog(page, 'Save');

  await expect(page.getByLabel('Friday, January 15: on shift')).toBeVisible();
});

test('an edited screening is saved', async ({ page, member }) => {
  await page.goto(`/console/members/${member.id}/screenings`);
  await recordScreening(page, 'Shoulders');

  await clickButton(page, 'Edit');
  await page.getByLabel('Notes').fill('Limited overhead reach');
  await submitDialog(page, 'Save');

  await expect(page.getByRole('article')).toContainText(/Shoulders, both sides.*Limited overhead reach/);
});

test('the access log shows a view of the roster', async ({ page, member }) => {
  await page.request.get('/staff/members');

  await page.goto(`/console/members/${member.id}/access`);

  await expect(getRegion(page, 'Who viewed this record')).toContainText('Seen in a list');
});

test('excusing a missed day changes the calendar', async ({ page, server, member }) => {
  await createTestHistory(server, member, { dayCount: 4, missedDates: ['2027-01-12'] });
  await page.goto(`/console/members/${member.id}`);
  await expect(page.getByLabel('Tuesday, January 12: Missed')).toBeVisible();

  await clickLink(page, 'Schedule');
  await clickButton(page, 'Excuse dates');
  await page.getByLabel('First day').fill('2027-01-12');
  await submitDialog(page, 'Save');
  await clickLink(page, 'Summary');

  await expect(page.getByLabel('Tuesday, January 12: Excused')).toBeVisible();
});

test('a requested assessment is listed with its due date', async ({ page, member }) => {
  await page.goto(`/console/members/${member.id}/assessments`);

  await clickButton(page, 'Request assessment');
  await page.getByRole('radio', { name: /forward bend/i }).click();
  await clickButton(page, 'Send request');
  await clickButton(page, 'Done');

  await expect(getRegion(page, 'Waiting for the member')).toContainText(/forward bend.*Due Thu, Jan 21/i);
});

test('a failed export shows an error', async ({ page, member }) => {
  await page.goto(`/console/members/${member.id}`);
  await page.route('**/export?*', (route) => route.abort());
  await clickButton(page, 'Export CSV');

  await page.getByRole('menuitem', { name: 'Sessions' }).click();

  await expect(page.getByText("The server can't be reached")).toBeVisible();
});

test('the export menu downloads a CSV file', async ({ page, member }) => {
  await page.goto(`/console/members/${member.id}`);
  await clickButton(page, 'Export CSV');

  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Sessions' }).click();

  expect((await download).suggestedFilename()).toMatch(/sessions.*\.csv$/);
});
