import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { afterEach, expect, it, vi } from 'vitest';
import { getDatabaseUrl } from './databaseUrl';

function runCheck(environment = {}) {
  const scriptPath = fileURLToPath(new URL('checkConnection.ts', import.meta.url));
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath], {
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  });
}

afterEach(() => vi.unstubAllEnvs());

it('passes silently when PostgreSQL is running', () => {
  expect(runCheck()).toMatchObject({ status: 0, stdout: '' });
});

it('fails with what to start or set, and no stack trace, when PostgreSQL is not running', () => {
  const directoryWithoutSocket = encodeURIComponent(import.meta.dirname);

  const { status, stderr } = runCheck({ DATABASE_URL: `postgresql://alex@${directoryWithoutSocket}/fitness` });

  expect(status).toBe(1);
  expect(stderr).toMatch(/Cannot reach PostgreSQL.*\nStart it: .*\nOr set DATABASE_URL.*\n$/);
});

it.each([
  [
    'postgresql://alex:secret@db:5432/fitness?sslmode=require',
    'postgresql://alex:secret@db:5432/other?sslmode=require',
  ],
  ['postgresql://alex@/fitness?host=/tmp', 'postgresql://alex@/other?host=/tmp'],
  ['postgres://localhost', 'postgres://localhost/other'],
])('addresses another database on the server of %s', (databaseUrl, expectedUrl) => {
  vi.stubEnv('DATABASE_URL', databaseUrl);

  expect(getDatabaseUrl('other')).toBe(expectedUrl);
});
