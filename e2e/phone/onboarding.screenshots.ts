import {
  createSignedInMember,
  createTestInvite,
  createTestMember,
  revokeTestInvite,
  TEST_PASSWORD,
} from '../../apps/server/test/support/factories';
import { expect, test } from '../support/fixtures';
import { capturePhoneScreen, captureSmallScreen, captureWhenShown } from './captureSteps';
import { getField, redeemCode, submitSignUp } from './onboardingSteps';

test('invite code', async ({ phone, server }) => {
  const usedInvite = (await createSignedInMember(server)).invite;
  const expiredInvite = await createTestInvite(server, await createTestMember(server), { expiresAt: new Date(0) });
  const revokedInvite = await createTestInvite(server, await createTestMember(server), { status: 'revoked' });
  await phone.launch();

  await getField(phone, 'Invite code').fill('K7M4R');
  await capturePhoneScreen(phone, 'onboarding/invite-code');
  await captureSmallScreen(phone, 'onboarding/invite-code');
  await redeemCode(phone, 'K7M4RX92');
  await captureWhenShown(phone, 'We don’t recognize that code', 'onboarding/code-unknown');
  await captureSmallScreen(phone, 'onboarding/code-unknown');
  await redeemCode(phone, usedInvite.code);
  await captureWhenShown(phone, 'That code has been used', 'onboarding/code-used');
  await redeemCode(phone, expiredInvite.code);
  await captureWhenShown(phone, 'That code has expired', 'onboarding/code-expired');
  await redeemCode(phone, revokedInvite.code);
  await captureWhenShown(phone, 'That code is no longer active', 'onboarding/code-revoked');
  await phone.setConnected(false);
  await redeemCode(phone, 'K7M4RX29');
  await captureWhenShown(phone, 'Connect to redeem your code', 'onboarding/code-offline');
  await phone.page.setViewportSize({ width: 360, height: 800 });
  await capturePhoneScreen(phone, 'onboarding/code-offline-narrow');
});

test('sign-up', async ({ phone, server }) => {
  const invite = await createTestInvite(server, await createTestMember(server));
  await phone.launch();
  await redeemCode(phone, invite.code);

  await submitSignUp(phone, { email: 'a.sample', password: 'short' });
  await captureWhenShown(phone, 'Use at least 10 characters', 'onboarding/create-account-invalid');
  await getField(phone, 'Email').fill('alex.sample@example.org');
  await getField(phone, 'Password').fill(TEST_PASSWORD);
  await capturePhoneScreen(phone, 'onboarding/create-account');
  await captureSmallScreen(phone, 'onboarding/create-account');

  await phone.tapButton(/Who sees what/);
  await captureWhenShown(phone, 'Nobody gets your video', 'privacy/who-sees-what');
  await captureSmallScreen(phone, 'privacy/who-sees-what');
  await phone.tapButton('Back');

  await phone.setConnected(false);
  await phone.tapButton('Create account');
  await captureWhenShown(phone, 'You’re offline', 'onboarding/create-account-offline');
  await phone.setConnected(true);
  await phone.tapButton('Create account');

  await captureWhenShown(phone, 'Before you start', 'onboarding/safety-notice');
  await captureSmallScreen(phone, 'onboarding/safety-notice');
  await phone.page.getByRole('checkbox').click();
  await capturePhoneScreen(phone, 'onboarding/safety-notice-checked');
  await phone.tapButton('Back');
  await captureWhenShown(phone, 'Leave for now?', 'onboarding/safety-notice-leave');
});

test('reissued code', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await phone.signIn(account);
  await expect(phone.page.getByRole('button', { name: 'Check again' })).toBeEnabled();
  await revokeTestInvite(server, account.invite);

  await phone.tapButton('Check again');
  await captureWhenShown(phone, 'Enter a new code', 'onboarding/signed-out');
  await phone.tapButton('Enter a new code');
  await redeemCode(phone, (await createTestInvite(server, account.member)).code);
  await submitSignUp(phone, { email: 'other.sample@example.org' });
  await captureWhenShown(phone, 'This code restores an existing account', 'onboarding/create-account-reissued');

  await getField(phone, 'Email').fill(account.email);
  await phone.tapButton('Forgot your password?');
  await phone.tapButton('Email me a code');
  await getField(phone, 'New password').fill(TEST_PASSWORD);
  await getField(phone, '6-digit code').fill(await server.readEmailedCode(account.email));
  await phone.tapButton('Reset password');
  await captureWhenShown(phone, 'Password changed', 'onboarding/password-changed');
});

test('expired sign-in', async ({ phone, server }) => {
  await phone.signIn(await createSignedInMember(server));
  await expect(phone.page.getByRole('button', { name: 'Check again' })).toBeEnabled();
  server.clock.setEpochMs(Date.parse('2028-01-14'));

  await phone.tapButton('Check again');

  await captureWhenShown(phone, 'Sign in again to keep going', 'onboarding/sign-in-expired');
});

test('sign-in and password reset', async ({ phone }) => {
  await phone.launch({ path: '/sign-in' });

  await getField(phone, 'Email').fill('b.sample@example.org');
  await capturePhoneScreen(phone, 'onboarding/sign-in');
  await getField(phone, 'Password').fill('wrong-password');
  await phone.tapButton('Sign in');
  await captureWhenShown(phone, 'That email and password don’t match', 'onboarding/sign-in-refused');
  await captureSmallScreen(phone, 'onboarding/sign-in-refused');

  await phone.tapButton('Forgot your password?');
  await captureWhenShown(phone, 'Email me a code', 'onboarding/forgot-password');
  await phone.tapButton('Email me a code');
  await getField(phone, '6-digit code').fill('482915');
  await getField(phone, 'New password').fill(TEST_PASSWORD);
  await phone.advanceClock(18_000);
  await captureWhenShown(phone, 'Send again in 0:42', 'onboarding/reset-password');
  await phone.advanceClock(42_000);
  await phone.tapButton('Reset password');
  await captureWhenShown(phone, 'That code is wrong or has expired', 'onboarding/reset-password-refused');
});

test('onboarding at 200% text', async ({ phone, server }) => {
  const invite = await createTestInvite(server, await createTestMember(server));
  await phone.launch({ path: `/welcome?code=${invite.code}`, textScale: 2 });

  await captureWhenShown(phone, 'Enter your invite code', 'onboarding/invite-code-large-text');
  await phone.tapButton('Redeem');
  await captureWhenShown(phone, 'Create your account', 'onboarding/create-account-large-text');
  await phone.tapButton(/Who sees what/);
  await captureWhenShown(phone, 'Nobody gets your video', 'privacy/who-sees-what-large-text');
  await phone.tapButton('Back');
  await submitSignUp(phone);
  await captureWhenShown(phone, 'Before you start', 'onboarding/safety-notice-large-text');
});
