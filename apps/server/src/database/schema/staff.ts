import type { AuditEntry, StaffRole } from '@fitness/api-contract/staff';
import { bigint, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';
import { departments, members } from './members';

export const staffUsers = pgTable(
  'staff_users',
  {
    id: uuid().primaryKey().defaultRandom(),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id),
    name: text().notNull(),
    /** Trimmed and in lower case. */
    email: text().notNull(),
    role: text().$type<StaffRole>().notNull(),
    title: text().notNull(),
    /** Null until the invited person sets a password. */
    passwordHash: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [unique('staff_users_email_unique').on(table.email, table.departmentId)],
);

/** One row per signed-in browser. */
export const staffSignIns = pgTable(
  'staff_sign_ins',
  {
    tokenHash: text().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staffUsers.id, { onDelete: 'cascade' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index('staff_sign_ins_staff_index').on(table.staffId)],
);

/** One row per read or export of a member's record. It copies the staff user's details, so it outlives that user. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    staffName: text().notNull(),
    staffEmail: text().notNull(),
    action: text().$type<AuditEntry['action']>().notNull(),
    route: text().notNull(),
    occurredAt: createTimestampColumn().notNull(),
  },
  (table) => [index('audit_entries_member_index').on(table.memberId)],
);
