import { createTestStaff } from '../../apps/server/test/staff/support/staffFactories';
import { expect, test } from '../support/fixtures';
import { createMemberWithProgram, waitForSessionRows } from './sessionMembers';
import { finishSession, holdPlacement, openSession, performReps, startSession, tapReady } from './sessionSteps';

test.describe('shift work', { tag: '@shift-work' }, () => {
  test('after a call at 6 of 10 reps, Resume prescribes 4 and the day totals 10', async ({ phone, server, page }) => {
    const account = await createMemberWithProgram(server, [{ reps: 10 }]);
    await phone.signIn(account);
    await startSession(phone);
    await performReps(phone, 6);
    await phone.tapButton('Got a call');
    await phone.tapButton('Back to Home');

    await openSession(phone, 'Resume');
    await expect(phone.page.getByText('4 reps', { exact: true })).toBeVisible();
    await tapReady(phone);
    await finishSession(phone);
    await phone.tapButton('Done');

    await expect(phone.page.getByLabel('Thursday, today, done')).toBeVisible();
    await expect(phone.page.getByRole('button', { name: 'Squat, 10 of 10' })).toBeVisible();

    await waitForSessionRows(server, account.member, 2);
    const { cookie } = await createTestStaff(server, { departmentId: account.member.departmentId });
    await page.context().addCookies([{ ...cookie, url: server.baseUrl }]);
    await page.goto(`/console/members/${account.member.id}`);
    await expect(page.getByRole('region', { name: 'Thursday, January 14' })).toContainText('10 of 10');
  });

  test('after a kill at rep 3, the next launch has 3 reps saved and offers Resume', async ({ phone, server }) => {
    await phone.signIn(await createMemberWithProgram(server, [{ reps: 10 }]));
    await startSession(phone);
    await performReps(phone, 3);

    await phone.relaunch();

    await expect(phone.page.getByRole('button', { name: 'Squat, 3 of 10' })).toBeVisible();
    await expect(phone.page.getByRole('button', { name: 'Resume' })).toBeVisible();
  });

  test('a member who never returns has an interrupted session without the absence', async ({ phone, server }) => {
    const account = await createMemberWithProgram(server, [{ reps: 10 }]);
    await phone.signIn(account);
    await startSession(phone);
    await phone.advanceClock(12_000);

    await holdPlacement(phone, 'outOfFrame', 360_000);

    expect(await waitForSessionRows(server, account.member)).toMatchObject([
      { endReason: 'userStopped', stopDetail: 'interrupted', durationSeconds: 12, results: [{ repsVerified: 2 }] },
    ]);
  });

  test('three exercises complete with no touch after "I’m ready"', async ({ phone, server }) => {
    const account = await createMemberWithProgram(server, [
      { exerciseId: 'squat', sets: 2, reps: 2 },
      { exerciseId: 'splitSquat', side: 'each', reps: 1, holdSeconds: 5 },
      { exerciseId: 'gluteBridge', reps: 2 },
    ]);
    await phone.signIn(account);
    await startSession(phone);

    await finishSession(phone);

    await expect(phone.page.getByLabel('8 of 8 reps verified')).toBeVisible();
  });
});
