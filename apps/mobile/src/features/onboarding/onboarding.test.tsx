import type { ErrorCode } from '@fitness/api-contract';
import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createSampleSyncPage, seedSignedInMember } from '../../../test/data/seedSignedInMember';
import { createErrorResponse, createStubApi } from '../../../test/data/stubApi';
import { createTestServices } from '../../../test/fakes/testServices';
import { renderApp } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/renderSignedInApp';
import { fillField, pressButton, pressControl } from '../../../test/userActions';

const DEPARTMENT = { departmentId: 'department1', departmentName: 'Example Valley Fire' };
const RESET_URL = '/reset-password?email=a.sample@example.org';

async function renderSignedOut(url: string, responses: Record<string, Response> = {}) {
  const api = createStubApi(createSampleSyncPage());
  api.handleRequest = ({ route }) => responses[route];
  const services = await createTestServices({ fetch: api.fetch });
  await renderApp({ services, url });
  return { api, services };
}

describe('invite code', () => {
  it('disables Redeem below 8 characters', async () => {
    await renderSignedOut('/welcome?code=K7M4RX9');

    expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
  });

  it.each([
    [' k7m4-rx92 ', 'K7M4RX92'],
    ['dem0 2341', 'DEMO234I'],
  ])('reads the pasted text "%s" as %s', async (clipboardText, expectedCode) => {
    const { services } = await renderSignedOut('/welcome');
    services.device.clipboardText = clipboardText;

    await pressButton('Paste');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(expectedCode);
  });

  it.each<[number, ErrorCode, string]>([
    [404, 'inviteNotFound', 'We don’t recognize that code'],
    [409, 'inviteUsed', 'That code has been used'],
    [409, 'inviteExpired', 'That code has expired'],
    [409, 'inviteRevoked', 'That code is no longer active'],
    [429, 'rateLimited', 'Too many tries'],
    [503, 'serviceUnavailable', 'That didn’t go through'],
  ])('explains %i %s', async (status, code, expectedTitle) => {
    await renderSignedOut('/welcome?code=K7M4RX92', { 'POST /invites/redeem': createErrorResponse(status, code) });

    await pressButton('Redeem');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('keeps the code while offline', async () => {
    const { services } = await renderSignedOut('/welcome?code=K7M4RX92');
    services.connectivity.setValue(false);

    await pressButton('Redeem');

    expect(await screen.findByText('Connect to redeem your code')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4RX92');
  });
});

describe('create account', () => {
  async function submitSignUp(password: string, response = createErrorResponse(409, 'emailTaken')) {
    const { api } = await renderSignedOut('/welcome?code=K7M4RX92', {
      'POST /invites/redeem': Response.json(DEPARTMENT),
      'POST /auth/signup': response,
    });
    await pressButton('Redeem');
    await screen.findByText('Example Valley Fire');
    await fillField('Email', ' A.Sample@Example.org ');
    await fillField('Password', password);
    await pressButton('Create account');
    return api;
  }

  it('refuses a short password without a request', async () => {
    const api = await submitSignUp('short');

    expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
    expect(api.listRequests('POST /auth/signup')).toEqual([]);
  });

  it('sends the redeemed code with the normalized email address', async () => {
    const api = await submitSignUp('sample-password');

    await screen.findByRole('alert');
    expect(api.listRequests('POST /auth/signup')).toMatchObject([
      { body: { code: 'K7M4RX92', email: 'a.sample@example.org' } },
    ]);
  });

  it.each<[ErrorCode, string]>([
    ['emailTaken', 'That email already has an account'],
    ['accountMismatch', 'This code restores an existing account'],
    ['inviteUsed', 'That code has been used'],
  ])('explains %s', async (code, expectedText) => {
    await submitSignUp('sample-password', createErrorResponse(409, code));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it.each<[number, ErrorCode, string]>([
  [401, 'invalidCredentials', 'That email and password don’t match'],
  [403, 'accountDisabled', 'Your department has ended your access'],
])('sign-in explains %i %s', async (status, code, expectedText) => {
  await renderSignedOut('/sign-in', { 'POST /auth/signin': createErrorResponse(status, code) });
  await fillField('Email', 'a.sample@example.org');
  await fillField('Password', 'sample-password');

  await pressButton('Sign in');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('password reset', () => {
  async function submitReset() {
    await fillField('6-digit code', '482 915');
    await fillField('New password', 'sample-password');
    await pressButton('Reset password');
  }

  it.each([
    [18_000, 'Send again in 0:42'],
    [60_000, 'Send again'],
  ])('after %i ms shows "%s"', async (elapsedMs, expectedText) => {
    const { services } = await renderSignedOut(RESET_URL);

    await act(async () => services.clock.advanceBy(elapsedMs));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await renderSignedOut(RESET_URL, {
      'POST /auth/password-reset/confirm': createErrorResponse(400, 'invalidEmailedCode'),
    });

    await submitReset();

    expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();
  });

  it('confirms the change when the sign-in after it fails', async () => {
    await renderSignedOut(RESET_URL, {
      'POST /auth/password-reset/confirm': Response.json({ status: 'ok' }),
      'POST /auth/signin': createErrorResponse(503, 'serviceUnavailable'),
    });

    await submitReset();

    expect(await screen.findByRole('heading', { name: 'Password changed' })).toBeOnTheScreen();
  });
});

it.each<[number, ErrorCode, RegExp]>([
  [403, 'inviteRevoked', /ended access for your invite code/],
  [403, 'accountDisabled', /turned off your account/],
  [401, 'invalidRefreshToken', /^Sign in again to keep going/],
])('explains a sign-out after %i %s', async (status, code, expectedText) => {
  const services = await createTestServices({
    fetch: async ({ url }) =>
      url.endsWith('/auth/refresh') ? createErrorResponse(status, code) : createErrorResponse(401, 'unauthenticated'),
  });
  await seedSignedInMember(services);

  await renderApp({ services });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('safety notice', () => {
  function renderSafetyNotice() {
    return renderSignedInApp('/', { profile: { safetyAcceptedVersion: 0 } });
  }

  it('cannot be accepted before the box is checked', async () => {
    await renderSafetyNotice();

    expect(screen.getByRole('button', { name: 'Accept and continue' })).toBeDisabled();
  });

  it('opens Home once accepted', async () => {
    await renderSafetyNotice();

    await pressControl('checkbox', /^I have read/);
    await pressButton('Accept and continue');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('lets the member sign out instead', async () => {
    await renderSafetyNotice();

    await pressButton('Back');
    await pressButton('Sign out');

    expect(await screen.findByRole('heading', { name: 'Enter your invite code' })).toBeOnTheScreen();
  });
});
