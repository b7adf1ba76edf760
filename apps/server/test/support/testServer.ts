import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { createServer } from '../../src/createServer';
import { closeDatabase, openDatabase } from '../../src/database/database';
import { rateLimits } from '../../src/database/schema';
import type { Dependencies, ServerConfig } from '../../src/dependencies';
import type { Server } from '../../src/http/server';
import { createRunnerOptions } from '../../src/jobs/jobRunner';
import type { Mail, Mailer } from '../../src/mail/mailer';
import { createTestClock, type TestClock } from './testClock';
import { createTestDatabase, type TestDatabase } from './testDatabase';

const POOL_SIZE = 5;

const DEFAULT_CONFIG: ServerConfig = {
  publicUrl: 'http://localhost',
  trustedProxies: [],
  consoleDirectory: fileURLToPath(new URL('../../../console/dist', import.meta.url)),
  logLevel: 'error',
  logStream: process.stdout,
};

export interface TestServerOptions {
  epochMs?: number;
  config?: Partial<ServerConfig>;
  /** Replaces the clone of the template. `close` drops it. */
  testDatabase?: TestDatabase;
  /** Replaces the mailer that captures mail. */
  mailer?: Mailer;
  /** Runs before the server is ready, so it can add plugins and hooks. */
  configure?(server: Server): void;
}

export interface TestServer extends Dependencies {
  server: Server;
  clock: TestClock;
  databaseName: string;
  databaseUrl: string;
  /** Listens on a free loopback port and returns the base URL. */
  listen(): Promise<string>;
  /** Runs every queued job, also those that await a retry, and returns all the mail captured so far. */
  deliverMail(): Promise<Mail[]>;
  /** Delivers mail and returns the code in the last mail to `email`. */
  readEmailedCode(email: string): Promise<string>;
  resetRateLimits(): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real server on a database of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = options.testDatabase ?? (await createTestDatabase());
  const database = openDatabase(testDatabase.url, POOL_SIZE);
  const capturedMail: Mail[] = [];
  const dependencies = {
    database,
    mailer: options.mailer ?? { sendMail: async (mail: Mail) => void capturedMail.push(mail) },
    clock: createTestClock(options.epochMs),
    config: { ...DEFAULT_CONFIG, ...options.config },
  };
  const server = createServer(dependencies);

  async function deliverMail(): Promise<Mail[]> {
    await database.execute(
      sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
    );
    await runOnce(createRunnerOptions(dependencies, server.log));
    return [...capturedMail];
  }

  async function readEmailedCode(email: string): Promise<string> {
    const mail = (await deliverMail()).findLast(({ to }) => to === email);
    const code = mail?.text.match(/^\d{6}$/m)?.[0];
    if (!code) throw new Error(`No mail with a code was sent to ${email}`);
    return code;
  }

  async function close(): Promise<void> {
    await server.close();
    await closeDatabase(database);
    await testDatabase.drop();
  }

  try {
    options.configure?.(server);
    await server.ready();
  } catch (error) {
    await testDatabase.drop();
    throw error;
  }

  return {
    ...dependencies,
    server,
    databaseName: testDatabase.name,
    databaseUrl: testDatabase.url,
    listen: () => server.listen({ host: '127.0.0.1', port: 0 }),
    deliverMail,
    readEmailedCode,
    resetRateLimits: async () => void (await database.delete(rateLimits)),
    close,
  };
}
