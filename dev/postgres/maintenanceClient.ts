import { Client } from 'pg';
import { getDatabaseUrl } from './databaseUrl';

const CONNECTION_TIMEOUT_MS = 5000;

/** Runs `callback` on a connection to the `postgres` database, from which other databases are created and dropped. */
export async function withMaintenanceClient<Result>(callback: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
  return rowCount === 1;
}
