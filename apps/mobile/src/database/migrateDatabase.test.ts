import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { launchApp } from '../../test/data/launchSeededApp';
import { createTestServices } from '../../test/fakes/testServices';
import { migrateDatabase } from './migrateDatabase';

const RELEASES_DIRECTORY = join(__dirname, '../../test/data/releases');
const FIRST_MIGRATION = ['create table numbers (value integer)', 'insert into numbers values (1)'];

async function openEmptyDatabase() {
  return (await createTestServices()).databaseFile.openDatabase();
}

it('applies only the missing migrations', async () => {
  const database = await openEmptyDatabase();
  migrateDatabase(database, [FIRST_MIGRATION]);

  migrateDatabase(database, [FIRST_MIGRATION, ['insert into numbers values (2)']]);

  expect(database.values(sql`select value from numbers`)).toEqual([[1], [2]]);
});

it('changes nothing when a migration fails midway', async () => {
  const database = await openEmptyDatabase();
  migrateDatabase(database, [FIRST_MIGRATION]);

  expect(() => migrateDatabase(database, [FIRST_MIGRATION, ['delete from numbers', 'invalid statement']])).toThrow();

  expect(database.values(sql`select value from numbers`)).toEqual([[1]]);
});

it('refuses the database of a newer app version', async () => {
  const database = await openEmptyDatabase();
  migrateDatabase(database, [FIRST_MIGRATION]);

  expect(() => migrateDatabase(database, [])).toThrow('user_version is 1, but only 0 migrations exist');
});

describe.each(readdirSync(RELEASES_DIRECTORY))('after an update from version %s', (version) => {
  const EXPECTED_OUTBOX_ITEMS = [{ recordId: 'pendingAssessment' }, { recordId: 'pendingSession' }];

  async function createSignedInServices() {
    const services = await createTestServices();
    await services.tokenStore.saveCredentials({ userId: 'account1', token: 'token1', refreshToken: 'refreshToken1' });
    return services;
  }

  it('keeps the history and the pending records in the database', async () => {
    const services = await createSignedInServices();
    services.databaseFile.writeBytes(readFileSync(join(RELEASES_DIRECTORY, version, 'database.sqlite')));

    const { member } = await launchApp(services);

    expect(member.getStreak()).toBe(2);
    expect(member.getSyncLog().outboxItems).toMatchObject(EXPECTED_OUTBOX_ITEMS);
  });

  it('can rebuild from the journal', async () => {
    const services = await createSignedInServices();
    const journalDirectory = join(RELEASES_DIRECTORY, version, 'journal');
    for (const fileName of readdirSync(journalDirectory).sort()) {
      services.journalFiles.writeFile(fileName, readFileSync(join(journalDirectory, fileName), 'utf8'));
    }

    const { member } = await launchApp(services);

    expect(member.getSyncLog().outboxItems).toMatchObject(EXPECTED_OUTBOX_ITEMS);
  });
});
