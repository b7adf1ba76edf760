import type { TokenPair } from '@fitness/api-contract';
import { and, eq } from 'drizzle-orm';
import { addMilliseconds, MS_PER_DAY, MS_PER_MINUTE } from '../clock';
import { generateToken, hashToken } from '../credentials/tokens';
import { runTransaction, type Database, type Queryable } from '../database/database';
import { accounts, signIns } from '../database/schema';
import type { AccountCredentials } from './accountQueries';

const TOKEN_LIFETIME_MS = 60 * MS_PER_MINUTE;
const REFRESH_TOKEN_LIFETIME_MS = 180 * MS_PER_DAY;

export function generateTokenPair(now: Date): {
  tokens: TokenPair;
  columns: Omit<typeof signIns.$inferInsert, 'accountId'>;
} {
  const tokens = { token: generateToken(), refreshToken: generateToken() };
  const columns = {
    tokenHash: hashToken(tokens.token),
    tokenExpiresAt: addMilliseconds(now, TOKEN_LIFETIME_MS),
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshTokenExpiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
  };
  return { tokens, columns };
}

/** Returns null when the password has been reset, or the account deleted, since `account` was read. */
export function createSignIn(database: Database, account: AccountCredentials, now: Date): Promise<TokenPair | null> {
  return runTransaction(database, async (transaction) => {
    const [unchangedAccount] = await transaction
      .select({ id: accounts.id })
      .from(accounts)
      .where(and(eq(accounts.id, account.id), eq(accounts.passwordHash, account.passwordHash)))
      .for('share');
    if (!unchangedAccount) return null;

    const { tokens, columns } = generateTokenPair(now);
    await transaction.insert(signIns).values({ accountId: account.id, ...columns });
    return tokens;
  });
}

export async function deleteAllSignIns(queryable: Queryable, accountId: string): Promise<void> {
  await queryable.delete(signIns).where(eq(signIns.accountId, accountId));
}
