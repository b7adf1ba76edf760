import { createServer } from './createServer';
import { migrateDatabase } from './database/migrate';
import { isDatabaseUnavailable } from './database/postgresErrors';
import { describeError } from './logging/describeError';
import { createDependencies, startService } from './service';
import { parseSettings, SettingsError } from './settings';

function describeStartupError(error: unknown): unknown {
  if (error instanceof SettingsError) return error.message;
  if (isDatabaseUnavailable(error)) return `Cannot open the database at DATABASE_URL (${describeError(error).message})`;
  return error;
}

try {
  const settings = parseSettings(process.env);
  const dependencies = createDependencies(settings);
  await migrateDatabase(dependencies.database);
  await startService(createServer(dependencies), dependencies, settings);
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
