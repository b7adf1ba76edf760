import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createSignedInMember,
  createTestEmail,
  createTestInvite,
  createTestMember,
  TEST_PASSWORD,
} from '../test/support/factories';
import { sendRequest } from '../test/support/requests';
import { createSamplePainReport } from '../test/support/sampleRecords';
import { useTestServer } from '../test/support/useTestServer';

const rootDirectory = mkdtempSync(join(tmpdir(), 'fitness-console-'));
const consoleDirectory = join(rootDirectory, 'dist');
mkdirSync(join(consoleDirectory, 'assets'), { recursive: true });
writeFileSync(join(consoleDirectory, 'index.html'), '<title>Console</title>');
writeFileSync(join(consoleDirectory, 'assets/index-abc123.js'), 'export {};');
writeFileSync(join(rootDirectory, 'private.txt'), 'Private');

let logText = '';
const context = useTestServer({
  config: { consoleDirectory, logLevel: 'trace', logStream: { write: (line) => (logText += line) } },
});

beforeEach(() => {
  logText = '';
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

describe('responses', () => {
  it.each(['/health', '/me', '/unknown'])('to %s have security headers and are not cached', async (url) => {
    const { headers } = await context.server.inject(url);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

  it('allow no other origin', async () => {
    const { headers } = await sendRequest(context, 'GET /health', { headers: { origin: 'https://example.org' } });

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('have the usual error body when the headers are too large', async () => {
    const response = await fetch(`${await context.listen()}/health`, { headers: { 'x-padding': 'a'.repeat(20_000) } });

    expect(await response.json()).toEqual({ code: 'invalidRequest', message: 'The request is not valid.' });
  });
});

describe('the built console', () => {
  it.each(['/console/', '/console/members/42', '/console/set-password?email=a@example.org'])(
    'is served at %s',
    async (url) => {
      expect(await context.server.inject(url)).toMatchObject({ statusCode: 200, body: '<title>Console</title>' });
    },
  );

  it.each(['/', '/console'])('is where %s redirects', async (url) => {
    expect((await context.server.inject(url)).headers.location).toBe('/console/');
  });

  it('may run only its own scripts, and sends no referrer', async () => {
    const { headers } = await context.server.inject('/console/');

    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'referrer-policy': 'no-referrer',
    });
  });

  it('has assets that a browser may cache', async () => {
    const { headers } = await context.server.inject('/console/assets/index-abc123.js');

    expect(headers['cache-control']).toContain('immutable');
  });

  it.each(['assets/missing.js', '..%2Fprivate.txt', 'assets/..%2F..%2Fprivate.txt', 'a%00.js', 'assets/'])(
    'refuses %s',
    async (path) => {
      const { statusCode } = await context.server.inject(`/console/${path}`);

      expect(statusCode).toBeOneOf([400, 403, 404]);
    },
  );
});

describe('the log', () => {
  it('has the route and status of a request, and not its query', async () => {
    await sendRequest(context, 'GET /sessions?search=Alex');

    expect(logText).toContain('"req":{"method":"GET","url":"/sessions"},"res":{"statusCode":401}');
    expect(logText).not.toContain('Alex');
  });

  it('has no email address, password, token or code', async () => {
    const email = createTestEmail();
    const { code } = await createTestInvite(context, await createTestMember(context));
    const { body } = await sendRequest(context, 'POST /auth/signup', {
      body: { email, password: TEST_PASSWORD, code },
    });
    await sendRequest(context, 'GET /me', { headers: { authorization: `Bearer ${body.token}` } });
    await sendRequest(context, 'POST /auth/password-reset', { body: { email } });
    const emailedCode = await context.readEmailedCode(email);

    expect(logText).toContain('/auth/signup');
    for (const secret of [email, TEST_PASSWORD, code, body.token, body.refreshToken])
      expect(logText).not.toContain(secret);
    expect(logText).not.toMatch(new RegExp(`\\b${emailedCode}\\b`));
  });

  it("has a failed query's SQLSTATE and none of its health data", async () => {
    const { headers } = await createSignedInMember(context);
    await context.database.execute(sql`alter table pain_reports add check (score < 10)`);

    const body = createSamplePainReport({ bodyArea: 'lowBack', score: 10 });
    const response = await sendRequest(context, 'POST /pain-reports', { headers, body });

    expect(response.body).toEqual({ code: 'internalError', message: 'Something went wrong on the server.' });
    expect(logText).toContain('DatabaseError 23514');
    expect(logText).not.toContain('lowBack');
  });
});
