import {
  createSignedInMember,
  createTestInvite,
  createTestMember,
  createTestProgram,
  revokeTestInvite,
} from '../../apps/server/test/support/factories';
import { expect, test } from '../support/fixtures';
import { acceptSafetyNotice, getField, redeemCode, submitSignUp } from './onboardingSteps';

test('acceptance 1: an invalid code shows an error and opens no account screen', async ({ phone }) => {
  await phone.launch();

  await redeemCode(phone, 'K7M4RX92');

  await expect(phone.page.getByRole('alert')).toContainText('We don’t recognize that code');
  await expect(phone.page.getByRole('heading', { name: 'Create your account' })).toBeHidden();
});

test('acceptance 2: a valid code leads to the safety notice, which blocks Home until accepted', async ({
  phone,
  server,
}) => {
  const member = await createTestMember(server);
  const invite = await createTestInvite(server, member);
  await createTestProgram(server, member);
  const safetyNotice = phone.page.getByRole('heading', { name: 'Before you start' });
  await phone.launch();

  await redeemCode(phone, invite.code);
  await expect(phone.page.getByText('Example Valley Fire')).toBeVisible();
  await submitSignUp(phone);
  await expect(safetyNotice).toBeVisible();

  await phone.relaunch({ path: '/' });
  await expect(safetyNotice).toBeVisible();
  await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeHidden();

  await acceptSafetyNotice(phone);
  await expect(phone.page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('an emailed code resets the password and signs the member in', async ({ phone, server }) => {
  const { email } = await createSignedInMember(server);
  await phone.launch({ path: '/sign-in' });
  await getField(phone, 'Email').fill(email);
  await phone.tapButton('Forgot your password?');
  await phone.tapButton('Email me a code');
  await expect(phone.page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  await getField(phone, '6-digit code').fill(await server.readEmailedCode(email));
  await getField(phone, 'New password').fill('new-sample-password');
  await phone.tapButton('Reset password');

  await expect(phone.page.getByRole('heading', { name: 'Welcome, Alex' })).toBeVisible();
});

test('the sync after a revocation signs the member out with a message', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await phone.signIn(account);
  await expect(phone.page.getByRole('button', { name: 'Check again' })).toBeEnabled();
  await revokeTestInvite(server, account.invite);

  await phone.tapButton('Check again');

  await expect(phone.page.getByText('Your department has ended access for your invite code')).toBeVisible();
});
