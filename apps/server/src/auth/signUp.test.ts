import { signInResponseSchema } from '@fitness/api-contract';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createSignedInMember,
  createTestEmail,
  createTestInvite,
  createTestMember,
  revokeTestInvite,
  TEST_PASSWORD,
} from '../../test/support/factories';
import { sendRequest } from '../../test/support/requests';
import { createSampleSession } from '../../test/support/sampleRecords';
import { useTestServer } from '../../test/support/useTestServer';
import { accounts } from '../database/schema';

const context = useTestServer();

const UNUSABLE_INVITES = [
  { overrides: { status: 'redeemed' }, expectedCode: 'inviteUsed' },
  { overrides: { status: 'revoked' }, expectedCode: 'inviteRevoked' },
  { overrides: { expiresAt: new Date('2027-01-14T22:20:00Z') }, expectedCode: 'inviteExpired' },
];

async function createInvite(overrides = {}) {
  return createTestInvite(context, await createTestMember(context), overrides);
}

function redeemCode(code) {
  return sendRequest(context, 'POST /invites/redeem', { body: { code } });
}

function signUp(fields) {
  return sendRequest(context, 'POST /auth/signup', {
    body: { email: createTestEmail(), password: TEST_PASSWORD, ...fields },
  });
}

describe('POST /invites/redeem', () => {
  it('returns the department and nothing about the member', async () => {
    const { code, departmentId } = await createInvite();

    const response = await redeemCode(code);

    expect(response.body).toEqual({ departmentId, departmentName: 'Example Valley Fire' });
  });

  it('accepts a code pasted as " k7m4-rx92 "', async () => {
    await createInvite({ code: 'K7M4RX92' });

    expect(await redeemCode(' k7m4-rx92 ')).toMatchObject({ statusCode: 200 });
  });

  it('does not use up the code', async () => {
    const { code } = await createInvite();

    await redeemCode(code);

    expect(await signUp({ code })).toMatchObject({ statusCode: 201 });
  });

  it("refuses a deactivated member's code", async () => {
    const { code } = await createTestInvite(context, await createTestMember(context, { isActive: false }));

    expect(await redeemCode(code)).toMatchObject({ statusCode: 409, body: { code: 'inviteRevoked' } });
  });
});

describe.each([
  { route: 'POST /invites/redeem', submitCode: redeemCode },
  { route: 'POST /auth/signup', submitCode: (code) => signUp({ code }) },
])('$route with an unusable code', ({ submitCode }) => {
  it('answers 404 for an unknown code', async () => {
    expect(await submitCode('UNKNOWN2')).toMatchObject({ statusCode: 404, body: { code: 'inviteNotFound' } });
  });

  it.each(UNUSABLE_INVITES)('answers 409 $expectedCode', async ({ overrides, expectedCode }) => {
    const { code } = await createInvite(overrides);

    expect(await submitCode(code)).toMatchObject({ statusCode: 409, body: { code: expectedCode } });
  });
});

describe('POST /auth/signup', () => {
  it('returns tokens and a profile that has not accepted the safety notice', async () => {
    const { code } = await createInvite();

    const { body } = await signUp({ code });

    expect(signInResponseSchema.assert(body).profile).toMatchObject({
      displayName: 'Alex Sample',
      safetyAcceptedVersion: 0,
    });
  });

  it('stores the password as an Argon2id hash', async () => {
    const { code, memberId } = await createInvite();

    await signUp({ code });

    const [account] = await context.database.select().from(accounts).where(eq(accounts.memberId, memberId));
    expect(account.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it("takes the sign-up date from the phone's time zone", async () => {
    const { code } = await createInvite();
    context.clock.setEpochMs(Date.parse('2027-01-15T09:00:00Z'));

    const { body } = await signUp({ code, timeZone: 'Pacific/Honolulu' });

    expect(body.profile.signUpDate).toBe('2027-01-14');
  });

  it('creates one account when two sign-ups race on one code', async () => {
    const { code, memberId } = await createInvite();

    const responses = await Promise.all([signUp({ code }), signUp({ code })]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409]);
    expect(await context.database.$count(accounts, eq(accounts.memberId, memberId))).toBe(1);
  });

  it('returns the same account when a sign-up is repeated after a lost response', async () => {
    const fields = { code: (await createInvite()).code, email: createTestEmail() };
    const lostResponse = await signUp(fields);

    const { body } = await signUp(fields);

    expect(body.profile.authUid).toBe(lostResponse.body.profile.authUid);
  });

  it('refuses an email address that has an account, whatever its case', async () => {
    const { email } = await createSignedInMember(context);

    const response = await signUp({ code: (await createInvite()).code, email: email.toUpperCase() });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'emailTaken' } });
  });

  it('keeps the code usable after a refused sign-up', async () => {
    const { email } = await createSignedInMember(context);
    const { code } = await createInvite();

    await signUp({ code, email });

    expect(await redeemCode(code)).toMatchObject({ statusCode: 200 });
  });
});

describe('POST /auth/signup with a reissued code', () => {
  async function createReissuedCode() {
    const { email, headers, member, invite } = await createSignedInMember(context);
    await sendRequest(context, 'POST /sessions', { headers, body: createSampleSession({ id: 's_old' }) });
    await revokeTestInvite(context, invite);
    return { email, oldHeaders: headers, code: (await createTestInvite(context, member)).code };
  }

  it("restores the history, given the account's email and password", async () => {
    const { code, email } = await createReissuedCode();

    const { body } = await signUp({ code, email });

    const history = await sendRequest(context, 'GET /sessions', { headers: { authorization: `Bearer ${body.token}` } });
    expect(history.body.items).toMatchObject([{ id: 's_old' }]);
  });

  it.each([{ email: 'finder@example.org' }, { password: 'another-password' }])(
    'refuses the card with %o',
    async (fields) => {
      const { code, email } = await createReissuedCode();

      const response = await signUp({ code, email, ...fields });

      expect(response).toMatchObject({ statusCode: 409, body: { code: 'accountMismatch' } });
    },
  );

  it('does not revive the tokens from before the revocation', async () => {
    const { code, email, oldHeaders } = await createReissuedCode();

    await signUp({ code, email });

    expect(await sendRequest(context, 'GET /me', { headers: oldHeaders })).toMatchObject({ statusCode: 401 });
  });
});
