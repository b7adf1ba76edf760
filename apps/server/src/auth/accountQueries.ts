import { eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { accounts, invites, members } from '../database/schema';

/** What decides whether an account may use the API. */
export interface AccountStatus {
  isActive: boolean;
  inviteStatus: typeof invites.$inferSelect.status;
}

export interface AccountCredentials {
  id: string;
  memberId: string;
  passwordHash: string;
}

export const accountStatusColumns = { isActive: members.isActive, inviteStatus: invites.status };

async function findAccount(
  queryable: Queryable,
  condition: SQL,
): Promise<(AccountCredentials & AccountStatus) | undefined> {
  const [account] = await queryable
    .select({
      id: accounts.id,
      memberId: accounts.memberId,
      passwordHash: accounts.passwordHash,
      ...accountStatusColumns,
    })
    .from(accounts)
    .innerJoin(members, eq(members.id, accounts.memberId))
    .innerJoin(invites, eq(invites.id, accounts.inviteId))
    .where(condition);
  return account;
}

export function findAccountByEmail(queryable: Queryable, email: string): ReturnType<typeof findAccount> {
  return findAccount(queryable, eq(accounts.email, email));
}

export function findAccountById(queryable: Queryable, accountId: string): ReturnType<typeof findAccount> {
  return findAccount(queryable, eq(accounts.id, accountId));
}
