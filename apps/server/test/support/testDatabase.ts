import { createHash, randomUUID } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Client } from 'pg';
import { createDatabase } from '../../../../dev/postgres/createDatabase';
import { getDatabaseUrl } from '../../../../dev/postgres/databaseUrl';
import { hasDatabase, withMaintenanceClient } from '../../../../dev/postgres/maintenanceClient';
import { closeDatabase, openDatabase } from '../../src/database/database';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/database/migrate';

const TEMPLATE_PREFIX = 'fitness_template_';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getTemplateName(): string {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  return TEMPLATE_PREFIX + createHash('sha256').update(JSON.stringify(migrations)).digest('hex').slice(0, 16);
}

async function replaceTemplate(client: Client, templateName: string): Promise<void> {
  const { rows: outdatedTemplates } = await client.query(
    'select datname from pg_database where starts_with(datname, $1) and pg_get_userbyid(datdba) = current_user',
    [TEMPLATE_PREFIX],
  );
  for (const { datname } of outdatedTemplates) await client.query(`drop database ${datname}`);

  // The template gets its name last, so that an interrupted run leaves no half-migrated template.
  const draftName = `${TEMPLATE_PREFIX}draft`;
  await createDatabase(client, draftName);
  const draft = openDatabase(getDatabaseUrl(draftName));
  await migrateDatabase(draft).finally(() => closeDatabase(draft));
  await client.query(`alter database ${draftName} rename to ${templateName}`);
}

/** Ends this role's connections to the database, and waits until they have closed. */
export async function terminateConnections(databaseName: string): Promise<void> {
  await withMaintenanceClient((client) =>
    client.query(
      'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    ),
  );
}

function describeNewDatabase(): TestDatabase {
  const name = `fitness_test_${randomUUID().replaceAll('-', '')}`;
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      // DROP DATABASE WITH (FORCE) is refused while autovacuum is connected, unless the role is a superuser.
      await terminateConnections(name);
      await withMaintenanceClient((client) => client.query(`drop database ${name}`));
    },
  };
}

export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const testDatabase = describeNewDatabase();
  await withMaintenanceClient((client) => createDatabase(client, testDatabase.name));
  return testDatabase;
}

export async function createAsciiTestDatabase(): Promise<TestDatabase> {
  const testDatabase = describeNewDatabase();
  await withMaintenanceClient((client) =>
    client.query(`create database ${testDatabase.name} encoding 'SQL_ASCII' locale 'C' template template0`),
  );
  return testDatabase;
}

/** Clones a migrated template, which the first caller after a change to the migrations builds. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const testDatabase = describeNewDatabase();
  await withMaintenanceClient(async (client) => {
    // Serialises concurrent test processes until this connection closes.
    await client.query("select pg_advisory_lock(hashtext('createTestDatabase'))");
    const templateName = getTemplateName();
    if (!(await hasDatabase(client, templateName))) await replaceTemplate(client, templateName);
    await client.query(`create database ${testDatabase.name} template ${templateName}`);
  });
  return testDatabase;
}
