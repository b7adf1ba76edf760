import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { systemClock } from './clock';
import { closeDatabase, openDatabase } from './database/database';
import type { Dependencies } from './dependencies';
import type { Server } from './http/server';
import { startJobRunner } from './jobs/jobRunner';
import { createSmtpMailer } from './mail/smtpMailer';
import type { Settings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const SHUTDOWN_KEEP_ALIVE_MS = 100;

// The same relative path holds from src/ and from dist/.
const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../console/dist', import.meta.url));

export function createDependencies(settings: Settings): Dependencies {
  return {
    database: openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: systemClock,
    config: {
      publicUrl: settings.PUBLIC_URL,
      trustedProxies: settings.TRUSTED_PROXIES,
      consoleDirectory: CONSOLE_DIRECTORY,
      logLevel: settings.LOG_LEVEL,
    },
  };
}

/** Serves requests and runs jobs. On SIGTERM or SIGINT, finishes those in progress and ends the process. */
export async function startService(server: Server, dependencies: Dependencies, settings: Settings): Promise<void> {
  await server.listen({ host: settings.HOST, port: settings.PORT });
  const jobRunner = startJobRunner(dependencies, server.log);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ signal, err }) => {
    if (err) server.log.fatal({ err }, 'Shutting down after an uncaught error');
    else server.log.info({ signal }, 'Shutting down');
    // `close` ends only the idle connections. This ends each of the others soon after its response.
    server.server.keepAliveTimeout = SHUTDOWN_KEEP_ALIVE_MS;
    await Promise.all([server.close(), jobRunner.stop()]);
    await closeDatabase(dependencies.database);
  });
}
