import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION = '23505';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // Connection exception.
  '25006', // Read-only transaction: the primary has become a standby.
  '3D000', // The database does not exist, as during a restore.
  '53', // Out of connections, memory or disk space.
  '55000', // The database does not accept connections.
  '57', // Shutdown, start-up or cancellation.
];

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT', // A stopped server's Unix socket.
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Returns the driver's error. drizzle's wrapper around it has the query's parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && cause.code === UNIQUE_VIOLATION && cause.constraint === constraintName;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => cause.code?.startsWith(prefix));
  }
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? NETWORK_ERROR_CODES.includes(String(cause.code))
    : CONNECTION_ERROR_MESSAGE.test(cause.message);
}
