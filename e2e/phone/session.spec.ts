import { createTestInvite, createTestMember, createTestProgram } from '../../apps/server/test/support/factories';
import { expect, test } from '../support/fixtures';
import { acceptSafetyNotice, redeemCode, submitSignUp } from './onboardingSteps';
import { createMemberWithProgram, waitForSessionRows } from './sessionMembers';
import { finishSession, holdPlacement, openSession, performReps, startSession, tapReady } from './sessionSteps';

test('a new member goes from an invite code to a session in PostgreSQL', async ({ phone, server }) => {
  const member = await createTestMember(server);
  await createTestProgram(server, member, {
    items: [{ reps: 5 }, { exerciseId: 'splitSquat', side: 'each', reps: 2 }],
  });
  await createTestInvite(server, member, { code: 'DEMO2345' });

  await phone.launch();
  await redeemCode(phone, 'DEMO2345');
  await submitSignUp(phone);
  await acceptSafetyNotice(phone);
  await phone.tapButton('Start');
  await phone.tapButton('Continue');
  await tapReady(phone);
  await finishSession(phone);

  await expect(phone.page.getByRole('heading', { name: 'Session complete' })).toBeVisible();
  expect(await waitForSessionRows(server, member)).toMatchObject([
    {
      endReason: 'completed',
      programDate: '2027-01-14',
      results: [
        { exerciseId: 'squat', repsVerified: 5, repsRejected: 1 },
        { exerciseId: 'splitSquat', side: 'left', repsVerified: 2 },
        { exerciseId: 'splitSquat', side: 'right', repsVerified: 2 },
      ],
    },
  ]);
});

test('acceptance 4: a denied camera shows the explanation and the settings button', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, [{}]), { cameraPermission: 'denied' });

  await phone.tapButton('Start');

  await expect(phone.page.getByText('Sessions need the camera to verify each rep.')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('acceptance 5: standing too close shows "Step back" and counts no rep', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, [{}]));
  await startSession(phone);

  await performReps(phone, ['tooClose', 'tooClose', 'tooClose']);
  await expect(phone.page.getByText('Step back')).toBeVisible();

  await holdPlacement(phone, 'inPosition', 3000);
  await expect(phone.page.getByText('0 verified')).toBeVisible();
  await expect(phone.page.getByText('0 rejected')).toBeVisible();
});

test('acceptance 6: 5 correct and 2 shallow reps show 5 verified and 2 rejected', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, [{ reps: 5 }]));
  await startSession(phone);

  await performReps(phone, ['full', 'full', 'full', 'full', 'full', 'shallow', 'shallow']);

  await expect(phone.page.getByText('5 verified')).toBeVisible();
  await expect(phone.page.getByText('2 rejected')).toBeVisible();
});

test('acceptance 7: lifts of stage 1 advance only the first 90/90 bar', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, [{ exerciseId: 'ninety90', side: 'left', reps: 4 }]));
  await startSession(phone);

  await performReps(phone, [{ stageIndex: 0 }, { stageIndex: 0 }, { stageIndex: 0 }]);

  for (const label of ['Front knee: 3 of 4', 'Front foot: 0 of 4', 'Rear knee: 0 of 4', 'Rear foot: 0 of 4']) {
    await expect(phone.page.getByLabel(label)).toBeVisible();
  }
});

test('acceptance 8: a muted session plays no cue, and the next session has cues again', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, [{ reps: 3 }]));
  await openSession(phone);
  await phone.tapButton('Mute this session');
  await tapReady(phone);
  await finishSession(phone);
  expect((await phone.getDeviceState()).spokenTexts).toEqual([]);

  await phone.tapButton('Done');
  await phone.advanceClock(86_400_000);
  await startSession(phone);

  expect((await phone.getDeviceState()).spokenTexts).toEqual(['Squat. 3 reps.']);
});

test('acceptance 9: "I feel pain" ends the session and shows the stop-and-consult message', async ({
  phone,
  server,
}) => {
  const account = await createMemberWithProgram(server, [{}]);
  await phone.signIn(account);
  await startSession(phone);
  await performReps(phone, 2);

  await phone.tapButton('I feel pain');

  await expect(phone.page.getByRole('heading', { name: 'Stop and talk to your clinician' })).toBeVisible();
  expect(await waitForSessionRows(server, account.member)).toMatchObject([
    { endReason: 'pain', results: [{ repsVerified: 2 }] },
  ]);
});

test('acceptance 10: at 10:00 the session ends and partial results are saved', async ({ phone, server }) => {
  const account = await createMemberWithProgram(server, [{ sets: 5, reps: 20 }]);
  await phone.signIn(account);
  await startSession(phone);
  await performReps(phone, 4);

  await phone.advanceClock(600_000);

  await expect(phone.page.getByText('Time limit reached')).toBeVisible();
  expect(await waitForSessionRows(server, account.member)).toMatchObject([
    { endReason: 'timeLimit', durationSeconds: 600, results: [{ repsPrescribed: 100, repsVerified: 4 }] },
  ]);
});
