import { syncPageSchema } from '@fitness/api-contract';
import { getLatestProgramVersion } from '../database/repositories/programs';
import { getSyncProgress } from '../database/repositories/syncProgress';
import { getSyncError } from './api/ApiResult';
import { finishReconciliation, startReconciliation } from './reconciliation';
import { storeSyncPage } from './storeSyncPage';
import type { SyncContext } from './SyncContext';
import type { SyncError } from './SyncError';

/** Downloads every page after the stored cursor. Each page is one transaction, so an interrupted restore resumes. */
export async function downloadChanges(context: SyncContext): Promise<SyncError | null> {
  const { userId, store, memberClient } = context;
  const { cursor } = store.read((database) => getSyncProgress(database, userId));
  // The versions that were salvaged from a damaged database can have gaps, so a restore requests all of them.
  const programVersion = cursor === 0 ? 0 : store.read((database) => getLatestProgramVersion(database, userId));
  const result = await memberClient.sendRequest({
    responseSchema: syncPageSchema,
    callEndpoint: (client, init) => client.GET('/sync', { ...init, params: { query: { cursor, programVersion } } }),
  });
  if (result.kind !== 'ok') return getSyncError(result);

  // The cursor decreases only when the server has been restored from a backup.
  if (result.data.cursor < cursor) {
    store.write((transaction) => startReconciliation(transaction, userId));
    return downloadChanges(context);
  }

  store.writeMember(userId, (transaction) => {
    // A rebuild during the request resets the cursor. Storing this page would then skip all earlier history.
    if (getSyncProgress(transaction, userId).cursor === cursor) storeSyncPage(transaction, result.data);
  });
  if (result.data.hasMore) return downloadChanges(context);
  finishReconciliation(context);
  return null;
}
