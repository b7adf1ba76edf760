import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
// With the system's default, a query that awaits a failed host holds its connection for two hours.
const KEEP_ALIVE_DELAY_MS = 10_000;

export type Database = NodePgDatabase & { $client: Pool };

/** The database or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

// An `error` event without a listener ends the process. The pool discards the connection by itself, and a query
// that was using it rejects with its own error.
function ignoreConnectionError(): void {}

export function openDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Replaces `database.transaction`, which does not release its connection when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(callback);
  } finally {
    client.release();
  }
}

/** Returns a getter that calls `prepare` once per database, so that a frequent query's SQL is built only once. */
export function definePreparedQuery<Query>(prepare: (database: Database) => Query): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepare(database);
    queries.set(database, query);
    return query;
  };
}
