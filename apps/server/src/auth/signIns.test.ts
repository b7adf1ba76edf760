import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createSignedInMember, revokeTestInvite } from '../../test/support/factories';
import { sendRequest } from '../../test/support/requests';
import { useTestServer } from '../../test/support/useTestServer';
import { MS_PER_DAY, MS_PER_MINUTE } from '../clock';
import { members, signIns } from '../database/schema';
import { deleteExpiredRows } from '../jobs/deleteExpiredRows';
import { createSignIn } from './signIns';

const context = useTestServer();

function signIn(email, password) {
  return sendRequest(context, 'POST /auth/signin', { body: { email, password } });
}

function refreshTokens(refreshToken) {
  return sendRequest(context, 'POST /auth/refresh', { body: { refreshToken } });
}

function getProfile(token) {
  return sendRequest(context, 'GET /me', { headers: { authorization: `Bearer ${token}` } });
}

describe('POST /auth/signin', () => {
  it('returns a working token, ignoring the case of the email and spaces around it', async () => {
    const { email, password } = await createSignedInMember(context);

    const { body } = await signIn(` ${email.toUpperCase()} `, password);

    expect(await getProfile(body.token)).toMatchObject({ statusCode: 200, body: { email } });
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await createSignedInMember(context);

    const wrongPassword = await signIn(email, 'wrong');
    const unknownEmail = await signIn('nobody@example.org', 'wrong');

    expect(wrongPassword).toMatchObject({ statusCode: 401, body: { code: 'invalidCredentials' } });
    expect(unknownEmail).toMatchObject({ statusCode: 401, body: wrongPassword.body });
  });

  it('does not reveal a disabled account without its password', async () => {
    const { email } = await createSignedInMember(context, { isActive: false });

    expect(await signIn(email, 'wrong')).toMatchObject({ statusCode: 401 });
  });

  it('issues no tokens when the password was reset while it was being verified', async () => {
    const { account } = await createSignedInMember(context);

    const tokens = await createSignIn(context.database, { ...account, passwordHash: 'old' }, context.clock.now());

    expect(tokens).toBeNull();
  });
});

describe('tokens', () => {
  it('are not stored in plain text', async () => {
    const { token, refreshToken } = await createSignedInMember(context);

    const storedText = JSON.stringify(await context.database.select().from(signIns));

    expect(storedText).not.toContain(token);
    expect(storedText).not.toContain(refreshToken);
  });

  it('identify their own member when requests are concurrent', async () => {
    const alex = await createSignedInMember(context, { name: 'Alex Sample' });
    const riley = await createSignedInMember(context, { name: 'Riley Demo' });

    const responses = await Promise.all([riley.token, 'unknown', alex.token, riley.token].map(getProfile));

    expect(responses.map(({ body }) => body.displayName)).toEqual([
      'Riley Demo',
      undefined,
      'Alex Sample',
      'Riley Demo',
    ]);
  });

  it('expire after an hour', async () => {
    const { token } = await createSignedInMember(context);

    context.clock.advanceBy(60 * MS_PER_MINUTE);

    expect(await getProfile(token)).toMatchObject({ statusCode: 401, body: { code: 'unauthenticated' } });
  });

  it.each([
    { dayCount: 179, expectedRowCount: 1 },
    { dayCount: 181, expectedRowCount: 0 },
  ])('leave $expectedRowCount rows after a clean-up on day $dayCount', async ({ dayCount, expectedRowCount }) => {
    const { account } = await createSignedInMember(context);
    context.clock.advanceBy(dayCount * MS_PER_DAY);

    await deleteExpiredRows(context);

    expect(await context.database.$count(signIns, eq(signIns.accountId, account.id))).toBe(expectedRowCount);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired token', async () => {
    const { refreshToken } = await createSignedInMember(context);
    context.clock.advanceBy(MS_PER_DAY);

    const { body } = await refreshTokens(refreshToken);

    expect(await getProfile(body.token)).toMatchObject({ statusCode: 200 });
  });

  it('can be repeated after lost responses', async () => {
    const { refreshToken } = await createSignedInMember(context);
    await refreshTokens(refreshToken);
    await refreshTokens(refreshToken);

    const { body } = await refreshTokens(refreshToken);

    expect(await getProfile(body.token)).toMatchObject({ statusCode: 200 });
  });

  it.each([
    { name: 'token', useTokens: ({ token }) => getProfile(token) },
    { name: 'refresh token', useTokens: ({ refreshToken }) => refreshTokens(refreshToken) },
  ])('refuses the old refresh token once the new $name has been used', async ({ useTokens }) => {
    const { refreshToken } = await createSignedInMember(context);

    await useTokens((await refreshTokens(refreshToken)).body);

    expect(await refreshTokens(refreshToken)).toMatchObject({ statusCode: 401, body: { code: 'invalidRefreshToken' } });
  });

  it('refuses a refresh token that was unused for 180 days', async () => {
    const { refreshToken } = await createSignedInMember(context);

    context.clock.advanceBy(180 * MS_PER_DAY);

    expect(await refreshTokens(refreshToken)).toMatchObject({ statusCode: 401 });
  });
});

describe('POST /auth/signout', () => {
  it("ends this phone's sign-in and no other", async () => {
    const { email, password, token, refreshToken } = await createSignedInMember(context);
    const otherPhone = await signIn(email, password);

    await sendRequest(context, 'POST /auth/signout', { body: { refreshToken } });

    expect(await getProfile(token)).toMatchObject({ statusCode: 401 });
    expect(await getProfile(otherPhone.body.token)).toMatchObject({ statusCode: 200 });
  });
});

describe.each([
  { expectedCode: 'inviteRevoked', endAccess: ({ invite }) => revokeTestInvite(context, invite) },
  {
    expectedCode: 'accountDisabled',
    endAccess: ({ member }) =>
      context.database.update(members).set({ isActive: false }).where(eq(members.id, member.id)),
  },
])('403 $expectedCode', ({ expectedCode, endAccess }) => {
  it.each([
    { name: 'a request with the token', sendAttempt: ({ token }) => getProfile(token) },
    { name: 'a refresh', sendAttempt: ({ refreshToken }) => refreshTokens(refreshToken) },
    { name: 'a sign-in', sendAttempt: ({ email, password }) => signIn(email, password) },
  ])('answers $name', async ({ sendAttempt }) => {
    const account = await createSignedInMember(context);

    await endAccess(account);

    expect(await sendAttempt(account)).toMatchObject({ statusCode: 403, body: { code: expectedCode } });
  });
});
