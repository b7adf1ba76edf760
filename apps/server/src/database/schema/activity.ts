import type { AttentionItem, DayMark } from '@fitness/api-contract/staff';
import { isNotNull } from 'drizzle-orm';
import { boolean, date, doublePrecision, index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { createTimestampColumn } from './columns';

// What the console derives from uploads. Each table refers to the account, so that deleting the account erases it.

export type RejectedReps = Omit<Extract<AttentionItem, { kind: 'rejectedReps' }>, 'kind' | 'subjectId' | 'member'>;

/** A cache of each member's current figures. Call `refreshSummaries` before reading it. */
export const activitySummaries = pgTable(
  'activity_summaries',
  {
    memberId: uuid()
      .primaryKey()
      .references(() => accounts.memberId, { onDelete: 'cascade' }),
    /** The `members.revision` that the row was calculated from. */
    revision: integer().notNull(),
    /** The member's program date that the row was calculated for. It ends at `expiresAt`. */
    date: date().notNull(),
    expiresAt: createTimestampColumn().notNull(),
    /** Whether the member is active and the account's invite is not revoked. */
    hasAccess: boolean().notNull(),
    adherentDayCount: integer().notNull(),
    missedDayCount: integer().notNull(),
    meanQuality: doublePrecision(),
    lastSessionDate: date(),
    /** Stays set after a review. */
    inactiveSinceDate: date(),
    rejectedReps: jsonb().$type<RejectedReps>(),
    qualityTrend: jsonb().$type<number[]>().notNull(),
    recentDays: jsonb().$type<DayMark[]>().notNull(),
  },
  (table) => [
    index('activity_summaries_inactive_index').on(table.memberId).where(isNotNull(table.inactiveSinceDate)),
    index('activity_summaries_rejected_index').on(table.memberId).where(isNotNull(table.rejectedReps)),
  ],
);

/** The input of the department report. `refreshSummaries` maintains it too. */
export const weeklyActivity = pgTable(
  'weekly_activity',
  {
    memberId: uuid()
      .notNull()
      .references(() => accounts.memberId, { onDelete: 'cascade' }),
    /** The week's Monday. */
    startDate: date().notNull(),
    adherentDayCount: integer().notNull(),
    missedDayCount: integer().notNull(),
    hasTrained: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.startDate] })],
);

/** The member's program dates on which a clinician last reviewed the attention items that have no row of their own. */
export const activityReviews = pgTable('activity_reviews', {
  memberId: uuid()
    .primaryKey()
    .references(() => accounts.memberId, { onDelete: 'cascade' }),
  inactivityReviewDate: date(),
  rejectedRepsReviewDate: date(),
});
