import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import type { SyncLogEntry } from '../recordTypes';
import { syncLogEntries } from '../schema';

/** Entries of lost records are exempt, so later uploads cannot displace the only report of a loss. */
const MAX_ENTRY_COUNT = 30;

/** Newest first. */
export function listSyncLogEntries(database: Database, userId: string): SyncLogEntry[] {
  return database
    .select()
    .from(syncLogEntries)
    .where(eq(syncLogEntries.userId, userId))
    .orderBy(desc(syncLogEntries.id))
    .all()
    .map(({ entry }) => entry);
}

export function deleteSyncLogEntries(database: Database, userId: string, recordIds: string[]): void {
  database
    .delete(syncLogEntries)
    .where(and(eq(syncLogEntries.userId, userId), inArray(syncLogEntries.recordId, recordIds)))
    .run();
}

/** Replaces the record's previous entry, and deletes the oldest entries beyond `MAX_ENTRY_COUNT`. */
export function appendSyncLogEntry(database: Database, entry: SyncLogEntry): void {
  const { userId, recordId } = entry;
  const expiredRecordIds = listSyncLogEntries(database, userId)
    .filter(({ outcome }) => outcome !== 'lost')
    .slice(MAX_ENTRY_COUNT - 1)
    .map((expiredEntry) => expiredEntry.recordId);
  deleteSyncLogEntries(database, userId, [recordId, ...expiredRecordIds]);
  database.insert(syncLogEntries).values({ userId, recordId, entry }).run();
}
