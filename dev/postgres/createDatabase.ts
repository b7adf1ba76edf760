import { escapeIdentifier } from 'pg';
import { hasDatabase, withMaintenanceClient } from './maintenanceClient';

export function createDatabaseIfMissing(databaseName: string): Promise<void> {
  return withMaintenanceClient(async (client) => {
    if (await hasDatabase(client, databaseName)) return;
    await client.query(`create database ${escapeIdentifier(databaseName)}`);
  });
}
