import { SIDES } from '@fitness/exercises';
import { type, type Out, type Type } from 'arktype';
import { MAX_INTEGER } from './limits';

const MIN_DATE = '1969-12-31';
const MAX_DATE = '2199-12-31';
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text) || text < MIN_DATE || text > MAX_DATE) return false;
  const epochMs = Date.parse(text);
  // Date.parse rolls 31 February over into March.
  return !Number.isNaN(epochMs) && new Date(epochMs).toISOString().startsWith(text);
}

function isDateTime(text: string): boolean {
  return isCalendarDate(text.slice(0, 10)) && TIME_PATTERN.test(text.slice(10));
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** PostgreSQL rejects NUL in `text`, and unpaired surrogates in `jsonb`. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

export function createIntegerSchema(min: number, max: number): Type<number> {
  return type('number.integer').atLeast(min).atMost(max);
}

/** For a path or query parameter, which a client passes as a number and the server receives as text. */
export function createIntegerParameterSchema(min: number, max: number): Type<(In: string | number) => Out<number>> {
  return type('string.integer | number').pipe(Number, createIntegerSchema(min, max));
}

/** For free text that is stored. */
export function createTextSchema(minLength: number, maxLength: number): Type<string> {
  return type.string
    .atLeastLength(minLength)
    .atMostLength(maxLength)
    .narrow((text, context) => isStorableText(text) || context.mustBe('well-formed text without NUL'));
}

/** A record id, an exercise id or a similar key. Covers the nanoid alphabet and UUIDs. */
export const identifierSchema = type(/^[\w-]{1,64}$/).describe('1 to 64 letters, digits, hyphens or underscores');

export const uuidSchema = type(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/).describe('a UUID');

export const isoDateSchema = type.string.narrow(
  (text, context) => isCalendarDate(text) || context.mustBe(`a date from ${MIN_DATE} to ${MAX_DATE}`),
);

export const isoDateTimeSchema = type.string.narrow(
  (text, context) => isDateTime(text) || context.mustBe('an RFC 3339 date and time with an offset'),
);

export const timeZoneSchema = type('string <= 64').narrow(
  (text, context) => isTimeZone(text) || context.mustBe('an IANA time zone'),
);

export const dateRangeSchema = type({ startDate: isoDateSchema, endDate: isoDateSchema });

export const sideSchema = type.enumerated(...SIDES);

export const versionSchema = createIntegerSchema(0, MAX_INTEGER);
