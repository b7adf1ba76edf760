import { getIsoDateTime } from './getIsoDateTime';
import { deleteJournalRecord, listJournalReferences, readJournalRecord, writeJournalRecord } from './journal';
import type { MemberStorage } from './LocalStore';
import { createRecordReference, type TaggedRecord } from './recordTypes';
import { enqueueRecord, findRecord } from './repositories/records';
import { appendSyncLogEntry } from './repositories/syncLog';

/** The journal is written first: if the transaction never commits, the next launch completes the save from there. */
export function saveRecord({ userId, store, clock }: MemberStorage, taggedRecord: TaggedRecord): void {
  writeJournalRecord(store.files, userId, taggedRecord, 'record');
  const options = { nextTryAt: getIsoDateTime(clock), isRecovered: false };
  store.write((transaction) => enqueueRecord(transaction, userId, taggedRecord, options));
  deleteJournalRecord(store.files, createRecordReference(userId, taggedRecord), 'checkpoint');
}

/** Saves each checkpoint that a killed process left behind as a session. No session may be running. */
export function saveAbandonedCheckpoints(storage: MemberStorage): void {
  const { userId, store, clock } = storage;
  for (const reference of listJournalReferences(store.files, 'checkpoint')) {
    if (reference.userId !== userId) continue;
    const isSaved = store.read((database) => findRecord(database, reference)) !== null;
    const checkpoint = readJournalRecord(store.files, reference, 'checkpoint');
    if (!isSaved && checkpoint) saveRecord(storage, checkpoint);
    if (!isSaved && !checkpoint) {
      const loggedAt = getIsoDateTime(clock);
      store.write((transaction) => appendSyncLogEntry(transaction, { ...reference, outcome: 'lost', loggedAt }));
    }
    deleteJournalRecord(store.files, reference, 'checkpoint');
  }
}
