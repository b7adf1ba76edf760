import { escapeIdentifier, type Client } from 'pg';
import { hasDatabase, withMaintenanceClient } from './maintenanceClient';

/** Names the encoding, because a cluster that was installed without a locale defaults to SQL_ASCII. */
export async function createDatabase(client: Client, databaseName: string): Promise<void> {
  await client.query(`create database ${escapeIdentifier(databaseName)} encoding 'UTF8' template template0`);
}

export function createDatabaseIfMissing(databaseName: string): Promise<void> {
  return withMaintenanceClient(async (client) => {
    if (!(await hasDatabase(client, databaseName))) await createDatabase(client, databaseName);
  });
}
