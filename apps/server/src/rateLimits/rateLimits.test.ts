import { expect, it } from 'vitest';
import {
  createSignedInMember,
  createTestEmail,
  createTestInvite,
  createTestMember,
  TEST_PASSWORD,
} from '../../test/support/factories';
import { sendRequest } from '../../test/support/requests';
import { useTestServer } from '../../test/support/useTestServer';

const PROXY_ADDRESS = '192.0.2.1';
const CLIENT_ADDRESS = '198.51.100.1';
const OTHER_CLIENT_ADDRESS = '198.51.100.2';

const context = useTestServer({ config: { trustedProxies: [PROXY_ADDRESS] } });

async function countStatusCodes(requestCount, sendAttempt) {
  const counts = {};
  for (const { statusCode } of await Promise.all(Array.from({ length: requestCount }, () => sendAttempt()))) {
    counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  }
  return counts;
}

function redeemUnknownCode({ remoteAddress = CLIENT_ADDRESS, forwardedFor = CLIENT_ADDRESS } = {}) {
  return sendRequest(context, 'POST /invites/redeem', {
    body: { code: 'UNKNOWN2' },
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

function signIn(email, password) {
  return sendRequest(context, 'POST /auth/signin', { body: { email, password } });
}

function requestReset(email) {
  return sendRequest(context, 'POST /auth/password-reset', { body: { email } });
}

it('lets 40 members behind one address sign up together after two typos each', async () => {
  const counts = await countStatusCodes(40, async () => {
    const { code } = await createTestInvite(context, await createTestMember(context));
    await redeemUnknownCode();
    await redeemUnknownCode();
    await sendRequest(context, 'POST /invites/redeem', { body: { code }, remoteAddress: CLIENT_ADDRESS });
    const body = { code, email: createTestEmail(), password: TEST_PASSWORD };
    return sendRequest(context, 'POST /auth/signup', { body, remoteAddress: CLIENT_ADDRESS });
  });

  expect(counts).toEqual({ 201: 40 });
});

it('allows an address 150 wrong invite codes, even when they are concurrent', async () => {
  expect(await countStatusCodes(152, redeemUnknownCode)).toEqual({ 404: 150, 429: 2 });
});

it('limits the clients of a trusted proxy separately', async () => {
  await countStatusCodes(150, () => redeemUnknownCode({ remoteAddress: PROXY_ADDRESS }));

  const response = await redeemUnknownCode({ remoteAddress: PROXY_ADDRESS, forwardedFor: OTHER_CLIENT_ADDRESS });

  expect(response.statusCode).toBe(404);
});

it('ignores X-Forwarded-For from any other address', async () => {
  await countStatusCodes(150, redeemUnknownCode);

  const response = await redeemUnknownCode({ forwardedFor: OTHER_CLIENT_ADDRESS });

  expect(response.statusCode).toBe(429);
});

it('limits the addresses of one IPv6 network together', async () => {
  await countStatusCodes(150, () => redeemUnknownCode({ remoteAddress: '2001:db8::1' }));

  const response = await redeemUnknownCode({ remoteAddress: '2001:db8::2' });

  expect(response.statusCode).toBe(429);
});

it('refuses the correct password after 10 wrong ones, and says when to retry', async () => {
  const { email, password } = await createSignedInMember(context);

  await countStatusCodes(10, () => signIn(email, 'wrong'));

  expect(await signIn(email, password)).toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    body: { code: 'rateLimited' },
  });
});

it('counts wrong passwords that are tried with a reissued code', async () => {
  const { email, member } = await createSignedInMember(context);
  const body = { email, password: 'wrong-password', code: (await createTestInvite(context, member)).code };

  const counts = await countStatusCodes(11, () => sendRequest(context, 'POST /auth/signup', { body }));

  expect(counts).toEqual({ 409: 10, 429: 1 });
});

it('does not count successful sign-ins', async () => {
  const { email, password } = await createSignedInMember(context);

  await countStatusCodes(10, () => signIn(email, password));

  expect(await signIn(email, password)).toMatchObject({ statusCode: 200 });
});

it('allows 5 mails to one email address', async () => {
  expect(await countStatusCodes(6, () => requestReset('alex@example.org'))).toEqual({ 202: 5, 429: 1 });
});

it('allows one client to request 100 mails', async () => {
  expect(await countStatusCodes(101, () => requestReset(createTestEmail()))).toEqual({ 202: 100, 429: 1 });
});
