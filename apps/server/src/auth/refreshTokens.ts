import type { TokenPair } from '@fitness/api-contract';
import { and, eq, gt, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { hashToken } from '../credentials/tokens';
import { definePreparedQuery, type Database } from '../database/database';
import { accounts, invites, members, signIns } from '../database/schema';
import { accountStatusColumns, type AccountStatus } from './accountQueries';
import { generateTokenPair } from './signIns';

function matchRefreshToken(tokenHash: string | Placeholder): SQL | undefined {
  return or(eq(signIns.refreshTokenHash, tokenHash), eq(signIns.previousRefreshTokenHash, tokenHash));
}

const getAccountStatusQuery = definePreparedQuery((database) =>
  database
    .select(accountStatusColumns)
    .from(signIns)
    .innerJoin(accounts, eq(accounts.id, signIns.accountId))
    .innerJoin(members, eq(members.id, accounts.memberId))
    .innerJoin(invites, eq(invites.id, accounts.inviteId))
    .where(matchRefreshToken(sql.placeholder('tokenHash')))
    .prepare('findAccountStatus'),
);

export async function findAccountStatus(database: Database, refreshToken: string): Promise<AccountStatus | undefined> {
  const [status] = await getAccountStatusQuery(database).execute({ tokenHash: hashToken(refreshToken) });
  return status;
}

/** Returns null when `refreshToken` is unknown or has expired. */
export async function rotateTokens(database: Database, refreshToken: string, now: Date): Promise<TokenPair | null> {
  const { tokens, columns } = generateTokenPair(now);
  const previousRefreshTokenHash = hashToken(refreshToken);
  const { rowCount } = await database
    .update(signIns)
    .set({ ...columns, previousRefreshTokenHash })
    .where(and(matchRefreshToken(previousRefreshTokenHash), gt(signIns.refreshTokenExpiresAt, now)));
  return rowCount === 1 ? tokens : null;
}

export async function invalidatePreviousRefreshToken(database: Database, token: string): Promise<void> {
  await database
    .update(signIns)
    .set({ previousRefreshTokenHash: null })
    .where(eq(signIns.tokenHash, hashToken(token)));
}

export async function revokeRefreshToken(database: Database, refreshToken: string): Promise<void> {
  await database.delete(signIns).where(matchRefreshToken(hashToken(refreshToken)));
}
