import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { hasValidChecksum, syncPageSchema } from '@fitness/api-contract';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { TEST_PASSWORD } from '../../test/support/factories';
import { sendRequest } from '../../test/support/requests';
import { createAsciiTestDatabase, createEmptyTestDatabase } from '../../test/support/testDatabase';
import { startTestServer } from '../../test/support/testServer';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './migrate';
import journal from './migrations/meta/_journal.json';

// A fixture holds the rows of a released version, and is named after that version's last migration.
const FIXTURE_DIRECTORY = join(import.meta.dirname, '../../test/migrationFixtures');
const FIXTURE_TAGS = readdirSync(FIXTURE_DIRECTORY).map((fileName) => basename(fileName, '.sql'));

async function startServerOnEmptyDatabase() {
  const context = await startTestServer({ testDatabase: await createEmptyTestDatabase() });
  onTestFinished(context.close);
  return context;
}

async function migrateToTag(database, lastTag) {
  const migrationsFolder = mkdtempSync(join(tmpdir(), 'fitness-migrations-'));
  onTestFinished(() => rmSync(migrationsFolder, { recursive: true }));
  const entries = journal.entries.filter(({ tag }) => tag <= lastTag);
  cpSync(MIGRATIONS_DIRECTORY, migrationsFolder, { recursive: true });
  writeFileSync(join(migrationsFolder, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder });
}

it('applies each migration once when three replicas start together', async () => {
  const { database } = await startServerOnEmptyDatabase();

  await Promise.all([migrateDatabase(database), migrateDatabase(database), migrateDatabase(database)]);

  const { rowCount } = await database.$client.query('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
});

it('refuses a database whose encoding is not UTF8', async () => {
  const { database, close } = await startTestServer({ testDatabase: await createAsciiTestDatabase() });
  onTestFinished(close);

  await expect(migrateDatabase(database)).rejects.toThrow('DATABASE_URL must name a UTF8 database, received SQL_ASCII');
});

it.each(FIXTURE_TAGS)('lets a member of a database at %s sign in and download their history', async (tag) => {
  const context = await startServerOnEmptyDatabase();
  await migrateToTag(context.database, tag);
  await context.database.$client.query(readFileSync(join(FIXTURE_DIRECTORY, `${tag}.sql`), 'utf8'));

  await migrateDatabase(context.database);

  const signIn = await sendRequest(context, 'POST /auth/signin', {
    body: { email: 'alex@example.org', password: TEST_PASSWORD },
  });
  const { body } = await sendRequest(context, 'GET /sync', {
    headers: { authorization: `Bearer ${signIn.body.token}` },
  });
  const { programs, sessions, assessments } = syncPageSchema.assert(body);
  expect(programs[0].items[0].exerciseId).toBe('squat');
  expect(sessions[0].results[0].exerciseId).toBe('squat');
  expect(assessments[0]).toSatisfy(hasValidChecksum);
});
