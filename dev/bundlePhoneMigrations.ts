// Converts the phone's SQL migrations to JSON, which Metro, Jest and Vitest all import without a plugin.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const databaseDirectory = join(import.meta.dirname, '../apps/mobile/src/database');
const outputDirectory = join(databaseDirectory, 'generated');

const migrations = readMigrationFiles({ migrationsFolder: join(databaseDirectory, 'migrations') });
const statementsByMigration = migrations.map(({ sql }) => sql.map((statement) => statement.trim()));

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(join(outputDirectory, 'migrations.json'), `${JSON.stringify(statementsByMigration, null, 2)}\n`);
