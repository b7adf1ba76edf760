import type { ProgramContent, ProgramInput, Screening } from '@fitness/api-contract/staff';
import { date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';
import { departments, members } from './members';
import { staffUsers } from './staff';

// What a clinician writes and the phone never receives.

export const screenings = pgTable(
  'screenings',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    date: date().notNull(),
    findings: jsonb().$type<Screening['findings']>().notNull(),
    notes: text().notNull(),
    recordedByName: text().notNull(),
    version: integer().notNull().default(1),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index('screenings_member_index').on(table.memberId)],
);

export const programTemplates = pgTable(
  'program_templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    content: jsonb().$type<ProgramContent>().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [index('program_templates_department_index').on(table.departmentId)],
);

export const programDrafts = pgTable(
  'program_drafts',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    staffId: uuid()
      .notNull()
      .references(() => staffUsers.id, { onDelete: 'cascade' }),
    content: jsonb().$type<ProgramInput>().notNull(),
    savedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.staffId] })],
);
