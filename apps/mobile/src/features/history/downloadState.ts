import type { MemberData } from '../../data/MemberData';

/** Until the first download is `complete`, the server may hold records that this phone lacks. */
export type DownloadState = 'pending' | 'failed' | 'complete';

export function getDownloadState(member: MemberData): DownloadState {
  const { lastSyncedAt, lastError } = member.getSyncStatus();
  if (lastSyncedAt !== null) return 'complete';
  return lastError === null ? 'pending' : 'failed';
}
