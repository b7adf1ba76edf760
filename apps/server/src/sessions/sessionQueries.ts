import type { Session } from '@fitness/programs';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../database/database';
import { members, sessions } from '../database/schema';
import { matchRevisionRange, NEXT_REVISION, type RevisionRange } from '../history/revisions';

export function convertSessionRow(row: typeof sessions.$inferSelect): Session {
  return {
    id: row.id,
    programVersion: row.programVersion,
    programDate: row.programDate,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    durationSeconds: row.durationSeconds,
    endReason: row.endReason,
    stopDetail: row.stopDetail,
    muted: row.muted,
    results: row.results,
  };
}

// The most frequent write. One statement increments the revision and inserts the row, which saves the three
// further round trips of a transaction.
const getInsertQuery = definePreparedQuery((database) => {
  const member = database.$with('member').as(
    database
      .update(members)
      .set({ revision: NEXT_REVISION })
      .where(eq(members.id, sql.placeholder('memberId')))
      .returning({ revision: members.revision }),
  );
  return database
    .with(member)
    .insert(sessions)
    .values({
      revision: sql`(select revision from ${member})`,
      memberId: sql.placeholder('memberId'),
      id: sql.placeholder('id'),
      programVersion: sql.placeholder('programVersion'),
      programDate: sql.placeholder('programDate'),
      startedAt: sql.placeholder('startedAt'),
      endedAt: sql.placeholder('endedAt'),
      durationSeconds: sql.placeholder('durationSeconds'),
      endReason: sql.placeholder('endReason'),
      stopDetail: sql.placeholder('stopDetail'),
      muted: sql.placeholder('muted'),
      results: sql.placeholder('results'),
      receivedAt: sql.placeholder('receivedAt'),
    })
    .onConflictDoNothing()
    .prepare('insertSession');
});

/** Returns false when the member already has a session with this id. */
export async function insertSession(
  database: Database,
  memberId: string,
  session: Session,
  receivedAt: Date,
): Promise<boolean> {
  const { rowCount } = await getInsertQuery(database).execute({
    ...session,
    memberId,
    startedAt: new Date(session.startedAt),
    endedAt: new Date(session.endedAt),
    receivedAt,
  });
  return rowCount === 1;
}

const getListQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(sessions)
    .where(matchRevisionRange(sessions))
    .orderBy(sessions.revision)
    .prepare('listSessions'),
);

export async function listSessions(database: Database, range: RevisionRange): Promise<Session[]> {
  const rows = await getListQuery(database).execute(range);
  return rows.map(convertSessionRow);
}
