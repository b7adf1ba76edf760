import { eq } from 'drizzle-orm';
import * as schema from '../../../apps/server/src/database/schema';
import type { TestAccount } from '../../../apps/server/test/support/factories';
import type { TestServer } from '../../../apps/server/test/support/testServer';

const { members, sessions, assessments, painReports, programs, programActivations, scheduleActivations } = schema;
const HISTORY_TABLES = [sessions, assessments, painReports, programs, programActivations, scheduleActivations];

/** Copies the member's history and revision, and returns a function that writes that copy back. */
export async function backUpMember({ database }: TestServer, { member }: TestAccount) {
  const [{ revision }] = await database.select().from(members).where(eq(members.id, member.id));
  const copies = await Promise.all(
    HISTORY_TABLES.map(async (table) => ({
      table,
      rows: await database.select().from(table).where(eq(table.memberId, member.id)),
    })),
  );

  return async function restoreBackup() {
    await database.update(members).set({ revision }).where(eq(members.id, member.id));
    for (const { table, rows } of copies) {
      await database.delete(table).where(eq(table.memberId, member.id));
      if (rows.length > 0) await database.insert(table).values(rows);
    }
  };
}
