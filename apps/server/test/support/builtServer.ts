import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export interface BuiltServer {
  url: string;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
}

async function readListeningUrl(log: Readable): Promise<string> {
  for await (const line of createInterface(log)) {
    const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The server exited before it listened');
}

/** Starts the production build with its default settings, request logging included. */
export async function startBuiltServer(databaseUrl: string): Promise<BuiltServer> {
  const serverProcess = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'http://localhost',
      // No caller makes a request that sends mail.
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'no-reply@example.org',
    },
  });
  const exit = once(serverProcess, 'exit');
  const url = await readListeningUrl(serverProcess.stdout);
  serverProcess.stdout.resume();

  return {
    url,
    async stop() {
      serverProcess.kill('SIGTERM');
      await exit;
      return serverProcess.exitCode;
    },
  };
}
