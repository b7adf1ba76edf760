import { listOutboxItems } from '../database/repositories/outbox';
import { getSyncProgress } from '../database/repositories/syncProgress';
import { saveAbandonedCheckpoints } from '../database/saveRecord';
import type { Services } from '../services/Services';
import type { SyncContext } from '../sync/SyncContext';
import { createSyncScheduler } from '../sync/syncScheduler';
import { createDayTracker } from './dayTracker';
import { createMemberCommands } from './memberCommands';
import type { MemberData, SyncStatus } from './MemberData';
import { createMemberQueries } from './memberQueries';

/** Starts sync and day tracking for one member. After `close`, reads and saves still work, but nothing is sent. */
export function openMemberData(
  context: SyncContext,
  { connectivity, appLifecycle }: Pick<Services, 'connectivity' | 'appLifecycle'>,
  onChange: () => void,
): { memberData: MemberData; close: () => void } {
  const { userId, store, memberClient } = context;
  const dayTracker = createDayTracker(context, onChange);
  const scheduler = createSyncScheduler(context, { onStateChange: onChange, onDownloaded: dayTracker.refreshDay });

  function startSync(): void {
    void scheduler.requestSync();
  }

  function refreshAndSync(): void {
    dayTracker.refreshDay();
    startSync();
  }

  function getSyncStatus(): SyncStatus {
    const outboxItems = store.read((database) => listOutboxItems(database, userId));
    return {
      ...scheduler.getState(),
      lastSyncedAt: store.read((database) => getSyncProgress(database, userId)).lastSyncedAt,
      pendingCount: outboxItems.length,
      failedCount: outboxItems.filter(({ syncState }) => syncState === 'failed').length,
    };
  }

  saveAbandonedCheckpoints(context);
  refreshAndSync();
  const subscriptions = [
    connectivity.subscribe((isConnected) => {
      if (isConnected) startSync();
    }),
    appLifecycle.subscribe((isForeground) => {
      if (isForeground) refreshAndSync();
    }),
  ];

  return {
    memberData: {
      ...createMemberQueries(context),
      ...createMemberCommands(context, { onSettingsSaved: refreshAndSync, onRecordSaved: startSync }),
      holdProgramActivation: dayTracker.holdActivation,
      getSyncStatus,
      syncNow: () => scheduler.requestSync({ isForced: true }),
    },
    close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      memberClient.close();
      scheduler.stop();
      dayTracker.stop();
    },
  };
}
