import type { PainReportUpload } from '@fitness/api-contract';
import type { PainReport } from '@fitness/programs';
import { definePreparedQuery, runTransaction, type Database } from '../database/database';
import { painReports } from '../database/schema';
import { incrementRevision, matchRevisionRange, type RevisionRange } from '../history/revisions';

export function convertPainReportRow(row: typeof painReports.$inferSelect): PainReport {
  return {
    id: row.id,
    sessionId: row.sessionId,
    exerciseId: row.exerciseId,
    bodyArea: row.bodyArea,
    score: row.score,
    programDate: row.programDate,
    createdAt: row.createdAt.toISOString(),
    reviewedDate: row.reviewedDate,
  };
}

/** The phone uploads a report at once, and again with its details. A late copy of the first upload erases nothing. */
export function savePainReport(
  database: Database,
  memberId: string,
  report: PainReportUpload,
  receivedAt: Date,
): Promise<void> {
  const { bodyArea, score } = report;
  const details = bodyArea === null && score === null ? {} : { bodyArea, score };
  return runTransaction(database, async (transaction) => {
    const revision = await incrementRevision(transaction, memberId);
    await transaction
      .insert(painReports)
      .values({ ...report, memberId, revision, createdAt: new Date(report.createdAt), receivedAt })
      .onConflictDoUpdate({ target: [painReports.memberId, painReports.id], set: { ...details, revision } });
  });
}

const getListQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(painReports)
    .where(matchRevisionRange(painReports))
    .orderBy(painReports.revision)
    .prepare('listPainReports'),
);

export async function listPainReports(database: Database, range: RevisionRange): Promise<PainReport[]> {
  const rows = await getListQuery(database).execute(range);
  return rows.map(convertPainReportRow);
}
