import { beforeEach, expect, it } from 'vitest';
import {
  createSignedInMember,
  createTestEmail,
  createTestInvite,
  createTestMember,
  TEST_PASSWORD,
  type TestAccount,
} from './support/factories';
import { sendRequest } from './support/requests';
import { useTestServer } from './support/useTestServer';

const TOKEN_PAIR = { token: expect.any(String), refreshToken: expect.any(String) };

const context = useTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createSignedInMember(context);
});

/** Sends the same two headers with every request, whether or not it has a body or needs a token. */
function callApi(route, body?) {
  return sendRequest(context, route, { headers: { ...account.headers, 'content-type': 'application/json' }, body });
}

it('signs up with only an email, a password and a code', async () => {
  const { code } = await createTestInvite(context, await createTestMember(context));

  const response = await callApi('POST /auth/signup', { email: createTestEmail(), password: TEST_PASSWORD, code });

  expect(response).toMatchObject({ statusCode: 201, body: TOKEN_PAIR });
});

it('uploads a session together with the fields of its local row', async () => {
  const result = { id: 'r1', sessionId: 's1', exerciseId: 'squat', repsVerified: 8, stageCounts: [] };
  const session = { id: 's1', userId: 'u1', syncState: 'pending', programVersion: 1, endReason: 'userStopped' };

  const response = await callApi('POST /sessions', { ...session, results: [result] });

  expect(response.statusCode).toBe(201);
});

it.each(['GET /assessments/ids', 'DELETE /me'])('calls %s with a JSON content type and no body', async (route) => {
  expect((await callApi(route)).statusCode).toBe(200);
});
