// Every column is either checksummed or part of an index, which `PRAGMA integrity_check` compares with the table.
// `verifyDatabase` relies on this to detect any overwritten value.
import type { Profile } from '@fitness/api-contract';
import type {
  Assessment,
  AssessmentTask,
  DateRange,
  PainReport,
  Program,
  ProgramActivation,
  ScheduleActivation,
  Session,
} from '@fitness/programs';
import { customType, index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { decodeChecksummedJson, encodeChecksummedJson } from './checksummedJson';
import type { LocalPreferences } from './localPreferences';
import type { Activations, ProfileSettings } from './profileTypes';
import type { OutboxItem, SyncLogEntry } from './recordTypes';
import type { SyncProgress } from './SyncProgress';

const checksummedJson = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: encodeChecksummedJson,
  fromDriver: decodeChecksummedJson,
});

export const users = sqliteTable('users', {
  userId: text('user_id').primaryKey(),
  /** The server's profile with `unsyncedSettings` applied. */
  profile: checksummedJson('profile').$type<Profile>().notNull(),
  unsyncedSettings: checksummedJson('unsynced_settings').$type<Partial<ProfileSettings>>().notNull(),
  unsyncedActivations: checksummedJson('unsynced_activations').$type<Activations>().notNull(),
  localPreferences: checksummedJson('local_preferences').$type<LocalPreferences>().notNull(),
  excusedRanges: checksummedJson('excused_ranges').$type<DateRange[]>().notNull(),
  assessmentTasks: checksummedJson('assessment_tasks').$type<AssessmentTask[]>().notNull(),
});

export const programs = sqliteTable(
  'programs',
  {
    userId: text('user_id').notNull(),
    version: integer('version').notNull(),
    program: checksummedJson('program').$type<Program>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);

export const programActivations = sqliteTable(
  'program_activations',
  {
    userId: text('user_id').notNull(),
    effectiveDate: text('effective_date').notNull(),
    activation: checksummedJson('activation').$type<ProgramActivation>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.effectiveDate] })],
);

export const scheduleActivations = sqliteTable(
  'schedule_activations',
  {
    userId: text('user_id').notNull(),
    effectiveDate: text('effective_date').notNull(),
    activation: checksummedJson('activation').$type<ScheduleActivation>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.effectiveDate] })],
);

export const sessions = sqliteTable(
  'sessions',
  {
    userId: text('user_id').notNull(),
    id: text('id').notNull(),
    programDate: text('program_date').notNull(),
    startedAt: text('started_at').notNull(),
    record: checksummedJson('record').$type<Session>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('sessions_by_date').on(table.userId, table.programDate, table.startedAt),
  ],
);

export const assessments = sqliteTable(
  'assessments',
  {
    userId: text('user_id').notNull(),
    id: text('id').notNull(),
    createdAt: text('created_at').notNull(),
    record: checksummedJson('record').$type<Assessment>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('assessments_by_date').on(table.userId, table.createdAt),
  ],
);

export const painReports = sqliteTable(
  'pain_reports',
  {
    userId: text('user_id').notNull(),
    id: text('id').notNull(),
    programDate: text('program_date').notNull(),
    record: checksummedJson('record').$type<PainReport>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('pain_reports_by_date').on(table.userId, table.programDate),
  ],
);

/** A record is synced exactly when it has no row here. */
export const outboxItems = sqliteTable(
  'outbox_items',
  {
    id: text('id').primaryKey(),
    userId: text('user_id').notNull(),
    recordId: text('record_id').notNull(),
    item: checksummedJson('item').$type<Omit<OutboxItem, 'id'>>().notNull(),
  },
  (table) => [uniqueIndex('outbox_items_by_record').on(table.userId, table.recordId)],
);

export const syncLogEntries = sqliteTable(
  'sync_log_entries',
  {
    id: integer('id').primaryKey(),
    userId: text('user_id').notNull(),
    recordId: text('record_id').notNull(),
    entry: checksummedJson('entry').$type<SyncLogEntry>().notNull(),
  },
  (table) => [uniqueIndex('sync_log_entries_by_record').on(table.userId, table.recordId)],
);

export const syncProgress = sqliteTable('sync_progress', {
  userId: text('user_id').primaryKey(),
  progress: checksummedJson('progress').$type<SyncProgress>().notNull(),
});

export const streakSnapshots = sqliteTable(
  'streak_snapshots',
  {
    userId: text('user_id').notNull(),
    endDate: text('end_date').notNull(),
    streak: checksummedJson('streak').$type<number>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.endDate] })],
);
