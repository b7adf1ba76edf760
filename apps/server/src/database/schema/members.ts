import type { ShiftSchedule } from '@fitness/programs';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

export const departments = pgTable('departments', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timeZone: text().notNull(),
  createdAt: createTimestampColumn().notNull(),
});

/** The roster. A member exists before any account, and remains after the account is deleted. */
export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    name: text().notNull(),
    employeeId: text(),
    station: text(),
    shift: text(),
    /** The roster's contact address. The sign-in address is `accounts.email`. */
    email: text(),
    /** False disables the member's account and invites. */
    isActive: boolean().notNull().default(true),
    /** Set by the member or a clinician. Adherence uses `scheduleActivations` instead. */
    shiftSchedule: jsonb().$type<ShiftSchedule>(),
    /** Counts the changes to the member's history. See `incrementRevision`. */
    revision: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    unique('members_employee_id_unique').on(table.departmentId, table.employeeId),
    index('members_name_index').on(table.departmentId, table.name),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Not hashed, so that a clinician can print the card again. */
    code: text().notNull().unique(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    status: text({ enum: ['issued', 'redeemed', 'revoked'] })
      .notNull()
      .default('issued'),
    expiresAt: createTimestampColumn().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** When a clinician acknowledged that the invite is about to expire. */
    reviewedAt: createTimestampColumn(),
  },
  (table) => [
    index('invites_member_index').on(table.memberId),
    index('invites_status_index').on(table.departmentId, table.status, table.expiresAt),
  ],
);
