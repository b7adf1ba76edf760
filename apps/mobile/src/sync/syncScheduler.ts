import { listOutboxItems } from '../database/repositories/outbox';
import type { Unsubscribe } from '../services/subscription';
import { getRemainingDelayMs, getRetryDelayMs } from './backoff';
import { runSync } from './runSync';
import type { SyncContext } from './SyncContext';
import type { SyncError } from './SyncError';

/** Runs one sync at a time, and schedules the retry after a failure. */
interface SyncScheduler {
  /** Resolves when a sync that started after this call has ended. Requests during a sync share one further sync. */
  requestSync: (options?: { isForced: boolean }) => Promise<void>;
  getState: () => { isSyncing: boolean; lastError: SyncError | null };
  stop: () => void;
}

interface SchedulerListeners {
  onStateChange: () => void;
  onDownloaded: () => void;
}

export function createSyncScheduler(
  context: SyncContext,
  { onStateChange, onDownloaded }: SchedulerListeners,
): SyncScheduler {
  const { userId, store, clock } = context;
  let latestSync = Promise.resolve();
  let queuedRequest: { isForced: boolean } | null = null;
  let isRunning = false;
  let isStopped = false;
  let lastError: SyncError | null = null;
  let failureCount = 0;
  let cancelRetry: Unsubscribe | null = null;

  function getNextDelayMs(): number | null {
    // After a storage error the outbox can hold items that are overdue, which would retry without any delay.
    if (lastError === 'storageError') return getRetryDelayMs(failureCount);
    const itemDelaysMs = store
      .read((database) => listOutboxItems(database, userId))
      .filter(({ syncState }) => syncState === 'pending')
      .map((item) => getRemainingDelayMs(item, clock.getEpochMs()));
    if (itemDelaysMs.length > 0) return Math.min(...itemDelaysMs);
    return lastError ? getRetryDelayMs(failureCount) : null;
  }

  function scheduleRetry(): void {
    let delayMs: number | null;
    try {
      delayMs = getNextDelayMs();
    } catch {
      delayMs = getRetryDelayMs(failureCount + 1);
    }
    if (delayMs !== null) cancelRetry = clock.setTimeout(() => void requestSync(), delayMs);
  }

  async function runQueuedSync(): Promise<void> {
    const isForced = queuedRequest?.isForced ?? false;
    queuedRequest = null;
    if (isStopped) return;
    cancelRetry?.();
    isRunning = true;
    onStateChange();

    lastError = await runSync(context, { isForced, onDownloaded });
    failureCount = lastError ? failureCount + 1 : 0;
    isRunning = false;
    if (isStopped) return;
    scheduleRetry();
    onStateChange();
  }

  function requestSync({ isForced } = { isForced: false }): Promise<void> {
    if (!queuedRequest) latestSync = latestSync.then(runQueuedSync);
    queuedRequest = { isForced: isForced || queuedRequest?.isForced === true };
    return latestSync;
  }

  return {
    requestSync,
    getState: () => ({ isSyncing: isRunning || queuedRequest !== null, lastError }),
    stop() {
      isStopped = true;
      cancelRetry?.();
    },
  };
}
