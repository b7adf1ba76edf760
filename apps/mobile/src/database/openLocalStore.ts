import { sql } from 'drizzle-orm';
import type { Services } from '../services/Services';
import type { Database } from '../services/storage';
import { getIsoDateTime } from './getIsoDateTime';
import { listUserFileNames, writeJournalSnapshot } from './journal';
import type { LocalStore } from './LocalStore';
import { migrateDatabase } from './migrateDatabase';
import { repairJournal, replayJournal } from './recovery';
import { readMemberSnapshot } from './repositories/memberSnapshots';
import { deleteUserRows } from './repositories/users';
import { verifyDatabase, verifyWithoutSyncedSessions } from './verifyDatabase';

type StorageServices = Pick<Services, 'clock' | 'databaseFile' | 'journalFiles'>;

interface StoreListeners {
  onWrite: () => void;
  /** Called when damage is found and repaired after the store has been opened. */
  onRebuild: () => void;
}

/** Returns null when the database fails to open, to migrate or to verify. */
function openIntactDatabase(
  { databaseFile }: StorageServices,
  verifyContent: (database: Database) => void,
): Database | null {
  try {
    const database = databaseFile.openDatabase();
    migrateDatabase(database);
    verifyContent(database);
    return database;
  } catch {
    return null;
  }
}

function openDamagedDatabase({ databaseFile }: StorageServices): Database | null {
  try {
    const database = databaseFile.openDatabase();
    // With this pragma, SQLite reads the remaining pages of a truncated file and skips unparsable schema entries.
    database.run(sql`pragma writable_schema = on`);
    return database;
  } catch {
    return null;
  }
}

function rebuildDatabase(services: StorageServices): Database {
  const { clock, databaseFile, journalFiles } = services;
  const damagedDatabase = openDamagedDatabase(services);
  if (damagedDatabase) repairJournal(damagedDatabase, journalFiles);
  databaseFile.deleteDatabase();

  const database = databaseFile.openDatabase();
  migrateDatabase(database);
  replayJournal(database, journalFiles, getIsoDateTime(clock));
  return database;
}

function openDatabase(services: StorageServices): Database {
  const database = openIntactDatabase(services, verifyWithoutSyncedSessions);
  if (!database) return rebuildDatabase(services);
  repairJournal(database, services.journalFiles);
  replayJournal(database, services.journalFiles, getIsoDateTime(services.clock));
  return database;
}

/** Opens the database, and rebuilds it if it is damaged. */
export function openLocalStore(services: StorageServices, { onWrite, onRebuild }: StoreListeners): LocalStore {
  const files = services.journalFiles;
  let database = openDatabase(services);
  // A rebuild that fails midway can leave `database` closed and an intact but incomplete file in its place.
  let isRebuildIncomplete = false;

  function runWithRecovery<Result>(operation: (database: Database) => Result): Result {
    try {
      return operation(database);
    } catch (error) {
      if (!isRebuildIncomplete && openIntactDatabase(services, verifyDatabase)) throw error;
      isRebuildIncomplete = true;
      database = rebuildDatabase(services);
      isRebuildIncomplete = false;
      onRebuild();
      return operation(database);
    }
  }

  function runTransaction<Result>(operation: (transaction: Database) => Result): Result {
    const result = runWithRecovery((currentDatabase) => currentDatabase.transaction(operation));
    onWrite();
    return result;
  }

  return {
    files,
    read: runWithRecovery,
    write: runTransaction,
    writeMember(userId, operation) {
      runTransaction((transaction) => {
        operation(transaction);
        writeJournalSnapshot(files, readMemberSnapshot(transaction, userId));
      });
    },
    eraseMember(userId) {
      runWithRecovery((currentDatabase) => {
        // The files go first, because the next launch would restore the rows from any that remained.
        for (const fileName of listUserFileNames(files, userId)) files.deleteFile(fileName);
        currentDatabase.transaction((transaction) => deleteUserRows(transaction, userId));
        // Deleted rows stay readable in free pages and in the write-ahead log until both are rewritten.
        currentDatabase.run(sql`vacuum`);
        currentDatabase.values(sql`pragma wal_checkpoint(truncate)`);
      });
    },
  };
}
