import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createTestEmail } from '../support/factories';
import { useTestServer } from '../support/useTestServer';
import { createClient, createStaffClient } from './support/staffClient';
import { createTestStaff } from './support/staffFactories';

const context = useTestServer({ config: { publicUrl: 'https://fitness.example.org' } });

const NEW_PASSWORD = 'new-sample-password';

function postAuth(path: string, body: object) {
  return createClient(context).post(`/staff/auth/${path}`, body);
}

async function signIn({ email, password }: { email: string; password: string }) {
  await postAuth('signin', { email, password });
  return postAuth('verify', { email, password, code: await context.readEmailedCode(email) });
}

async function setPassword(email: string) {
  await postAuth('password-reset', { email });
  await postAuth('password-reset/confirm', {
    email,
    password: NEW_PASSWORD,
    code: await context.readEmailedCode(email),
  });
}

async function listMailTo(email: string) {
  const mail = await context.deliverMail();
  return mail.filter(({ to }) => to === email);
}

it('ignores a role that a chief adds to their own profile', async () => {
  const chief = await createStaffClient(context, { role: 'chief' });

  await chief.patch('/staff/me', { name: 'Chris Example', title: 'Chief', role: 'clinician' });

  expect(await chief.getJson('/staff/me')).toMatchObject({ name: 'Chris Example', role: 'chief' });
});

describe('sign-in', () => {
  it('sets an HttpOnly, Secure, SameSite cookie after the password and the emailed code', async () => {
    const response = await signIn(await createTestStaff(context));

    expect(response.cookies).toMatchObject([
      { name: 'staff_session', httpOnly: true, secure: true, sameSite: 'Strict' },
    ]);
  });

  it('identifies the staff user by that cookie', async () => {
    const { cookies } = await signIn(await createTestStaff(context, { name: 'Sam Sample' }));

    const currentStaff = await createClient(context, { cookie: `staff_session=${cookies[0].value}` }).getJson(
      '/staff/me',
    );

    expect(currentStaff).toMatchObject({ name: 'Sam Sample', role: 'clinician', today: '2027-01-14' });
  });

  it('sets no cookie for the password alone', async () => {
    const { email, password } = await createTestStaff(context);

    const response = await postAuth('signin', { email, password });

    expect(response).toMatchObject({ statusCode: 204, cookies: [] });
  });

  it('refuses the emailed code with a wrong password', async () => {
    const { email, password } = await createTestStaff(context);
    await postAuth('signin', { email, password });

    const response = await postAuth('verify', {
      email,
      password: 'wrong-password',
      code: await context.readEmailedCode(email),
    });

    expect(response.json().code).toBe('invalidCredentials');
  });

  it('refuses a code that was already used', async () => {
    const { email, password } = await createTestStaff(context);
    await signIn({ email, password });

    const response = await postAuth('verify', { email, password, code: await context.readEmailedCode(email) });

    expect(response.json().code).toBe('invalidEmailedCode');
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await createTestStaff(context);

    const wrongPassword = await postAuth('signin', { email, password: 'wrong-password' });
    const unknownAddress = await postAuth('signin', { email: createTestEmail(), password: 'wrong-password' });

    expect(unknownAddress).toMatchObject({ statusCode: 401, body: wrongPassword.body });
  });

  it('ends at sign-out', async () => {
    const clinician = await createStaffClient(context);

    await clinician.post('/staff/auth/signout');

    expect((await clinician.get('/staff/me')).statusCode).toBe(401);
  });

  it('ends after 12 hours', async () => {
    const clinician = await createStaffClient(context);

    context.clock.advanceBy(12 * 3_600_000);

    expect((await clinician.get('/staff/me')).statusCode).toBe(401);
  });
});

describe('password reset', () => {
  it('ends every sign-in', async () => {
    const clinician = await createStaffClient(context);

    await setPassword(clinician.staff.email);

    expect((await clinician.get('/staff/me')).statusCode).toBe(401);
  });

  it('accepts an unknown address and mails nothing', async () => {
    const email = createTestEmail();

    const response = await postAuth('password-reset', { email });

    expect(response.statusCode).toBe(204);
    expect(await listMailTo(email)).toEqual([]);
  });
});

