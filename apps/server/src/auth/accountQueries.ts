import { eq } from 'drizzle-orm';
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

export async function findAccountByEmail(
  queryable: Queryable,
  email: string,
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
    .where(eq(accounts.email, email));
  return account;
}
