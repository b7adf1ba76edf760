import { DatabaseError } from 'pg';
import { withMaintenanceClient } from './maintenanceClient';

const SET_URL_ADVICE = 'Or set DATABASE_URL, such as postgresql://user:password@localhost:5432/firefighter_fitness.';
const MISSING_PRIVILEGE_MESSAGE =
  'Your PostgreSQL role cannot create databases. Allow it: sudo -u postgres psql -c "alter role $USER createdb"';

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

/** Returns what to start or set, or null when PostgreSQL is ready. */
async function findConnectionProblem(): Promise<string | null> {
  try {
    const { rowCount } = await withMaintenanceClient((client) =>
      client.query('select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)'),
    );
    // DATABASE_URL can name a database that already exists.
    return rowCount === 1 || process.env.DATABASE_URL ? null : MISSING_PRIVILEGE_MESSAGE;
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
