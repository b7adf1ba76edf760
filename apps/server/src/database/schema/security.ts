import { bigint, integer, pgTable, primaryKey, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

/** The current emailed code of each address and purpose. */
export const emailedCodes = pgTable(
  'emailed_codes',
  {
    purpose: text().notNull(),
    email: text().notNull(),
    /** Identifies the latest request, so that a delayed job for an earlier one sends nothing. */
    requestId: uuid().notNull(),
    /** Null until the mail job has generated the code. */
    codeHash: text(),
    expiresAt: createTimestampColumn(),
    attemptCount: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.purpose, table.email] })],
);

/** rate-limiter-flexible reads and writes this table, and depends on the order of its columns. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
