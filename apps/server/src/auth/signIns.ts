import type { TokenPair } from '@fitness/api-contract';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import { addMilliseconds, MS_PER_DAY, MS_PER_MINUTE } from '../clock';
import { generateToken, hashToken } from '../credentials/tokens';
import { definePreparedQuery, runTransaction, type Database, type Queryable } from '../database/database';
import { accounts, invites, members, signIns } from '../database/schema';
import { accountStatusColumns, type AccountCredentials, type AccountStatus } from './accountQueries';

const TOKEN_LIFETIME_MS = 60 * MS_PER_MINUTE;
const REFRESH_TOKEN_LIFETIME_MS = 180 * MS_PER_DAY;

export interface SignIn extends AccountStatus {
  memberId: string;
  timeZone: string;
  /** `members.revision` at the time of the lookup. */
  revision: number;
  hasPreviousRefreshToken: boolean;
}

function generateTokenPair(now: Date): { tokens: TokenPair; columns: Omit<typeof signIns.$inferInsert, 'accountId'> } {
  const tokens = { token: generateToken(), refreshToken: generateToken() };
  const columns = {
    tokenHash: hashToken(tokens.token),
    tokenExpiresAt: addMilliseconds(now, TOKEN_LIFETIME_MS),
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshTokenExpiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
  };
  return { tokens, columns };
}

function matchRefreshToken(refreshToken: string): SQL | undefined {
  const tokenHash = hashToken(refreshToken);
  return or(eq(signIns.refreshTokenHash, tokenHash), eq(signIns.previousRefreshTokenHash, tokenHash));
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

const getSignInQuery = definePreparedQuery((database) =>
  database
    .select({
      memberId: accounts.memberId,
      timeZone: accounts.timeZone,
      revision: members.revision,
      hasPreviousRefreshToken: sql<boolean>`${signIns.previousRefreshTokenHash} is not null`,
      ...accountStatusColumns,
    })
    .from(signIns)
    .innerJoin(accounts, eq(accounts.id, signIns.accountId))
    .innerJoin(members, eq(members.id, accounts.memberId))
    .innerJoin(invites, eq(invites.id, accounts.inviteId))
    .where(and(eq(signIns.tokenHash, sql.placeholder('tokenHash')), gt(signIns.tokenExpiresAt, sql.placeholder('now'))))
    .prepare('findSignIn'),
);

export async function findSignIn(database: Database, token: string, now: Date): Promise<SignIn | undefined> {
  const [signIn] = await getSignInQuery(database).execute({ tokenHash: hashToken(token), now: now.toISOString() });
  return signIn;
}

export async function findAccountIdByRefreshToken(
  queryable: Queryable,
  refreshToken: string,
): Promise<string | undefined> {
  const [signIn] = await queryable
    .select({ accountId: signIns.accountId })
    .from(signIns)
    .where(matchRefreshToken(refreshToken));
  return signIn?.accountId;
}

/** Returns null when `refreshToken` is unknown or has expired. */
export async function rotateTokens(queryable: Queryable, refreshToken: string, now: Date): Promise<TokenPair | null> {
  const { tokens, columns } = generateTokenPair(now);
  const { rowCount } = await queryable
    .update(signIns)
    .set({ ...columns, previousRefreshTokenHash: hashToken(refreshToken) })
    .where(and(matchRefreshToken(refreshToken), gt(signIns.refreshTokenExpiresAt, now)));
  return rowCount === 1 ? tokens : null;
}

export async function invalidatePreviousRefreshToken(queryable: Queryable, token: string): Promise<void> {
  await queryable
    .update(signIns)
    .set({ previousRefreshTokenHash: null })
    .where(eq(signIns.tokenHash, hashToken(token)));
}

export async function deleteSignIn(queryable: Queryable, refreshToken: string): Promise<void> {
  await queryable.delete(signIns).where(matchRefreshToken(refreshToken));
}

export async function deleteAllSignIns(queryable: Queryable, accountId: string): Promise<void> {
  await queryable.delete(signIns).where(eq(signIns.accountId, accountId));
}