describe('staff management', () => {
  it('lets an invited chief set a password and sign in', async () => {
    const clinician = await createStaffClient(context);
    const email = createTestEmail();
    await clinician.post('/staff/users', { name: 'Chris Example', email, role: 'chief' });

    await setPassword(email);
    const response = await signIn({ email, password: NEW_PASSWORD });

    expect(response.json()).toMatchObject({ role: 'chief', department: { id: clinician.departmentId } });
  });

  it('mails a name with markup as plain text', async () => {
    const clinician = await createStaffClient(context);
    const email = createTestEmail();

    await clinician.post('/staff/users', { name: "<b>O'Neil</b>", email, role: 'chief' });

    expect(await listMailTo(email)).toEqual([
      { to: email, subject: expect.any(String), text: expect.stringContaining("Hello <b>O'Neil</b>,") },
    ]);
  });

  it('refuses an address that is already on the staff', async () => {
    const clinician = await createStaffClient(context);

    const response = await clinician.post('/staff/users', {
      name: 'Pat',
      email: clinician.staff.email.toUpperCase(),
      role: 'chief',
    });

    expect(response.json().code).toBe('emailTaken');
  });

  it("does not reveal that an address is another department's staff user", async () => {
    const { email } = await createTestStaff(context);
    const clinician = await createStaffClient(context);

    const response = await clinician.post('/staff/users', { name: 'Pat', email, role: 'chief' });

    expect(response.json()).toMatchObject({ email, hasPassword: false });
  });

  it('keeps a staff user in their department when another one invites them', async () => {
    const { email, departmentId } = await createTestStaff(context);
    const otherClinician = await createStaffClient(context);
    await otherClinician.post('/staff/users', { name: 'Pat', email, role: 'chief' });

    await setPassword(email);
    const response = await signIn({ email, password: NEW_PASSWORD });

    expect(response.json().department.id).toBe(departmentId);
  });

  it('signs out a removed staff user', async () => {
    const clinician = await createStaffClient(context);
    const colleague = await createStaffClient(context, { departmentId: clinician.departmentId });

    await clinician.delete(`/staff/users/${colleague.staff.id}`);

    expect((await colleague.get('/staff/me')).statusCode).toBe(401);
  });

  it('refuses to remove the caller', async () => {
    const clinician = await createStaffClient(context);

    const response = await clinician.delete(`/staff/users/${clinician.staff.id}`);

    expect(response.statusCode).toBe(409);
    expect(await clinician.getJson('/staff/users')).toHaveLength(1);
  });

  it('keeps one of two clinicians who remove each other at once', async () => {
    const first = await createStaffClient(context);
    const second = await createStaffClient(context, { departmentId: first.departmentId });

    const responses = await Promise.all([
      first.delete(`/staff/users/${second.staff.id}`),
      second.delete(`/staff/users/${first.staff.id}`),
    ]);

    expect(responses.filter(({ statusCode }) => statusCode === 204)).toHaveLength(1);
  });
});

describe('create-department', () => {
  it('mails the first clinician a link for setting a password', async () => {
    const script = fileURLToPath(new URL('../../src/commands/createDepartment.ts', import.meta.url));
    const options = [
      '--name=Sample Ridge Fire',
      '--time-zone=America/Denver',
      '--clinician-name=Pat Sample',
      '--clinician-email=pat@example.org',
    ];
    const env = {
      ...process.env,
      DATABASE_URL: context.databaseUrl,
      PUBLIC_URL: 'https://fitness.example.org',
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'fitness@example.org',
    };

    await promisify(execFile)(process.execPath, ['--import=tsx', script, ...options], { env });

    const [mail] = await listMailTo('pat@example.org');
    expect(mail.text).toContain('https://fitness.example.org/console/set-password?email=pat%40example.org');
  });
});
