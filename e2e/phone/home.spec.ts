import { createSignedInMember, createTestProgram } from '../../apps/server/test/support/factories';
import { expect, test } from '../support/fixtures';

test('acceptance 3: Home shows the empty state without a program', async ({ phone, server }) => {
  await phone.signIn(await createSignedInMember(server));

  await expect(phone.page.getByText('Your program will appear once your department assigns it')).toBeVisible();
});

test('"Check again" downloads a newly assigned program', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await phone.signIn(account);
  await expect(phone.page.getByRole('button', { name: 'Check again' })).toBeEnabled();
  await createTestProgram(server, account.member, { items: [{ exerciseId: 'squat', sets: 2, reps: 8 }] });

  await phone.tapButton('Check again');

  await expect(phone.page.getByRole('button', { name: 'Squat, 2 × 8' })).toBeVisible();
});

test('the demonstration of a tapped exercise moves', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await createTestProgram(server, account.member);
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.signIn(account);
  await phone.tapButton(/^Squat/);
  const figure = phone.page.getByRole('dialog').locator('svg[preserveAspectRatio="xMidYMax"]');
  const targetPoseMarkup = await figure.innerHTML();

  await phone.advanceClock(800);

  await expect.poll(() => figure.innerHTML()).not.toBe(targetPoseMarkup);
});
