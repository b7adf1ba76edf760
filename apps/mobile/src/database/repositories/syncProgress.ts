import { eq } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import { syncProgress } from '../schema';
import type { SyncProgress } from '../SyncProgress';

const INITIAL_PROGRESS: SyncProgress = {
  lastSyncedAt: null,
  repairedAt: null,
  cursor: 0,
  unconfirmedKeys: [],
  isDeletionUnconfirmed: false,
};

export function getSyncProgress(database: Database, userId: string): SyncProgress {
  const row = database.select().from(syncProgress).where(eq(syncProgress.userId, userId)).get();
  return { ...INITIAL_PROGRESS, ...row?.progress };
}

export function updateSyncProgress(database: Database, userId: string, changes: Partial<SyncProgress>): void {
  const progress = { ...getSyncProgress(database, userId), ...changes };
  database
    .insert(syncProgress)
    .values({ userId, progress })
    .onConflictDoUpdate({ target: syncProgress.userId, set: { progress } })
    .run();
}
