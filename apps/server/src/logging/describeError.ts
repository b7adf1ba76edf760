import { unwrapQueryError } from '../database/postgresErrors';

export type ErrorDescription = { type: string; message: string; stack: string };

/**
 * Returns the class, code and stack frames of `error`, without its own message: the messages of drizzle,
 * PostgreSQL, arktype and SMTP servers quote the values that they were given.
 */
export function describeError(error: unknown): ErrorDescription {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { type: typeof cause, message: 'Thrown value is not an Error', stack: '' };

  const type = cause.constructor.name;
  const stackLines = (cause.stack ?? '').replace(cause.message, '').split('\n');
  return {
    type,
    message: 'code' in cause ? `${type} ${String(cause.code)}` : type,
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}
