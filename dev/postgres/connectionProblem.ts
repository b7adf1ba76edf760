import { DatabaseError } from 'pg';
import { withMaintenanceClient } from './maintenanceClient';

const SET_URL_ADVICE = 'Or set DATABASE_URL, such as postgresql://user:password@localhost:5432/firefighter_fitness.';

function describeServer(): string {
  return process.env.DATABASE_URL ? 'PostgreSQL at DATABASE_URL' : 'PostgreSQL on this computer';
}

function describeConnectionError(error: unknown): string[] {
  if (error instanceof DatabaseError) {
    return [
      `${describeServer()} refused the connection: ${error.message}.`,
      'A new server needs a role for you: sudo -u postgres createuser --createdb "$USER"',
    ];
  }
  const { code, message } = error as NodeJS.ErrnoException;
  return [
    `Cannot reach ${describeServer()} (${message || code}).`,
    'Start it: "sudo service postgresql start" on Debian or Ubuntu, "brew services start postgresql" on macOS.',
  ];
}

/** Returns what to start or set, or null when PostgreSQL accepts a connection. */
export async function findConnectionProblem(): Promise<string | null> {
  try {
    await withMaintenanceClient((client) => client.query('select 1'));
    return null;
  } catch (error) {
    return [...describeConnectionError(error), SET_URL_ADVICE].join('\n');
  }
}

export async function exitUnlessPostgresIsReachable(): Promise<void> {
  const problem = await findConnectionProblem();
  if (problem === null) return;
  console.error(problem);
  process.exit(1);
}
