import type { IsoDateTime } from '@fitness/programs';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import { createRecordReference, RECORD_KINDS, type RecordReference, type TaggedRecord } from '../recordTypes';
import { assessments, painReports, sessions } from '../schema';
import { insertAssessment } from './assessments';
import { insertOutboxItem } from './outbox';
import { upsertPainReport } from './painReports';
import { insertSession } from './sessions';
import { deleteSyncLogEntries } from './syncLog';

const RECORD_TABLES = { session: sessions, assessment: assessments, painReport: painReports };

export function findRecord(database: Database, { userId, kind, recordId }: RecordReference): TaggedRecord | null {
  const table = RECORD_TABLES[kind];
  const row = database
    .select({ record: table.record })
    .from(table)
    .where(and(eq(table.userId, userId), eq(table.id, recordId)))
    .get();
  // In a damaged database, the index can point to another record's row.
  return row?.record.id === recordId ? ({ kind, record: row.record } as TaggedRecord) : null;
}

export function getRecord(database: Database, reference: RecordReference): TaggedRecord {
  const taggedRecord = findRecord(database, reference);
  if (!taggedRecord) throw new Error(`No ${reference.kind} has id "${reference.recordId}"`);
  return taggedRecord;
}

export function listRecords(database: Database, userId: string): TaggedRecord[] {
  return RECORD_KINDS.flatMap((kind) => {
    const table = RECORD_TABLES[kind];
    const rows = database.select({ record: table.record }).from(table).where(eq(table.userId, userId)).all();
    return rows.map(({ record }) => ({ kind, record }) as TaggedRecord);
  });
}

function storeRecord(database: Database, userId: string, { kind, record }: TaggedRecord): void {
  switch (kind) {
    case 'session':
      return insertSession(database, userId, record);
    case 'assessment':
      return insertAssessment(database, userId, record);
    case 'painReport':
      return upsertPainReport(database, userId, record);
  }
}

/** Writes the record and its outbox item, which supersedes any logged outcome. Call it inside a transaction. */
export function enqueueRecord(
  database: Database,
  userId: string,
  taggedRecord: TaggedRecord,
  options: { nextTryAt: IsoDateTime; isRecovered: boolean },
): void {
  storeRecord(database, userId, taggedRecord);
  insertOutboxItem(database, createRecordReference(userId, taggedRecord), options);
  deleteSyncLogEntries(database, userId, [taggedRecord.record.id]);
}
