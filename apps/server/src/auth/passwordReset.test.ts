import { expect, it } from 'vitest';
import { createSignedInMember } from '../../test/support/factories';
import { sendRequest } from '../../test/support/requests';
import { useTestServer } from '../../test/support/useTestServer';
import { MS_PER_MINUTE } from '../clock';
import { emailedCodes } from '../database/schema';

const NEW_PASSWORD = 'a-new-password';

const context = useTestServer();

function requestReset(email) {
  return sendRequest(context, 'POST /auth/password-reset', { body: { email } });
}

async function requestCode(email) {
  await requestReset(email);
  return context.readEmailedCode(email);
}

function confirmReset(email, code, password = NEW_PASSWORD) {
  return sendRequest(context, 'POST /auth/password-reset/confirm', { body: { email, code, password } });
}

async function submitWrongCodes(email, correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt++) await confirmReset(email, wrongCode);
}

function signIn(email, password) {
  return sendRequest(context, 'POST /auth/signin', { body: { email, password } });
}

it('replaces the password, given the emailed code', async () => {
  const { email, password: oldPassword } = await createSignedInMember(context);

  await confirmReset(email, await requestCode(email));

  expect(await signIn(email, NEW_PASSWORD)).toMatchObject({ statusCode: 200 });
  expect(await signIn(email, oldPassword)).toMatchObject({ statusCode: 401 });
});

it('accepts an accented password in either Unicode form', async () => {
  const { email } = await createSignedInMember(context);

  await confirmReset(email, await requestCode(email), 'contrase\u00f1a-nueva');

  expect(await signIn(email, 'contrasen\u0303a-nueva')).toMatchObject({ statusCode: 200 });
});

it('ends every sign-in', async () => {
  const { email, headers } = await createSignedInMember(context);

  await confirmReset(email, await requestCode(email));

  expect(await sendRequest(context, 'GET /me', { headers })).toMatchObject({ statusCode: 401 });
});

it('lets a member who reached the sign-in limit sign in at once', async () => {
  const { email } = await createSignedInMember(context);
  await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'wrong')));

  await confirmReset(email, await requestCode(email));

  expect(await signIn(email, NEW_PASSWORD)).toMatchObject({ statusCode: 200 });
});

it('answers an unknown address as it answers a known one, and sends it no mail', async () => {
  const { email } = await createSignedInMember(context);
  const { statusCode, body } = await requestReset(email);

  expect(await requestReset('nobody@example.org')).toMatchObject({ statusCode, body });
  expect((await context.deliverMail()).map(({ to }) => to)).not.toContain('nobody@example.org');
});

it('stores the code as an Argon2id hash', async () => {
  const { email } = await createSignedInMember(context);

  await requestCode(email);

  const rows = await context.database.select().from(emailedCodes);
  expect(rows.find((row) => row.email === email).codeHash).toMatch(/^\$argon2id\$/);
});

it('accepts a code only once', async () => {
  const { email } = await createSignedInMember(context);
  const code = await requestCode(email);

  const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
});

it('refuses a code once a newer one has been sent', async () => {
  const { email } = await createSignedInMember(context);
  const oldCode = await requestCode(email);

  await requestCode(email);

  expect(await confirmReset(email, oldCode)).toMatchObject({ statusCode: 400, body: { code: 'invalidEmailedCode' } });
});

it.each([
  { minuteCount: 14, statusCode: 200 },
  { minuteCount: 15, statusCode: 400 },
])('answers $statusCode to a code that is $minuteCount minutes old', async ({ minuteCount, statusCode }) => {
  const { email } = await createSignedInMember(context);
  const code = await requestCode(email);

  context.clock.advanceBy(minuteCount * MS_PER_MINUTE);

  expect(await confirmReset(email, code)).toMatchObject({ statusCode });
});

it.each([
  { attemptCount: 4, statusCode: 200 },
  { attemptCount: 5, statusCode: 400 },
])('answers $statusCode to the correct code after $attemptCount wrong ones', async ({ attemptCount, statusCode }) => {
  const { email } = await createSignedInMember(context);
  const code = await requestCode(email);

  await submitWrongCodes(email, code, attemptCount);

  expect(await confirmReset(email, code)).toMatchObject({ statusCode });
});

it('refuses even a new code after 20 wrong ones in a day', async () => {
  const { email } = await createSignedInMember(context);

  await submitWrongCodes(email, await requestCode(email), 20);

  expect(await confirmReset(email, await requestCode(email))).toMatchObject({ statusCode: 429 });
});
