// A server that is restored from a backup loses uploads that it had confirmed, and reuses cursors and program version
// numbers. Reconciliation downloads the whole history again and compares it with the local one.
import type { SyncPage } from '@fitness/api-contract';
import type { ProgramActivation, ScheduleActivation } from '@fitness/programs';
import type { MemberStorage } from '../database/LocalStore';
import { listProgramActivations, listScheduleActivations } from '../database/repositories/activations';
import { hasOutboxItem } from '../database/repositories/outbox';
import { enqueueActivations } from '../database/repositories/profileChanges';
import { deleteProgram, listPrograms } from '../database/repositories/programs';
import { listRecords } from '../database/repositories/records';
import { getSyncProgress, updateSyncProgress } from '../database/repositories/syncProgress';
import { saveRecord } from '../database/saveRecord';
import type { Database } from '../services/storage';

/** A record, a program version or an activation. */
type HistoryEntry = { id: string } | ProgramActivation | ScheduleActivation;

function getEntryKey(entry: HistoryEntry): string {
  if ('id' in entry) return entry.id;
  return 'version' in entry ? `program:${entry.effectiveDate}` : `schedule:${entry.effectiveDate}`;
}

/** Resets the cursor, and marks every local entry as unconfirmed until a downloaded page holds it. */
export function startReconciliation(database: Database, userId: string): void {
  const localEntries = [
    ...listRecords(database, userId).map(({ record }) => record),
    ...listPrograms(database, userId),
    ...listProgramActivations(database, userId),
    ...listScheduleActivations(database, userId),
  ];
  updateSyncProgress(database, userId, { cursor: 0, unconfirmedKeys: localEntries.map(getEntryKey) });
}

/** Call it before `page.programs` are stored: one of them can have the number of a version that this deletes. */
export function reconcilePage(database: Database, userId: string, page: SyncPage): void {
  const unconfirmedKeys = new Set(getSyncProgress(database, userId).unconfirmedKeys);
  if (unconfirmedKeys.size === 0) return;

  const { sessions, assessments, painReports, programs, programActivations, scheduleActivations } = page;
  for (const entry of [sessions, assessments, painReports, programs, programActivations, scheduleActivations].flat()) {
    unconfirmedKeys.delete(getEntryKey(entry));
  }
  updateSyncProgress(database, userId, { unconfirmedKeys: [...unconfirmedKeys] });

  // The first page holds every version that the server has.
  for (const { id, version } of listPrograms(database, userId)) {
    if (unconfirmedKeys.has(id)) deleteProgram(database, userId, version);
  }
}

/** After the last page, queues the records and activations that the server lacks. It can be repeated after a kill. */
export function finishReconciliation(storage: MemberStorage): void {
  const { userId, store } = storage;
  const unconfirmedKeys = new Set(store.read((database) => getSyncProgress(database, userId)).unconfirmedKeys);
  if (unconfirmedKeys.size === 0) return;
  const isUnconfirmed = (entry: HistoryEntry): boolean => unconfirmedKeys.has(getEntryKey(entry));

  const missingRecords = store.read((database) =>
    listRecords(database, userId).filter(
      ({ record }) => isUnconfirmed(record) && !hasOutboxItem(database, userId, record.id),
    ),
  );
  for (const taggedRecord of missingRecords) saveRecord(storage, taggedRecord);

  store.writeMember(userId, (transaction) => {
    enqueueActivations(transaction, userId, {
      programActivations: listProgramActivations(transaction, userId).filter(isUnconfirmed),
      scheduleActivations: listScheduleActivations(transaction, userId).filter(isUnconfirmed),
    });
    updateSyncProgress(transaction, userId, { unconfirmedKeys: [] });
  });
}
