import { Directory, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFile } from '../../services/storage';
import { createFinalizingDatabase } from './finalizingDatabase';

export function createDatabaseFile(): DatabaseFile {
  // expo-sqlite's own deletion leaves the -wal and -shm files behind, so the database has a directory to itself.
  const directory = new Directory(Paths.document, 'database');
  let connection: SQLiteDatabase | undefined;

  return {
    openDatabase() {
      // expo-sqlite counts the opens of a path, and a connection that was opened twice would survive one close.
      connection ??= openDatabaseSync('fitness.db', {}, directory.uri);
      return createFinalizingDatabase(connection);
    },
    deleteDatabase() {
      const openConnection = connection;
      connection = undefined;
      openConnection?.closeSync();
      if (directory.exists) directory.delete();
    },
  };
}
