import type { IsoDateTime } from '@fitness/programs';
import type { Database, FileStore } from '../services/storage';
import { deleteJournalRecord, listJournalReferences, readJournalRecord } from './journal';
import type { RecordReference } from './recordTypes';
import { hasOutboxItem } from './repositories/outbox';
import { appendSyncLogEntry, listSyncLogEntries } from './repositories/syncLog';

function isLogged(database: Database, { userId, recordId }: RecordReference): boolean {
  return listSyncLogEntries(database, userId).some((entry) => entry.recordId === recordId);
}

/** The unreadable file is kept for now, so that the loss is reported again if this database is damaged too. */
export function reportLostRecord(database: Database, reference: RecordReference, loggedAt: IsoDateTime): void {
  if (!isLogged(database, reference)) appendSyncLogEntry(database, { ...reference, outcome: 'lost', loggedAt });
}

/** Deletes the unreadable files that `reportLostRecord` has logged. Call it after a complete sync. */
export function deleteLostRecordFiles(database: Database, files: FileStore, userId: string): void {
  for (const fileType of ['record', 'checkpoint'] as const) {
    const lostReferences = listJournalReferences(files, fileType)
      .filter((reference) => reference.userId === userId && !readJournalRecord(files, reference, fileType))
      .filter((reference) => isLogged(database, reference) && !hasOutboxItem(database, userId, reference.recordId));
    for (const reference of lostReferences) deleteJournalRecord(files, reference, fileType);
  }
}
