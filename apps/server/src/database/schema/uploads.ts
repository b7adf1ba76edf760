import type { BodyArea, EndReason, ExerciseResult, RangeMetric, ShiftSchedule, StopDetail } from '@fitness/programs';
import { isNull } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { createTimestampColumn } from './columns';

// What the phone uploads.

const uploadColumns = {
  /** Refers to the account and not to the roster, so that deleting the account erases every upload. */
  memberId: uuid()
    .notNull()
    .references(() => accounts.memberId, { onDelete: 'cascade' }),
  /** The value of `members.revision` when the row was last written. */
  revision: integer().notNull(),
};

export const sessions = pgTable(
  'sessions',
  {
    ...uploadColumns,
    id: text().notNull(),
    programVersion: integer().notNull(),
    programDate: date().notNull(),
    startedAt: createTimestampColumn().notNull(),
    endedAt: createTimestampColumn().notNull(),
    durationSeconds: doublePrecision().notNull(),
    endReason: text().$type<EndReason>().notNull(),
    stopDetail: text().$type<StopDetail>(),
    muted: boolean().notNull(),
    results: jsonb().$type<ExerciseResult[]>().notNull(),
    receivedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.id] }),
    index('sessions_revision_index').on(table.memberId, table.revision),
    index('sessions_program_date_index').on(table.memberId, table.programDate),
  ],
);

export const assessments = pgTable(
  'assessments',
  {
    ...uploadColumns,
    id: text().notNull(),
    /** Has no foreign key: a clinician can cancel a task that the member has already completed offline. */
    taskId: text().notNull(),
    typeId: text().notNull(),
    metrics: jsonb().$type<RangeMetric[]>().notNull(),
    checksum: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    receivedAt: createTimestampColumn().notNull(),
    reviewedAt: createTimestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.id] }),
    index('assessments_unreviewed_index').on(table.memberId).where(isNull(table.reviewedAt)),
  ],
);

export const painReports = pgTable(
  'pain_reports',
  {
    ...uploadColumns,
    id: text().notNull(),
    /** Has no foreign key: the report can arrive before its session. */
    sessionId: text(),
    exerciseId: text().notNull(),
    bodyArea: text().$type<BodyArea>(),
    score: integer(),
    programDate: date().notNull(),
    createdAt: createTimestampColumn().notNull(),
    receivedAt: createTimestampColumn().notNull(),
    reviewedDate: date(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.id] }),
    index('pain_reports_unreviewed_index').on(table.memberId).where(isNull(table.reviewedDate)),
  ],
);

export const programActivations = pgTable(
  'program_activations',
  { ...uploadColumns, effectiveDate: date().notNull(), version: integer().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.effectiveDate] })],
);

export const scheduleActivations = pgTable(
  'schedule_activations',
  { ...uploadColumns, effectiveDate: date().notNull(), schedule: jsonb().$type<ShiftSchedule>() },
  (table) => [primaryKey({ columns: [table.memberId, table.effectiveDate] })],
);
