import type { Session } from '@fitness/programs';
import { definePreparedQuery, type Database } from '../database/database';
import { sessions } from '../database/schema';
import { matchRevisionRange, type RevisionRange } from '../history/revisions';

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
