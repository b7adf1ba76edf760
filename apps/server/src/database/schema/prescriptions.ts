import type { FocusArea } from '@fitness/exercises';
import type { ProgramItem } from '@fitness/programs';
import { isNull } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';
import { members } from './members';

// What a clinician writes and the phone downloads.

/** One row per published version. Rows are never updated. */
export const programs = pgTable(
  'programs',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    /** Counts from 1 for each member. */
    version: integer().notNull(),
    name: text().notNull(),
    publishedByName: text().notNull(),
    prescribedBy: text().notNull(),
    focusAreas: jsonb().$type<FocusArea[]>().notNull(),
    items: jsonb().$type<Omit<ProgramItem, 'programId'>[]>().notNull(),
    activeFrom: date().notNull(),
    publishedAt: createTimestampColumn().notNull(),
  },
  (table) => [unique('programs_version_unique').on(table.memberId, table.version)],
);

export const assessmentTasks = pgTable(
  'assessment_tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    typeId: text().notNull(),
    dueDate: date().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** When the server received the task's first assessment. */
    completedAt: createTimestampColumn(),
    /** When a clinician acknowledged that the task is overdue. */
    reviewedAt: createTimestampColumn(),
  },
  (table) => [
    index('assessment_tasks_member_index').on(table.memberId),
    index('assessment_tasks_open_index').on(table.dueDate).where(isNull(table.completedAt)),
  ],
);

export const excusedRanges = pgTable(
  'excused_ranges',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    startDate: date().notNull(),
    endDate: date().notNull(),
    /** The clinician's own note. It is not sent to the phone. */
    reason: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index('excused_ranges_member_index').on(table.memberId)],
);
