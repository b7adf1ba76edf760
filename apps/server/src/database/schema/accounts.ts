import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';
import { invites, members } from './members';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  memberId: uuid()
    .notNull()
    .unique('accounts_member_id_unique')
    .references(() => members.id),
  /** The invite that was redeemed last. Revoking it ends the account's access. */
  inviteId: uuid()
    .notNull()
    .references(() => invites.id),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  safetyAcceptedVersion: integer().notNull().default(0),
  spokenFeedbackDefault: boolean().notNull().default(true),
  defaultCamera: text({ enum: ['front', 'back'] })
    .notNull()
    .default('front'),
  timeZone: text().notNull(),
  signUpDate: date().notNull(),
  createdAt: createTimestampColumn().notNull(),
});

/** One row per signed-in phone. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sign_ins_token_hash_unique'),
    tokenExpiresAt: createTimestampColumn().notNull(),
    refreshTokenHash: text().notNull().unique('sign_ins_refresh_token_hash_unique'),
    /** Valid until the current tokens are first used, so that a refresh whose response was lost can be repeated. */
    previousRefreshTokenHash: text().unique('sign_ins_previous_refresh_token_hash_unique'),
    refreshTokenExpiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index('sign_ins_account_index').on(table.accountId)],
);
