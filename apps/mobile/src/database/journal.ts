// The journal holds a second copy, outside SQLite, of everything that the server cannot supply offline.
import { dequal } from 'dequal';
import type { FileStore } from '../services/storage';
import { readChecksummedFile, writeChecksummedFile } from './checksummedFiles';
import { createRecordReference, RECORD_KINDS, type RecordReference, type TaggedRecord } from './recordTypes';
import type { MemberSnapshot } from './repositories/memberSnapshots';

/** A `record` awaits upload. A `checkpoint` is the latest state of a session that has not ended. */
type RecordFileType = 'record' | 'checkpoint';

const SNAPSHOT_EXTENSION = '.member';

// The name alone identifies a record whose content is lost.
function getRecordFileName({ userId, kind, recordId, subject }: RecordReference, fileType: RecordFileType): string {
  return [userId, kind, recordId, subject, fileType].join('.');
}

export function listJournalReferences(files: FileStore, fileType: RecordFileType): RecordReference[] {
  return files.listFileNames().flatMap((fileName) => {
    const [userId, kindName, recordId, subject] = fileName.split('.');
    const kind = RECORD_KINDS.find((recordKind) => recordKind === kindName);
    if (!fileName.endsWith(`.${fileType}`) || !userId || !kind || !recordId || !subject) return [];
    return [{ userId, kind, recordId, subject }];
  });
}

export function readJournalRecord(
  files: FileStore,
  reference: RecordReference,
  fileType: RecordFileType,
): TaggedRecord | null {
  return readChecksummedFile(files, getRecordFileName(reference, fileType)) as TaggedRecord | null;
}

export function writeJournalRecord(
  files: FileStore,
  userId: string,
  taggedRecord: TaggedRecord,
  fileType: RecordFileType,
): void {
  writeChecksummedFile(files, getRecordFileName(createRecordReference(userId, taggedRecord), fileType), taggedRecord);
}

export function deleteJournalRecord(files: FileStore, reference: RecordReference, fileType: RecordFileType): void {
  files.deleteFile(getRecordFileName(reference, fileType));
}

/** Returns the intact snapshots. */
export function listJournalSnapshots(files: FileStore): MemberSnapshot[] {
  return files
    .listFileNames()
    .filter((fileName) => fileName.endsWith(SNAPSHOT_EXTENSION))
    .flatMap((fileName) => (readChecksummedFile(files, fileName) as MemberSnapshot | null) ?? []);
}

export function readJournalSnapshot(files: FileStore, userId: string): MemberSnapshot | null {
  return readChecksummedFile(files, userId + SNAPSHOT_EXTENSION) as MemberSnapshot | null;
}

export function writeJournalSnapshot(files: FileStore, snapshot: MemberSnapshot): void {
  const { userId } = snapshot.user;
  if (dequal(readJournalSnapshot(files, userId), snapshot)) return;
  writeChecksummedFile(files, userId + SNAPSHOT_EXTENSION, snapshot);
}

export function listUserFileNames(files: FileStore, userId: string): string[] {
  return files.listFileNames().filter((fileName) => fileName.startsWith(`${userId}.`));
}
