import { once } from 'node:events';
import { connect, createServer as createTcpServer } from 'node:net';
import { pipeline } from 'node:stream';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { withMaintenanceClient } from '../../../dev/postgres/maintenanceClient';
import { startMailSink } from '../../../dev/server/mailSink';
import { runTransaction } from '../src/database/database';
import { isDatabaseUnavailable } from '../src/database/postgresErrors';
import { incrementRevision } from '../src/history/revisions';
import { startJobRunner } from '../src/jobs/jobRunner';
import { enqueueMail } from '../src/mail/mailJob';
import { createSmtpMailer } from '../src/mail/smtpMailer';
import { createSignedInMember } from './support/factories';
import { sendRequest } from './support/requests';
import { createSampleAssessment, createSampleSession } from './support/sampleRecords';
import { terminateConnections } from './support/testDatabase';
import { useTestServer } from './support/useTestServer';

const WAIT_OPTIONS = { timeout: 25_000 };

const receivedMail = [];
const mailSink = await startMailSink((mail) => receivedMail.push(mail));

let isSmtpUp = true;
const smtpProxy = createTcpServer((socket) => {
  if (isSmtpUp) pipeline(socket, connect(mailSink.port, '127.0.0.1'), socket, () => socket.destroy());
  else socket.resetAndDestroy();
}).listen(0, '127.0.0.1');
await once(smtpProxy, 'listening');

const context = useTestServer({
  mailer: createSmtpMailer(`smtp://127.0.0.1:${smtpProxy.address().port}`, 'no-reply@example.org'),
  config: { logLevel: 'silent' },
});

afterAll(async () => {
  smtpProxy.close();
  await mailSink.close();
});

function listMailTo(email) {
  return receivedMail.filter(({ to }) => to === email);
}

function requestReset(email) {
  return sendRequest(context, 'POST /auth/password-reset', { body: { email } });
}

describe('a PostgreSQL outage', () => {
  function setConnectionsAllowed(isAllowed) {
    return withMaintenanceClient((client) =>
      client.query(`alter database ${context.databaseName} allow_connections ${isAllowed}`),
    );
  }

  async function startOutage() {
    await setConnectionsAllowed(false);
    await terminateConnections(context.databaseName);
  }

  function endOutage() {
    return setConnectionsAllowed(true);
  }

  async function countBlockedQueries() {
    const { rowCount } = await context.database.execute(
      sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  afterEach(endOutage);

  it.each([
    { route: 'POST /sessions', body: createSampleSession() },
    { route: 'POST /auth/signin', body: { email: 'alex@example.org', password: 'password' } },
    { route: 'POST /auth/refresh', body: { refreshToken: 'token' } },
    { route: 'GET /sync' },
    { route: 'GET /ready' },
  ])('makes $route answer 503', async ({ route, body }) => {
    const { headers } = await createSignedInMember(context);

    await startOutage();

    expect(await sendRequest(context, route, { headers, body })).toMatchObject({
      statusCode: 503,
      body: { code: 'serviceUnavailable' },
    });
  });

  it('leaves GET /health answering 200', async () => {
    await startOutage();

    expect(await sendRequest(context, 'GET /health')).toMatchObject({ statusCode: 200 });
  });

  it('makes a request that is in the middle of a transaction answer 503', async () => {
    const { headers, member } = await createSignedInMember(context);

    // The lock on the member's row holds the request inside its own transaction.
    const response = await runTransaction(context.database, async (transaction) => {
      await incrementRevision(transaction, member.id);
      const pendingResponse = sendRequest(context, 'POST /assessments', { headers, body: createSampleAssessment() });
      await vi.waitUntil(countBlockedQueries, WAIT_OPTIONS);
      await transaction.execute(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return pendingResponse;
    });

    expect(response).toMatchObject({ statusCode: 503 });
  });

  it('leaks no connection when BEGIN fails', async () => {
    const pool = context.database.$client;
    pool.once('acquire', (client) => client.connection.stream.destroy());

    await expect(runTransaction(context.database, async () => {})).rejects.toSatisfy(isDatabaseUnavailable);

    expect(pool.totalCount - pool.idleCount).toBe(0);
  });

  it('ends without a restart of the server', async () => {
    const { headers } = await createSignedInMember(context);
    const request = { headers, body: createSampleSession() };
    await startOutage();
    await sendRequest(context, 'POST /sessions', request);

    await endOutage();

    expect(await sendRequest(context, 'POST /sessions', request)).toMatchObject({ statusCode: 201 });
  });

  it('only delays the job that it interrupts', async () => {
    const log = { error: vi.fn(), warn: vi.fn(), debug: vi.fn(), trace: vi.fn() };
    const sendMail = vi.fn(context.mailer.sendMail).mockImplementationOnce(startOutage);
    await enqueueMail(context.database, { to: 'interrupted@example.org', subject: 'Subject', text: 'Text' });
    const jobRunner = startJobRunner({ ...context, mailer: { sendMail } }, log);
    onTestFinished(() => jobRunner.stop());
    await vi.waitFor(
      () => expect(log.error).toHaveBeenCalledWith(expect.stringContaining('Failed to complete')),
      WAIT_OPTIONS,
    );

    await endOutage();

    await expect.poll(() => listMailTo('interrupted@example.org'), WAIT_OPTIONS).toHaveLength(1);
  });
});

describe('an SMTP outage', () => {
  async function requestResetDuringOutage(email) {
    isSmtpUp = false;
    await requestReset(email);
    await context.deliverMail();
    await context.deliverMail();
    isSmtpUp = true;
  }

  it('delays a mail, which then arrives once', async () => {
    const { email } = await createSignedInMember(context);
    await requestResetDuringOutage(email);
    expect(listMailTo(email)).toEqual([]);

    await context.deliverMail();
    await context.deliverMail();

    expect(listMailTo(email)).toMatchObject([{ subject: 'Your password reset code' }]);
  });

  it('does not shorten the lifetime of the emailed code', async () => {
    const { email } = await createSignedInMember(context);
    await requestResetDuringOutage(email);
    context.clock.advanceBy(3_600_000);

    await context.deliverMail();

    const body = { email, code: listMailTo(email)[0].text.match(/\d{6}/)[0], password: 'a-new-password' };
    expect(await sendRequest(context, 'POST /auth/password-reset/confirm', { body })).toMatchObject({
      statusCode: 200,
    });
  });
});
