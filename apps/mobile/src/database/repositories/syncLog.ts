import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import type { SyncLogEntry } from '../recordTypes';
import { syncLogEntries } from '../schema';

const MAX_ENTRY_COUNT = 50;

/** Replaces the record's previous entry, and keeps the member's newest `MAX_ENTRY_COUNT` entries. */
export function appendSyncLogEntry(database: Database, entry: SyncLogEntry): void {
  const { userId, recordId } = entry;
  const isOwned = eq(syncLogEntries.userId, userId);
  database
    .delete(syncLogEntries)
    .where(and(isOwned, eq(syncLogEntries.recordId, recordId)))
    .run();
  database.insert(syncLogEntries).values({ userId, recordId, entry }).run();

  const newestIds = database
    .select({ id: syncLogEntries.id })
    .from(syncLogEntries)
    .where(isOwned)
    .orderBy(desc(syncLogEntries.id))
    .limit(MAX_ENTRY_COUNT);
  database
    .delete(syncLogEntries)
    .where(and(isOwned, notInArray(syncLogEntries.id, newestIds)))
    .run();
}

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
