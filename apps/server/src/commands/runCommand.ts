import { existsSync } from 'node:fs';
import { closeDatabase, openDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { isDatabaseUnavailable } from '../database/postgresErrors';
import { describeError } from '../logging/describeError';
import { parseSettings, type Settings } from '../settings';

/** Opens and migrates the database of the server's settings, and closes it after `operation`. */
export async function runWithDatabase(
  operation: (database: Database, settings: Settings) => Promise<void>,
): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = parseSettings(process.env);
  const database = openDatabase(settings.DATABASE_URL);
  try {
    await migrateDatabase(database);
    await operation(database, settings);
  } catch (error) {
    if (!isDatabaseUnavailable(error)) throw error;
    throw new Error(`Cannot open the database at DATABASE_URL (${describeError(error).message})`, { cause: error });
  } finally {
    await closeDatabase(database);
  }
}

/** Reports a failure of `command` as its message and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
