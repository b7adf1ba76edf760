import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A `timestamptz` column. Named as a noun, like drizzle's own column builders. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, mode: 'date' });
}
