import { sql } from 'drizzle-orm';
import type { Database } from '../services/storage';
import generatedMigrations from './generated/migrations.json';

/**
 * Applies the missing `migrations` (one list of statements each) in one transaction. `user_version` counts the applied
 * ones. drizzle's own migrators each require one specific driver, and the Expo one is asynchronous.
 */
export function migrateDatabase(database: Database, migrations: string[][] = generatedMigrations): void {
  database.transaction(
    (transaction) => {
      const appliedCount = transaction.values<[number]>(sql`pragma user_version`)[0]?.[0] ?? 0;
      if (appliedCount === migrations.length) return;
      if (appliedCount > migrations.length) {
        throw new Error(`user_version is ${appliedCount}, but only ${migrations.length} migrations exist`);
      }
      for (const statement of migrations.slice(appliedCount).flat()) transaction.run(sql.raw(statement));
      transaction.run(sql.raw(`pragma user_version = ${migrations.length}`));
    },
    // Taking the write lock also fails when a damaged header marks the file read-only.
    { behavior: 'immediate' },
  );
}
