import { getIsoDateTime } from './getIsoDateTime';
import { deleteJournalRecord, listJournalReferences, readJournalRecord, writeJournalRecord } from './journal';
import type { MemberStorage } from './LocalStore';
import { reportLostRecord } from './lostRecords';
import { createRecordReference, type TaggedRecord } from './recordTypes';
import { enqueueRecord, findRecord } from './repositories/records';
import { updateSyncProgress } from './repositories/syncProgress';

/** The journal is written first: if the transaction never commits, the next launch completes the save from there. */
export function saveRecord({ userId, store, clock }: MemberStorage, taggedRecord: TaggedRecord): void {
  writeJournalRecord(store.files, userId, taggedRecord, 'record');
  const options = { nextTryAt: getIsoDateTime(clock), isRecovered: false };
  store.writeMember(userId, (transaction) => {
    enqueueRecord(transaction, userId, taggedRecord, options);
    // An earlier request to delete the account does not cover this record.
    updateSyncProgress(transaction, userId, { isDeletionUnconfirmed: false });
  });
  deleteJournalRecord(store.files, createRecordReference(userId, taggedRecord), 'checkpoint');
}

/** Saves each checkpoint that a killed process left behind as a session. No session may be running. */
export function saveAbandonedCheckpoints(storage: MemberStorage): void {
  const { userId, store, clock } = storage;
  for (const reference of listJournalReferences(store.files, 'checkpoint')) {
    if (reference.userId !== userId) continue;
    const checkpoint = readJournalRecord(store.files, reference, 'checkpoint');
    if (store.read((database) => findRecord(database, reference))) {
      deleteJournalRecord(store.files, reference, 'checkpoint');
    } else if (checkpoint) {
      saveRecord(storage, checkpoint);
    } else {
      store.write((transaction) => reportLostRecord(transaction, reference, getIsoDateTime(clock)));
    }
  }
}
