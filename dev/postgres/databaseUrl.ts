import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const DEVELOPMENT_DATABASE_NAME = 'firefighter_fitness';
const SOCKET_DIRECTORY = '/var/run/postgresql';

// The URL class rejects a user without a host, as in postgresql://alex@/fitness?host=/tmp, which pg accepts.
const URL_PARTS = /^(?<server>\w+:\/\/[^/?]*)\/?(?<databaseName>[^?]*)/;

/** Returns DATABASE_URL, or else the local server's address for the current operating-system user. */
export function getDevelopmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // Debian's PostgreSQL refuses TCP connections without a password.
  const host = existsSync(SOCKET_DIRECTORY) ? encodeURIComponent(SOCKET_DIRECTORY) : 'localhost';
  return `postgresql://${encodeURIComponent(userInfo().username)}@${host}/${DEVELOPMENT_DATABASE_NAME}`;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(URL_PARTS.exec(databaseUrl)?.groups?.databaseName ?? '');
}

/** Returns the URL of another database on the development database's server. */
export function getDatabaseUrl(databaseName: string): string {
  return getDevelopmentDatabaseUrl().replace(URL_PARTS, `$<server>/${databaseName}`);
}
