import type { IsoDateTime } from '@fitness/programs';
import { dequal } from 'dequal';
import type { Database, FileStore } from '../services/storage';
import {
  listJournalReferences,
  listJournalSnapshots,
  readJournalRecord,
  readJournalSnapshot,
  writeJournalRecord,
  writeJournalSnapshot,
} from './journal';
import { reportLostRecord } from './lostRecords';
import type { RecordReference } from './recordTypes';
import { readMemberSnapshot, restoreMemberSnapshot, type MemberSnapshot } from './repositories/memberSnapshots';
import { hasOutboxItem, listOutboxItems } from './repositories/outbox';
import { enqueueRecord, findRecord } from './repositories/records';
import { updateSyncProgress } from './repositories/syncProgress';
import { findUser, listUserIds } from './repositories/users';

function readIfIntact<Value>(readValue: () => Value): Value | null {
  try {
    return readValue();
  } catch {
    return null;
  }
}

/** Rewrites each missing or damaged journal file from `database`, which may itself be partly unreadable. */
export function repairJournal(database: Database, files: FileStore): void {
  const userIds = readIfIntact(() => listUserIds(database)) ?? [];
  for (const userId of userIds) {
    if (readJournalSnapshot(files, userId)) continue;
    const snapshot = readIfIntact(() => readMemberSnapshot(database, userId));
    // `userId` has no checksum, and becomes a file name.
    if (snapshot && snapshot.user.userId === snapshot.user.profile.authUid) writeJournalSnapshot(files, snapshot);
  }

  const outboxItems = userIds.flatMap((userId) => readIfIntact(() => listOutboxItems(database, userId)) ?? []);
  for (const reference of [...listJournalReferences(files, 'record'), ...outboxItems]) {
    if (readJournalRecord(files, reference, 'record')) continue;
    const taggedRecord = readIfIntact(() => findRecord(database, reference));
    if (taggedRecord) writeJournalRecord(files, reference.userId, taggedRecord, 'record');
  }
}

function replaySnapshot(database: Database, files: FileStore, snapshot: MemberSnapshot, now: IsoDateTime): void {
  // A report's own file can be newer. If that file is damaged, the snapshot's copy must not hide the loss.
  const pendingIds = new Set(listJournalReferences(files, 'record').map(({ recordId }) => recordId));
  const unreviewedPainReports = snapshot.unreviewedPainReports.filter(({ id }) => !pendingIds.has(id));
  database.transaction((transaction) => {
    restoreMemberSnapshot(transaction, { ...snapshot, unreviewedPainReports });
    updateSyncProgress(transaction, snapshot.user.userId, { repairedAt: now });
  });
}

function replayRecord(database: Database, files: FileStore, reference: RecordReference, now: IsoDateTime): void {
  const { userId, recordId } = reference;
  const taggedRecord = readJournalRecord(files, reference, 'record');
  if (!taggedRecord) {
    database.transaction((transaction) => reportLostRecord(transaction, reference, now));
    return;
  }
  if (hasOutboxItem(database, userId, recordId) && dequal(findRecord(database, reference), taggedRecord)) return;
  database.transaction((transaction) =>
    enqueueRecord(transaction, userId, taggedRecord, { nextTryAt: now, isRecovered: true }),
  );
}

/**
 * Copies into an intact `database` whatever only the journal has, and logs each unreadable record as lost. It can be
 * repeated after a process kill at any point.
 */
export function replayJournal(database: Database, files: FileStore, now: IsoDateTime): void {
  for (const snapshot of listJournalSnapshots(files)) {
    if (!findUser(database, snapshot.user.userId)) replaySnapshot(database, files, snapshot, now);
  }
  for (const reference of listJournalReferences(files, 'record')) replayRecord(database, files, reference, now);
}
