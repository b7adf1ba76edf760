import { useState } from 'react';
import { useAnnouncement } from '../../components';
import { useMemberData, useSyncStatus } from '../../data/hooks';
import type { SyncError } from '../../sync/SyncError';
import { useLastSyncText } from '../home/useLastSyncText';

interface ManualSync {
  lastSyncLabel: string;
  isSyncing: boolean;
  /** Set from a failed "Sync now" until any sync succeeds. Failures of background syncs alone stay silent. */
  error: SyncError | null;
  startSync: () => void;
}

export function useManualSync(): ManualSync {
  const member = useMemberData();
  const { lastError, pendingCount } = useSyncStatus();
  const lastSync = useLastSyncText();
  const [phase, setPhase] = useState<'idle' | 'syncing' | 'succeeded' | 'failed'>('idle');
  if (phase === 'failed' && lastError === null) setPhase('idle');
  if (phase === 'succeeded' && pendingCount > 0) setPhase('idle');
  useAnnouncement(phase === 'succeeded' ? 'Everything is synced' : null);

  async function runSync(): Promise<void> {
    setPhase('syncing');
    await member.syncNow();
    setPhase(member.getSyncStatus().lastError === null ? 'succeeded' : 'failed');
  }

  return {
    lastSyncLabel: lastSync ? `Last sync ${lastSync.text}` : 'No sync yet',
    isSyncing: phase === 'syncing',
    error: phase === 'failed' ? lastError : null,
    startSync: () => void runSync(),
  };
}
