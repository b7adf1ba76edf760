import { eq } from 'drizzle-orm';
import { assessments, painReports, sessions } from '../../../apps/server/src/database/schema';
import type { TestAccount } from '../../../apps/server/test/support/factories';
import type { TestServer } from '../../../apps/server/test/support/testServer';

/** Returns the member's sessions, assessments and pain reports as PostgreSQL holds them. */
export async function listServerRecords({ database }: TestServer, { member }: TestAccount) {
  const rowsByTable = await Promise.all(
    [sessions, assessments, painReports].map((table) =>
      database.select().from(table).where(eq(table.memberId, member.id)),
    ),
  );
  return rowsByTable.flat();
}
