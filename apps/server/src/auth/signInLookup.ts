import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { hashToken } from '../credentials/tokens';
import { definePreparedQuery, type Database } from '../database/database';
import { accounts, invites, members, signIns } from '../database/schema';
import { accountStatusColumns, type AccountStatus } from './accountQueries';

const MAX_BATCH_SIZE = 100;

export interface SignIn extends AccountStatus {
  memberId: string;
  timeZone: string;
  /** `members.revision` at the time of the lookup. */
  revision: number;
  hasPreviousRefreshToken: boolean;
}

// The requests that arrive in one turn of the event loop share one query. Nothing is cached.
const getSignInLoader = definePreparedQuery((database) => {
  const query = database
    .select({
      tokenHash: signIns.tokenHash,
      tokenExpiresAt: signIns.tokenExpiresAt,
      hasPreviousRefreshToken: sql<boolean>`${signIns.previousRefreshTokenHash} is not null`,
      memberId: accounts.memberId,
      timeZone: accounts.timeZone,
      revision: members.revision,
      ...accountStatusColumns,
    })
    .from(signIns)
    .innerJoin(accounts, eq(accounts.id, signIns.accountId))
    .innerJoin(members, eq(members.id, accounts.memberId))
    .innerJoin(invites, eq(invites.id, accounts.inviteId))
    // The subquery hides the array's length from the planner, which would otherwise plan each execution again.
    .where(sql`${signIns.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`)
    .prepare('findSignIns');

  return new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const rows = await query.execute({ tokenHashes });
      return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
    },
    { cache: false, batchScheduleFn: setImmediate, maxBatchSize: MAX_BATCH_SIZE },
  );
});

export async function findSignIn(database: Database, token: string, now: Date): Promise<SignIn | undefined> {
  const signIn = await getSignInLoader(database).load(hashToken(token));
  return signIn && signIn.tokenExpiresAt > now ? signIn : undefined;
}
