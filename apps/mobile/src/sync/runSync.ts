import { getIsoDateTime } from '../database/getIsoDateTime';
import { deleteLostRecordFiles } from '../database/lostRecords';
import { updateSyncProgress } from '../database/repositories/syncProgress';
import { downloadChanges } from './downloadChanges';
import type { SyncContext } from './SyncContext';
import { isServerUnreachable, type SyncError } from './SyncError';
import { uploadOutbox } from './uploadOutbox';
import { uploadProfileChanges, uploadTimeZone } from './uploadProfileChanges';

interface SyncOptions {
  isForced: boolean;
  /** Activates downloaded changes. The resulting activations are uploaded in the same sync. */
  onDownloaded: () => void;
}

async function runSteps(context: SyncContext, { isForced, onDownloaded }: SyncOptions): Promise<SyncError | null> {
  const steps = [
    () => uploadOutbox(context, isForced),
    () => downloadChanges(context).finally(onDownloaded),
    () => uploadTimeZone(context),
    () => uploadProfileChanges(context),
  ];
  let lastError: SyncError | null = null;
  for (const runStep of steps) {
    lastError = (await runStep()) ?? lastError;
    if (isServerUnreachable(lastError)) break;
  }
  return lastError;
}

/** Runs one sync and returns why it did not complete, or null. It never rejects. */
export async function runSync(context: SyncContext, options: SyncOptions): Promise<SyncError | null> {
  const { userId, store, clock } = context;
  try {
    const error = await runSteps(context, options);
    if (error) return error;
    store.write((transaction) => {
      updateSyncProgress(transaction, userId, { lastSyncedAt: getIsoDateTime(clock), isDeletionUnconfirmed: false });
      deleteLostRecordFiles(transaction, store.files, userId);
    });
    return null;
  } catch {
    return 'storageError';
  }
}
