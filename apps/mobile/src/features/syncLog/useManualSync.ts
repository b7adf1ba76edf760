import { useState } from 'react';
import { useAnnouncement } from '../../components';
import { useMemberData, useSyncStatus } from '../../data/hooks';
import type { SyncStatus } from '../../data/MemberData';
import type { SyncError } from '../../sync/SyncError';
import { useLastSyncText } from './useLastSyncText';

interface ManualSync {
  lastSyncLabel: string;
  isSyncing: boolean;
  /** Set from a failed "Sync now" until any sync succeeds. Failures of background syncs alone stay silent. */
  error: SyncError | null;
  startSync: () => void;
}

function getSyncError({ lastError, failedCount }: SyncStatus): SyncError | null {
  return lastError ?? (failedCount > 0 ? 'rejected' : null);
}

export function useManualSync(): ManualSync {
  const member = useMemberData();
  const status = useSyncStatus();
  const error = getSyncError(status);
  const lastSync = useLastSyncText();
  const [phase, setPhase] = useState<'idle' | 'syncing' | 'succeeded' | 'failed'>('idle');
  if (phase === 'failed' && error === null) setPhase('idle');
  if (phase === 'succeeded' && status.pendingCount > 0) setPhase('idle');
  useAnnouncement(phase === 'succeeded' ? 'Everything is synced' : null);

  async function runSync(): Promise<void> {
    setPhase('syncing');
    await member.syncNow();
    setPhase(getSyncError(member.getSyncStatus()) === null ? 'succeeded' : 'failed');
  }

  return {
    lastSyncLabel: lastSync ? `Last sync ${lastSync.text}` : 'No sync yet',
    isSyncing: phase === 'syncing',
    error: phase === 'failed' ? error : null,
    startSync: () => void runSync(),
  };
}
