import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { SettingsError } from '../settings';
import type { Database } from './database';
import { getOnlyRow } from './rows';

/** The build copies this directory next to the bundle. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** The roster search calls PostgreSQL's `normalize`, which fails in any other encoding. */
async function assertUtf8Encoding(database: Database): Promise<void> {
  const { rows } = await database.$client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = getOnlyRow(rows).server_encoding;
  if (encoding !== 'UTF8') throw new SettingsError(`DATABASE_URL must name a UTF8 database, received ${encoding}`);
}

/** Applies the pending migrations. An advisory lock serialises replicas that start at the same time. */
export async function migrateDatabase(database: Database): Promise<void> {
  await assertUtf8Encoding(database);
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrateDatabase'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue({ pgPool: database.$client });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
