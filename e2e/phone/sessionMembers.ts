import type { ProgramItem } from '@fitness/programs';
import { expect } from '@playwright/test';
import { asc, eq } from 'drizzle-orm';
import { sessions } from '../../apps/server/src/database/schema';
import { createSignedInMember, createTestProgram, type Member } from '../../apps/server/test/support/factories';
import type { TestServer } from '../../apps/server/test/support/testServer';

export async function createMemberWithProgram(server: TestServer, items: Partial<ProgramItem>[]) {
  const account = await createSignedInMember(server);
  await createTestProgram(server, account.member, { items });
  return account;
}

/** Waits until PostgreSQL has `sessionCount` sessions of `member`, and returns their rows, oldest first. */
export async function waitForSessionRows(server: TestServer, member: Pick<Member, 'id'>, sessionCount = 1) {
  const listRows = () =>
    server.database.select().from(sessions).where(eq(sessions.memberId, member.id)).orderBy(asc(sessions.startedAt));
  await expect.poll(listRows).toHaveLength(sessionCount);
  return listRows();
}
